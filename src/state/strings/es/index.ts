/** Model-translated from the English. */
import type { Strings } from '../types';
import { faults } from './faults';
import { fields } from './fields';
import { forms } from './forms';
import { keys } from './keys';
import { screens } from './screens';

export const es: Strings = { ...screens, ...keys, ...faults, ...forms, fields };
