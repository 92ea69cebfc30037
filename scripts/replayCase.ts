import { mainLine } from '../src/state/calculator/readout';
import { Fault } from '../src/state/math/fault';
import { FORMS } from '../src/state/panels/catalogue';
import { FORM_IDS, isCaveat } from '../src/state/panels/form';
import { present } from '../src/state/panels/present';
import { fill, parseKeys, pressAll, Script } from '../src/state/panels/script';
import { Failure, solve } from '../src/state/panels/solve';
import { DEFAULT_SETTINGS, Settings } from '../src/state/settings';
import { CATALOGUE } from '../src/state/strings/catalogue';

export interface Case {
  readonly keys?: string;
  readonly panel?: string;
  readonly inputs?: Script;
  readonly settings?: Partial<Settings>;
}

export type Reply =
  | { display: string }
  | { error: string }
  | { results: Record<string, string>; notes: string[]; caveats?: string[] };

/** Runs one case, from a fresh start, through what the screens use. */
export function replayCase(given: Case): Reply {
  const settings = { ...DEFAULT_SETTINGS, ...given.settings };
  const { headlines } = CATALOGUE[settings.language === 'es' ? 'es' : 'en'];
  if (given.keys !== undefined) {
    const { draft } = pressAll(parseKeys(given.keys), settings);
    const line = mainLine(draft, settings);
    return { display: line instanceof Fault ? headlines[line.headline] : line };
  }
  const id = FORM_IDS.find(name => name === given.panel);
  if (!id) {
    throw new Error(`A case needs keys, or a panel: ${FORM_IDS.join(', ')}`);
  }
  const form = FORMS[id];
  const outcome = solve(form, fill(form, given.inputs ?? {}, settings));
  if (outcome instanceof Failure) {
    return { error: headlines[outcome.fault.headline] };
  }
  const caveats = outcome.notes.filter(isCaveat);
  const { results } = present(form, outcome, settings);
  return {
    results: Object.fromEntries(
      [...results].map(([name, { text }]) => [name, text]),
    ),
    notes: outcome.notes.filter(note => !isCaveat(note)),
    ...(caveats.length > 0 && { caveats }),
  };
}
