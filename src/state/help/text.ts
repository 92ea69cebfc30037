import { Language } from '../strings/catalogue';
import { en } from './en';
import { es } from './es';
import { TopicId } from './topics';

export type HelpText = Record<
  TopicId,
  { title: string; text: string; formula: readonly string[] }
>;

export const HELP_TEXT: Record<Language, HelpText> = { en, es };
