import { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  useLongPressGesture,
} from 'react-native-gesture-handler';

/** How far a gloved finger may wander, in dp. */
const WANDER = 24;

interface Props {
  readonly onHold: () => void;
  readonly children: ReactNode;
}

/** Fills its parent. */
export function LongPress({ onHold, children }: Props): ReactElement {
  const hold = useLongPressGesture({ onActivate: onHold, maxDistance: WANDER });
  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={hold}>
        <View style={styles.area}>{children}</View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ area: { flex: 1 } });
