import { en } from './en';
import { es } from './es';
import type { Strings } from './types';

export type Language = 'en' | 'es';

export const CATALOGUE: Record<Language, Strings> = { en, es };
export const LANGUAGES = Object.keys(CATALOGUE) as Language[];
