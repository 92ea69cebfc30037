import { ReactElement, ReactNode, useRef, useState } from 'react';
import { Animated, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { Icon } from '../Icon';
import { MAX_WIDTH, themed } from '../theme';

const STARTS_AT = 12;
const DELETES_AT = 90;
/** A swipe that starts this near the screen's edge is the system's Back. */
const EDGE = 32;

interface Props {
  readonly onDelete: () => void;
  /** In a browser a drag ends in a click, so a tap handler must ask whether it was one. */
  readonly children: (wasDragged: () => boolean) => ReactNode;
}

export function SwipeToDelete({ onDelete, children }: Props): ReactElement {
  const styles = useStyles();
  const [translateX] = useState(() => new Animated.Value(0));
  const dragged = useRef(false);
  const swipe = usePanGesture({
    hitSlop: { left: -EDGE, right: -EDGE },
    activeOffsetX: [-STARTS_AT, STARTS_AT],
    failOffsetY: [-2 * STARTS_AT, 2 * STARTS_AT],
    onActivate: () => {
      dragged.current = true;
    },
    onUpdate: ({ translationX }) => translateX.setValue(translationX),
    onDeactivate: ({ translationX, canceled }) => {
      const deletes = !canceled && Math.abs(translationX) > DELETES_AT;
      Animated.timing(translateX, {
        toValue: deletes ? Math.sign(translationX) * MAX_WIDTH : 0,
        duration: 120,
        useNativeDriver: false,
      }).start(() => {
        dragged.current = false;
        if (deletes) {
          onDelete();
        }
      });
    },
  });
  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View style={styles.track}>
        <View style={styles.behind}>
          <Icon name="trash-can-outline" tone="red" />
          <Icon name="trash-can-outline" tone="red" />
        </View>
        <Animated.View style={{ transform: [{ translateX }] }}>
          {children(() => dragged.current)}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = themed(theme => ({
  track: { overflow: 'hidden' },
  behind: {
    position: 'absolute',
    inset: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 24,
    backgroundColor: theme.redWash,
  },
}));
