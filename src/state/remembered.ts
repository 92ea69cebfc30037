import { hasSameItems } from './sameItems';

/** Works once for each `key`, for as long as that lives and the other arguments are the very same. */
export function remembered<Key extends object, Rest extends unknown[], Result>(
  work: (key: Key, ...rest: Rest) => Result,
): (key: Key, ...rest: Rest) => Result {
  const known = new WeakMap<Key, { rest: Rest; result: Result }>();
  return (key, ...rest) => {
    let last = known.get(key);
    if (!last || !hasSameItems(last.rest, rest)) {
      last = { rest, result: work(key, ...rest) };
      known.set(key, last);
    }
    return last.result;
  };
}
