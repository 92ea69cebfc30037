import { createContext, ReactElement, RefObject, useRef } from 'react';
import { GestureResponderEvent, View, ViewProps } from 'react-native';

export interface TouchListener {
  readonly land: (event: GestureResponderEvent) => void;
  readonly lift: (event: GestureResponderEvent, canceled: boolean) => void;
}

export const TouchContext = createContext<RefObject<TouchListener | null>>({
  current: null,
});

/** Android sends every finger to the view that the first one is on, so a keypad listens to its whole screen, margins and all. */
export function TouchSurface({ children, ...rest }: ViewProps): ReactElement {
  const listener = useRef<TouchListener>(null);
  return (
    <View
      {...rest}
      onTouchStart={event => listener.current?.land(event)}
      onTouchEnd={event => listener.current?.lift(event, false)}
      onTouchCancel={event => listener.current?.lift(event, true)}
    >
      <TouchContext value={listener}>{children}</TouchContext>
    </View>
  );
}
