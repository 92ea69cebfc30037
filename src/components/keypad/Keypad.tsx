import {
  memo,
  ReactElement,
  use,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { SHIFTED } from '../../state/calculator/keys';
import { useKeyClick, useStrings } from '../../state/stores/data';
import { playKeyClick } from '../platform/keyClick';
import { TOUCH, usePageWidth } from '../theme';
import { Words } from '../Words';
import { Keys, Revert, trackFingers } from './fingers';
import { KeyButton } from './KeyButton';
import { faceOf, KeyName, LIT_LOOK, lookOf, SHIFTED_LOOK } from './keyLooks';
import { COLUMNS, Layout } from './layouts';
import { TouchContext } from './TouchSurface';

const PADDING = 4;

const SECOND: Partial<Record<KeyName, KeyName>> = SHIFTED;

interface Props {
  readonly layout: Layout;
  /** Test IDs are this, a dash and the key's name. */
  readonly prefix: 'key' | 'pad';
  /** Left out for a keypad with no Fn. */
  readonly shifted?: boolean;
  /** The key that is waiting for a second key. */
  readonly awaiting?: KeyName | null;
  /** Takes up spare room. */
  readonly grows?: boolean;
  readonly onKey: (name: KeyName) => Revert;
}

export const Keypad = memo(
  ({
    layout,
    prefix,
    shifted,
    awaiting,
    grows,
    onKey,
  }: Props): ReactElement => {
    const strings = useStrings();
    const clicks = useKeyClick();
    const width = (usePageWidth() - 2 * PADDING) / COLUMNS;
    const surface = use(TouchContext);
    const view = useRef<View>(null);
    const { rows } = layout;
    const shown = (name: KeyName): KeyName => (shifted && SECOND[name]) || name;

    const keys: Keys<KeyName> = {
      keyAt(x, y) {
        const box = view.current?.getBoundingClientRect();
        const name =
          box &&
          rows[Math.floor(((y - box.top) / box.height) * rows.length)]?.[
            Math.floor(((x - box.left) / box.width) * COLUMNS)
          ];
        return name && shown(name);
      },
      changesScreen: name =>
        name === 'solve' || name === 'done' || awaiting === 'help',
      changesFace: name => Object.values(SECOND).includes(name),
      act(name) {
        if (clicks) {
          playKeyClick();
        }
        return onKey(name);
      },
    };
    const latest = useRef(keys);
    latest.current = keys;
    const [fingers] = useState(() => trackFingers(() => latest.current));
    useLayoutEffect(() => {
      surface.current = fingers;
      return () => {
        surface.current = null;
      };
    }, [surface, fingers]);

    const cornerOf = (name: KeyName): KeyName | undefined =>
      shifted === false ? SECOND[name] : undefined;
    const waiting: Partial<Record<KeyName, boolean>> = {
      fn: shifted,
      conv: awaiting === 'conv',
      help: awaiting === 'help',
    };
    return (
      <View
        ref={view}
        testID={prefix === 'pad' ? 'pad' : 'keypad'}
        collapsable={false}
        style={[
          styles.keypad,
          grows && styles.grows,
          { minHeight: rows.length * TOUCH },
        ]}
      >
        {layout.keys.map(({ name, columns, frame }) => (
          <KeyButton
            key={name}
            name={shown(name)}
            testID={name === 'solve' ? name : `${prefix}-${shown(name)}`}
            corner={cornerOf(name)}
            look={
              waiting[name]
                ? LIT_LOOK
                : shown(name) === name
                  ? lookOf(name)
                  : SHIFTED_LOOK
            }
            lit={waiting[name]}
            frame={frame}
            width={columns * width}
            onPress={fingers.press}
          />
        ))}
        {layout.keys.map(({ name, frame: { left, top } }) => {
          const corner = cornerOf(name);
          return (
            corner && (
              <Words
                key={name}
                aria-hidden
                bold
                size={11}
                tone="amber"
                allowFontScaling={false}
                style={[styles.corner, { left, top }]}
              >
                {faceOf(corner, strings)}
              </Words>
            )
          );
        })}
      </View>
    );
  },
);

const styles = StyleSheet.create({
  keypad: { marginHorizontal: PADDING, marginBottom: PADDING },
  grows: { flex: 2 },
  corner: {
    position: 'absolute',
    marginTop: 3,
    marginLeft: 7,
    pointerEvents: 'none',
  },
});
