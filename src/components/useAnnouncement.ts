import { useEffect } from 'react';
import { announce } from './platform/screenReader';

/** Has a screen reader say the words on each new occasion, even if they are the same words. */
export function useAnnouncement(words: string, occasion: unknown): void {
  useEffect(() => {
    if (words) {
      announce(words);
    }
  }, [words, occasion]);
}
