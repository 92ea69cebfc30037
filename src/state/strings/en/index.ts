import { faults } from './faults';
import { fields } from './fields';
import { forms } from './forms';
import { keys } from './keys';
import { screens } from './screens';

export const en = { ...screens, ...keys, ...faults, ...forms, fields };
