/** A double tap must do what one tap does, whatever has come under the finger since. */
import { GestureResponderEvent } from 'react-native';

const WINDOW_MS = 350;
/** How far apart a gloved finger's two taps may land, in dp. */
const SAME_SPOT = 28;

export interface Tap {
  readonly x: number;
  readonly y: number;
  readonly time: number;
  /** On a key that stays where it is. */
  readonly typing: boolean;
}

let last: Tap | null = null;

/** When the touch happened, which may be well before a busy app hears of it. */
export const timeOf = (event: GestureResponderEvent): number =>
  event.nativeEvent?.timestamp ?? event.timeStamp;

export const isSecondTap = ({ x, y, time, typing }: Tap): boolean =>
  last !== null &&
  !(last.typing && typing) &&
  time >= last.time &&
  time - last.time < WINDOW_MS &&
  Math.hypot(x - last.x, y - last.y) < SAME_SPOT;

/** Null for anything else that the user does, after which a tap is a first one. */
export function noteTap(tap: Tap | null): void {
  last = tap;
}

/** The key just pressed leaves something else under the finger. */
export function endTyping(): void {
  last &&= { ...last, typing: false };
}

/** Whether a press counts. A keyboard or a screen reader presses with no position, and always does. */
export function acceptPress(
  event: GestureResponderEvent | undefined,
  landedAt: number | null,
  typing: boolean,
): boolean {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  const tap = event && x && y ? { x, y, time: timeOf(event), typing } : null;
  // A landing from before the last tap belongs to a touch that became a scroll.
  const isOwn = landedAt !== null && landedAt >= (last?.time ?? 0);
  if (tap && isSecondTap(isOwn ? { ...tap, time: landedAt } : tap)) {
    return false;
  }
  noteTap(tap);
  return true;
}
