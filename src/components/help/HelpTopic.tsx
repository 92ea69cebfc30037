import { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FormWords } from '../../state/forms/define/words';
import { useStrings } from '../../state/stores/data';
import { Card } from '../Card';
import { GUTTER } from '../theme';
import { Words } from '../Words';

interface Props {
  readonly id: string;
  readonly words: FormWords['help'];
  /** The worked example. */
  readonly children: ReactNode;
}

function Section(props: {
  readonly title: string;
  readonly children: ReactNode;
}): ReactElement {
  return (
    <Card style={styles.section}>
      <Words role="heading" aria-level={3} bold size={13} tone="muted">
        {props.title}
      </Words>
      {props.children}
    </Card>
  );
}

export function HelpTopic({
  id,
  words: { title, text, formula },
  children,
}: Props): ReactElement {
  const { help } = useStrings();
  return (
    <View testID={`help-${id}`} style={styles.topic}>
      <Words role="heading" aria-level={2} bold size={22}>
        {title}
      </Words>
      <Words size={16}>{text}</Words>
      <Section title={help.formula}>
        {formula.map(line => (
          <Words key={line}>{line}</Words>
        ))}
      </Section>
      <Section title={help.example}>
        {children}
        <Words size={12} tone="muted">
          {help.defaults}
        </Words>
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  topic: { gap: 12, padding: GUTTER },
  section: { gap: 7, paddingVertical: 12 },
});
