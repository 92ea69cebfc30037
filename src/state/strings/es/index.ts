/** Model-translated from the English. */
import type { Strings } from '../types';
import { faults } from './faults';
import { form } from './form';
import { keys } from './keys';
import { screens } from './screens';

export const es: Strings = {
  language: 'es',
  ...screens,
  ...keys,
  ...faults,
  form,
};
