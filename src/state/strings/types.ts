import type { en } from './en';

/** English sets the shape, and every other language must fill it. */
export type Strings = Omit<typeof en, 'language'> & {
  readonly language: Language;
};

export type Language = 'en' | 'es';

export type Notice = keyof Strings['notices'];
