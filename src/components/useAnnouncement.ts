import { useEffect } from 'react';
import { announce } from './platform/screenReader';

/** Has a screen reader say the words each time that they change. */
export function useAnnouncement(words: string): void {
  useEffect(() => {
    if (words) {
      announce(words);
    }
  }, [words]);
}
