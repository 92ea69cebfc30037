import { ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import { Tappable } from './Button';
import { themed, usePageWidth } from './theme';
import { Words } from './Words';

interface Props {
  readonly tabs: readonly { readonly id: string; readonly name: string }[];
  readonly chosen: string;
  readonly onChoose: (id: string) => void;
}

/** The chosen tab is brought to the middle, so that those either side of it show. */
export function Tabs(props: Props): ReactElement {
  const styles = useStyles();
  const width = usePageWidth();
  const scroll = useRef<ScrollView>(null);
  const [middles, setMiddles] = useState<Record<string, number>>({});
  const middle = middles[props.chosen];
  useEffect(() => {
    if (middle !== undefined) {
      scroll.current?.scrollTo({
        x: Math.max(0, middle - width / 2),
        animated: false,
      });
    }
  }, [middle, width]);
  return (
    <ScrollView
      ref={scroll}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.tabs}
    >
      {props.tabs.map(({ id, name }) => {
        const chosen = id === props.chosen;
        return (
          <Tappable
            key={id}
            testID={`tab-${id}`}
            role="tab"
            aria-selected={chosen}
            label={name}
            onPress={() => props.onChoose(id)}
            onLayout={({ nativeEvent: { layout } }) =>
              setMiddles(all => ({ ...all, [id]: layout.x + layout.width / 2 }))
            }
            style={[styles.tab, chosen && styles.chosen]}
          >
            <Words bold size={14} tone={chosen ? 'blue' : 'muted'}>
              {name}
            </Words>
          </Tappable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = themed(theme => ({
  bar: {
    flexGrow: 0,
    flexShrink: 0,
    borderBottomWidth: 1,
    borderColor: theme.line,
  },
  tabs: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    paddingTop: 3,
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
  chosen: { borderColor: theme.blue },
}));
