import { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { formExample, keyExample } from '../state/help/examples';
import { HELP_TEXT } from '../state/help/text';
import { isKeyTopic, KeyTopicId, TopicId } from '../state/help/topics';
import { FormId } from '../state/panels/form';

import { useLanguage, useStrings } from '../state/stores/data';
import { Icon } from './Icon';
import { faceOf } from './keyLooks';
import { RADIUS, themed } from './theme';
import { ValueLines } from './ValueLines';
import { Words } from './Words';

export function HelpTopic({ id }: { readonly id: TopicId }): ReactElement {
  const styles = useStyles();
  const { help } = useStrings();
  const { title, text, formula } = HELP_TEXT[useLanguage()][id];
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
        {isKeyTopic(id) ? <KeyExample id={id} /> : <FormExample id={id} />}
        <Words size={12} tone="muted">
          {help.defaults}
        </Words>
      </Section>
    </View>
  );
}

function Section(props: {
  readonly title: string;
  readonly children: ReactNode;
}): ReactElement {
  return (
    <View style={useStyles().section}>
      <Words role="heading" aria-level={3} bold size={13} tone="muted">
        {props.title}
      </Words>
      {props.children}
    </View>
  );
}

function KeyExample({ id }: { readonly id: KeyTopicId }): ReactElement {
  const styles = useStyles();
  const strings = useStrings();
  const { keys, shows } = keyExample(id);
  return (
    <>
      <View style={styles.keys}>
        {keys.map((key, index) => (
          <View key={index} style={styles.key}>
            {key === 'back' ? (
              <Icon name="backspace-outline" size={18} />
            ) : (
              <Words bold>{faceOf(key, strings)}</Words>
            )}
          </View>
        ))}
      </View>
      <Words bold size={22} tone="blue">
        {shows}
      </Words>
    </>
  );
}

function FormExample({ id }: { readonly id: FormId }): ReactElement {
  const styles = useStyles();
  const { typed, results } = formExample(id, useStrings());
  return (
    <>
      <ValueLines lines={typed} />
      <View style={styles.rule} />
      <ValueLines lines={results} solved />
    </>
  );
}

const useStyles = themed(theme => ({
  topic: { gap: 12, padding: 14 },
  section: {
    gap: 7,
    padding: 12,
    borderRadius: RADIUS,
    backgroundColor: theme.surface,
  },
  keys: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  key: {
    justifyContent: 'center',
    paddingHorizontal: 9,
    paddingVertical: 5,
    borderRadius: 6,
    backgroundColor: theme.key,
  },
  rule: { height: 1, backgroundColor: theme.line },
}));
