import { en } from './en';
import { es } from './es';
import type { Language, Strings } from './types';

export const CATALOGUE: Record<Language, Strings> = { en, es };
export const LANGUAGES = Object.keys(CATALOGUE) as Language[];

export type PanelId = keyof Strings['panels'];

/** In the order of their buttons. */
export const PANEL_IDS = Object.keys(en.panels) as PanelId[];
