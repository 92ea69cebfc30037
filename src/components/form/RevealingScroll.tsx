import {
  createContext,
  ReactElement,
  ReactNode,
  RefObject,
  use,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { ScrollView, ScrollViewProps, StyleSheet, View } from 'react-native';
import { GUTTER } from '../theme';

const BREATHING_ROOM = 8;
/** What comes next shows too, where there is room. */
const LOOK_AHEAD = 56;

interface Revealer {
  readonly content: RefObject<View | null>;
  readonly scroll: RefObject<ScrollView | null>;
  readonly handlers: ScrollViewProps;
  /** Keeps a view on screen, and gives the way to stop. */
  readonly watch: (view: View | null) => () => void;
}

function createRevealer(): Revealer {
  const content: Revealer['content'] = { current: null };
  const scroll: Revealer['scroll'] = { current: null };
  let watched: View | null = null;
  let offset = 0;
  let height = 0;

  /** Scrolls as little as it takes. Of a view too tall to fit, the top shows. */
  function reveal(): void {
    if (!content.current || height === 0) {
      return;
    }
    watched?.measureLayout(content.current, (_x, top, _width, size) => {
      const lowest = top + size + LOOK_AHEAD - height;
      const y = Math.min(Math.max(offset, lowest), top - BREATHING_ROOM);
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
    watch(view) {
      watched = view;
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

/** While `reason` is set, each change of it goes back to the top. */
export function useScrollToTop(reason: unknown): void {
  const revealer = use(RevealContext);
  useLayoutEffect(() => {
    if (reason) {
      revealer?.scroll.current?.scrollTo({ y: 0, animated: false });
    }
  }, [reason, revealer]);
}

/** While `reason` is set, the view with this ref is brought on screen: again each time it changes. */
export function useReveal(reason: unknown): RefObject<View | null> {
  const view = useRef<View>(null);
  const revealer = use(RevealContext);
  useEffect(
    () => (reason ? revealer?.watch(view.current) : undefined),
    [reason, revealer],
  );
  return view;
}

const styles = StyleSheet.create({
  content: { gap: 5, paddingHorizontal: GUTTER, paddingVertical: 6 },
});
