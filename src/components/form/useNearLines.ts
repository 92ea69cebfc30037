import { useEffect, useState } from 'react';

/** How many more lines each later frame draws. */
const STEP = 12;

/** The first frame of a long table has only the lines near `at`. The rest follow a few at a time, so that no key waits for them. */
export function useNearLines(
  count: number,
  at: number,
): (line: number) => boolean {
  const [start] = useState(at);
  const [reach, setReach] = useState(STEP);
  useEffect(() => {
    const timer =
      reach < count ? setTimeout(() => setReach(reach + STEP), 30) : undefined;
    return () => clearTimeout(timer);
  }, [reach, count]);
  return line =>
    reach >= count ||
    Math.abs(line - start) < reach ||
    Math.abs(line - at) < STEP;
}
