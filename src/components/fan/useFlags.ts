import debounce from 'lodash.debounce';
import { useEffect, useState } from 'react';
import { Flag, flagsOf } from '../../state/panels/fan/traverse/flags';
import { traverse } from '../../state/panels/fan/traverse/form';
import { hasSameItems } from '../../state/sameItems';
import { editorOf, watchJobs } from '../../state/stores/jobs';

/** Shorter than a reading takes to check by eye, and longer than a key takes to paint. */
const PAUSE_MS = 120;

const flagsNow = (): readonly Flag[] => flagsOf(editorOf(traverse).sheet);

/** Each reading is judged against all the others, and so in the pause after a key. */
export function useFlags(): readonly Flag[] {
  const [flags, setFlags] = useState(flagsNow);
  useEffect(() => {
    const judge = debounce(
      () =>
        setFlags(shown =>
          hasSameItems(shown, flagsNow()) ? shown : flagsNow(),
        ),
      PAUSE_MS,
    );
    const stop = watchJobs(judge);
    return () => {
      stop();
      judge.cancel();
    };
  }, []);
  return flags;
}
