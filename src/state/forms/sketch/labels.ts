/** Sizes a sketch's labels, and finds each a place of its own. */
import { emsOf } from '../../format/textWidth';
import { Point } from '../define/shapes';
import { Box, Label } from './drawing';

const SIZE = 12;
export const LINE_HEIGHT = 1.2;
const GAP = 2;
const SEARCH_STEP = 6;

/** Beside `anchor`, on the side that the unit vector `side` points to. No label is wider than `room`. */
export function labelAt(
  [x, y]: Point,
  [dx, dy]: Point,
  lines: readonly string[],
  strong: boolean,
  room: number,
): Label {
  const ems = Math.max(0, ...lines.map(emsOf));
  const size = Math.min(SIZE, room / ems);
  const [width, height] = [
    ems * size,
    ems && lines.length * size * LINE_HEIGHT,
  ];
  const clearance =
    (Math.abs(dx) * width + Math.abs(dy) * height) / 2 + 2 * GAP;
  return {
    lines,
    size,
    strong,
    width,
    height,
    left: x + dx * clearance - width / 2,
    top: y + dy * clearance - height / 2,
  };
}

const overlap = (a: Box, b: Box): boolean =>
  a.left < b.left + b.width + GAP &&
  b.left < a.left + a.width + GAP &&
  a.top < b.top + b.height + GAP &&
  b.top < a.top + a.height + GAP;

/** Each in turn takes the nearest free place inside the frame. One with no such place is left out. */
export function spread(
  labels: readonly Label[],
  frameWidth: number,
  frameHeight: number,
): Label[] {
  const placed: Label[] = [];
  for (const label of labels) {
    const [mostLeft, mostTop] = [
      frameWidth - label.width - GAP,
      frameHeight - label.height - GAP,
    ];
    const moved = (left: number, top: number): Label => ({
      ...label,
      left: Math.max(GAP, Math.min(left, mostLeft)),
      top: Math.max(GAP, Math.min(top, mostTop)),
    });
    const isFree = (box: Box): boolean =>
      !placed.some(other => overlap(box, other));
    const distance = ({ left, top }: Box): number =>
      Math.hypot(left - label.left, top - label.top);
    const wanted = moved(label.left, label.top);
    let best = isFree(wanted) ? wanted : null;
    for (
      let left = 0;
      best !== wanted && !label.pinned && left < mostLeft + SEARCH_STEP;
      left += SEARCH_STEP
    ) {
      for (let top = 0; top < mostTop + SEARCH_STEP; top += SEARCH_STEP) {
        const place = moved(left, top);
        if ((!best || distance(place) < distance(best)) && isFree(place)) {
          best = place;
        }
      }
    }
    if (best) {
      placed.push(best);
    }
  }
  return placed;
}
