import {
  createContext,
  ReactElement,
  ReactNode,
  RefObject,
  use,
  useEffect,
  useRef,
  useState,
} from 'react';
import { ScrollView, ScrollViewProps, StyleSheet, View } from 'react-native';
import { GUTTER } from '../theme';

const BREATHING_ROOM = 8;

/** `fromTop` shows as much as fits of what comes before the view. */
type Start = 'fromHere' | 'fromTop';

interface Revealer {
  readonly content: RefObject<View | null>;
  readonly scroll: RefObject<ScrollView | null>;
  readonly handlers: ScrollViewProps;
  /** Keeps a view on screen, and gives the way to stop. */
  readonly watch: (view: View | null, start: Start) => () => void;
}

function createRevealer(): Revealer {
  const content: Revealer['content'] = { current: null };
  const scroll: Revealer['scroll'] = { current: null };
  let watched: View | null = null;
  let from: Start = 'fromHere';
  let offset = 0;
  let height = 0;

  /** Scrolls as little as it takes. Of a view too tall to fit, the top shows. */
  function reveal(): void {
    if (!content.current || height === 0) {
      return;
    }
    watched?.measureLayout(content.current, (_x, top, _width, size) => {
      const lowest = top + size + BREATHING_ROOM - height;
      const start = from === 'fromTop' ? 0 : offset;
      const y = Math.min(Math.max(start, lowest), top - BREATHING_ROOM);
      if (y !== offset) {
        scroll.current?.scrollTo({ y: Math.max(y, 0), animated: false });
      }
    });
  }

  return {
    content,
    scroll,
    handlers: {
      onScroll: event => {
        offset = event.nativeEvent.contentOffset.y;
      },
      onLayout: event => {
        height = event.nativeEvent.layout.height;
        reveal();
      },
    },
    watch(view, start) {
      watched = view;
      from = start;
      reveal();
      return () => {
        watched = watched === view ? null : watched;
      };
    },
  };
}

const RevealContext = createContext<Revealer | null>(null);

export function RevealingScroll(props: {
  readonly children: ReactNode;
}): ReactElement {
  const [revealer] = useState(createRevealer);
  return (
    <ScrollView
      ref={revealer.scroll}
      scrollEventThrottle={16}
      {...revealer.handlers}
    >
      <View ref={revealer.content} collapsable={false} style={styles.content}>
        <RevealContext value={revealer}>{props.children}</RevealContext>
      </View>
    </ScrollView>
  );
}

/** While `reason` is set, the view with this ref is brought on screen: again each time it changes. */
export function useReveal(
  reason: unknown,
  start: Start,
): RefObject<View | null> {
  const view = useRef<View>(null);
  const revealer = use(RevealContext);
  useEffect(
    () => (reason ? revealer?.watch(view.current, start) : undefined),
    [reason, revealer, start],
  );
  return view;
}

const styles = StyleSheet.create({
  content: { gap: 4, paddingHorizontal: GUTTER, paddingVertical: 6 },
});
