import { faults } from './faults';
import { form } from './form';
import { keys } from './keys';
import { screens } from './screens';

export const en = {
  language: 'en' as const,
  ...screens,
  ...keys,
  ...faults,
  form,
};
