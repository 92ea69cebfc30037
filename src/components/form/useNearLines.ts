import { useEffect, useState } from 'react';

/** How many more lines each later frame draws. */
const STEP = 7;

/** How many of a long table's lines to draw. They follow a few at a time, so that no key waits for them. */
export function useReach(count: number, first = STEP): number {
  const [reach, setReach] = useState(first);
  useEffect(() => {
    const timer =
      reach < count ? setTimeout(() => setReach(reach + STEP), 30) : undefined;
    return () => clearTimeout(timer);
  }, [reach, count]);
  return reach;
}

/** The first frame has only the lines near `at`. */
export function useNearLines(
  count: number,
  at: number,
): (line: number) => boolean {
  const [start] = useState(at);
  const reach = useReach(count);
  return line =>
    reach >= count ||
    Math.abs(line - start) < reach ||
    Math.abs(line - at) < STEP;
}
