import * as v from 'valibot';
import {
  DEFAULT_SETTINGS,
  SETTING_NAMES,
  SETTING_OPTIONS,
  Settings,
} from '../settings';
import { Format, Reading } from './format';

/** A bad setting costs that setting alone. */
export function readSettings(data: unknown): Reading<Settings> {
  if (!v.is(v.record(v.string(), v.unknown()), data)) {
    return { value: undefined, state: 'damaged' };
  }
  const good = SETTING_NAMES.filter(name =>
    SETTING_OPTIONS[name].some(option => option === data[name]),
  );
  return {
    value: {
      ...DEFAULT_SETTINGS,
      ...Object.fromEntries(good.map(name => [name, data[name]])),
    },
    state: good.length === Object.keys(data).length ? 'whole' : 'damaged',
  };
}

export const SETTINGS: Format<Settings> = {
  version: 1,
  readers: { 1: readSettings },
};
