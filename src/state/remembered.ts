import { hasSameItems } from './sameItems';

/** More than any job holds. A map that a thousand fans have been through takes the garbage collector a long pause to empty. */
const MOST_KEYS = 4000;

/** Gives the last result for a recent `key`, if the other arguments are the very same. */
export function remembered<Key extends object, Rest extends unknown[], Result>(
  work: (key: Key, ...rest: Rest) => Result,
): (key: Key, ...rest: Rest) => Result {
  let known = new WeakMap<Key, { rest: Rest; result: Result }>();
  let count = 0;
  return (key, ...rest) => {
    let last = known.get(key);
    if (!last || !hasSameItems(last.rest, rest)) {
      last = { rest, result: work(key, ...rest) };
      if (++count % MOST_KEYS === 0) {
        known = new WeakMap();
      }
      known.set(key, last);
    }
    return last.result;
  };
}
