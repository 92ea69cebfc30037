import equal from 'fast-deep-equal';
import debounce from 'lodash.debounce';
import { useEffect, useRef, useState } from 'react';
import { Flag, flagsOf } from '../../state/panels/fan/traverse/flags';
import { traverse } from '../../state/panels/fan/traverse/form';
import { editorOf, watchJobs } from '../../state/stores/jobs';

/** Shorter than a reading takes to check by eye, and longer than a key takes to paint. */
const PAUSE_MS = 120;

const flagsNow = (): readonly Flag[] => flagsOf(editorOf(traverse).sheet);

/**
 * Each reading is judged against all the others, and so in the pause after a key.
 * `partOf` gives what the caller shows of the flags, and must stay the same function.
 */
export function useFlags<Part>(partOf: (flags: readonly Flag[]) => Part): Part {
  const [part, setPart] = useState(() => partOf(flagsNow()));
  const shown = useRef(part);
  useEffect(() => {
    const judge = debounce(() => {
      const now = partOf(flagsNow());
      if (!equal(now, shown.current)) {
        shown.current = now;
        setPart(now);
      }
    }, PAUSE_MS);
    const stop = watchJobs(judge);
    return () => {
      stop();
      judge.cancel();
    };
  }, [partOf]);
  return part;
}
