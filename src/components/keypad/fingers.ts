/**
 * Which key each finger presses, and when. A key acts as the finger lands: a press
 * needs it to lift in place with no other finger down, and so would drop fast or sliding taps.
 * The system cancels a touch that turns out to be its Back swipe, and the key is then reverted.
 */
import { GestureResponderEvent, NativeTouchEvent } from 'react-native';
import {
  acceptPress,
  endTyping,
  isSecondTap,
  noteTap,
  timeOf,
} from '../secondTap';
import { TouchListener } from './TouchSurface';

/** A press this soon after a touch is that same touch. */
const SAME_TOUCH_MS = 500;

/** Makes it as if the key had never been touched. */
export type Revert = (() => void) | void;

export interface Keys<Name> {
  readonly keyAt: (x: number, y: number) => Name | undefined;
  /** A key that changes the screen acts as the finger lifts. */
  readonly changesScreen: (name: Name) => boolean;
  /** A shifted key leaves another key under the finger. */
  readonly changesFace: (name: Name) => boolean;
  readonly act: (name: Name) => Revert;
}

export interface Fingers<Name> extends TouchListener {
  /** A mouse, a keyboard or a screen reader presses with no touch. */
  readonly press: (name: Name, event?: GestureResponderEvent) => void;
}

const changedIn = ({
  nativeEvent,
}: GestureResponderEvent): NativeTouchEvent[] =>
  Array.from(nativeEvent.changedTouches);

export function trackFingers<Name>(keys: () => Keys<Name>): Fingers<Name> {
  /** By finger: when it landed, and the key that waits for it to lift. */
  const down = new Map<string, { time: number; waiting?: Name }>();
  let liftedAt = -Infinity;
  /** Once another key has acted, the fingers were typing and no swipe. */
  let latest: { finger: string; revert: Revert } | null = null;

  return {
    land(event) {
      const { keyAt, changesScreen, changesFace, act } = keys();
      const time = timeOf(event);
      for (const { identifier, pageX: x, pageY: y } of changedIn(event)) {
        const name = keyAt(x, y);
        // Two fingers that land together are each reported twice.
        if (name === undefined || down.get(identifier)?.time === time) {
          continue;
        }
        const counts = !isSecondTap({ x, y, time, typing: true });
        const waits = changesScreen(name);
        down.set(identifier, {
          time,
          waiting: counts && waits ? name : undefined,
        });
        latest = null;
        if (counts && !waits) {
          noteTap({ x, y, time, typing: !changesFace(name) });
          latest = { finger: identifier, revert: act(name) };
        }
      }
    },
    lift(event, canceled) {
      const { keyAt, act } = keys();
      for (const { identifier, pageX: x, pageY: y } of changedIn(event)) {
        const finger = down.get(identifier);
        if (!down.delete(identifier)) {
          continue;
        }
        liftedAt = timeOf(event);
        if (canceled && latest?.finger === identifier) {
          latest.revert?.();
        }
        // A browser would follow with a click, which a wide finger can send to the next key.
        if (event.cancelable) {
          event.preventDefault();
        }
        if (
          !canceled &&
          finger?.waiting !== undefined &&
          keyAt(x, y) === finger.waiting
        ) {
          noteTap({ x, y, time: liftedAt, typing: false });
          act(finger.waiting);
        }
      }
      if (event.nativeEvent.touches.length === 0) {
        down.clear();
      }
    },
    press(name, event) {
      const { changesScreen, changesFace, act } = keys();
      const followsTouch =
        down.size > 0 ||
        (event !== undefined && timeOf(event) - liftedAt < SAME_TOUCH_MS);
      if (!followsTouch && acceptPress(event, null, true)) {
        if (changesScreen(name) || changesFace(name)) {
          endTyping();
        }
        act(name);
      }
    },
  };
}
