import { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Tappable } from './Button';
import { themed } from './theme';
import { Words } from './Words';

interface Props {
  readonly tabs: readonly { readonly id: string; readonly name: string }[];
  readonly chosen: string;
  readonly onChoose: (id: string) => void;
}

export function Tabs(props: Props): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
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
            style={[styles.tab, chosen && styles.chosen]}
          >
            <Words bold tone={chosen ? 'blue' : 'muted'}>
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
    paddingHorizontal: 6,
    paddingTop: 3,
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
  chosen: { borderColor: theme.blue },
}));
