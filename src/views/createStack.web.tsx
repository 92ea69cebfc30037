/**
 * The phones' router under a plain view. The native stack's own view for a browser loads
 * a header, Animated and the lists before the keypad, and lays the page out an extra time.
 */
import {
  createNavigatorFactory,
  StackRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import type {
  createNativeStackNavigator,
  NativeStackNavigatorProps,
} from '@react-navigation/native-stack';
import { ReactElement } from 'react';
import { Dimensions, StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

/** With none, nothing would be drawn until the insets had been measured. */
const WHOLE_WINDOW = {
  frame: { x: 0, y: 0, ...Dimensions.get('window') },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

function Stack(props: NativeStackNavigatorProps): ReactElement {
  const { state, descriptors, render } = useNavigationBuilder(
    StackRouter,
    props,
  );
  const covers = ({ key }: { readonly key: string }): boolean =>
    descriptors[key]?.options.presentation !== 'transparentModal';
  return render(
    <SafeAreaProvider initialMetrics={WHOLE_WINDOW}>
      {state.routes.map(({ key }, index, routes) => (
        <View
          key={key}
          aria-hidden={index !== state.index}
          style={[
            StyleSheet.absoluteFill,
            routes.slice(index + 1).some(covers) && styles.covered,
          ]}
        >
          {descriptors[key]?.render()}
        </View>
      ))}
    </SafeAreaProvider>,
  );
}

export const createStack: typeof createNativeStackNavigator =
  createNavigatorFactory(Stack);

const styles = StyleSheet.create({ covered: { display: 'none' } });
