import { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, IconName } from '../Icon';
import { Words } from '../Words';

interface Props {
  readonly icon: IconName;
  readonly title: string;
  readonly hint: string;
  readonly children?: ReactNode;
}

export function EmptyState(props: Props): ReactElement {
  return (
    <View style={styles.empty}>
      <Icon name={props.icon} size={48} tone="outline" />
      <Words bold size={18} style={styles.words}>
        {props.title}
      </Words>
      <Words tone="muted" style={styles.words}>
        {props.hint}
      </Words>
      {props.children}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    padding: 28,
    paddingBottom: 80,
  },
  words: { textAlign: 'center' },
});
