import { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { TextButton } from '../components/Button';
import { HelpTopic } from '../components/HelpTopic';
import { Icon } from '../components/Icon';
import { ListRow } from '../components/ListRow';
import { Words } from '../components/Words';
import { HELP_TEXT } from '../state/help/text';
import { KEY_TOPIC_IDS, TopicId } from '../state/help/topics';
import { FORM_IDS } from '../state/panels/form';
import { useLanguage, useStrings } from '../state/stores/data';
import { Page } from './Page';
import { ScreenProps } from './routes';

export function HelpScreen({
  navigation,
  route,
}: ScreenProps<'Help'>): ReactElement {
  const { help, calculator } = useStrings();
  const texts = HELP_TEXT[useLanguage()];
  const { topic } = route.params;
  const show = (next?: TopicId): void => navigation.setParams({ topic: next });

  const list = (title: string, ids: readonly TopicId[]): ReactElement => (
    <View>
      <Words
        role="heading"
        aria-level={2}
        bold
        size={14}
        tone="muted"
        style={styles.heading}
      >
        {title}
      </Words>
      {ids.map(id => (
        <ListRow
          key={id}
          testID={`topic-${id}`}
          label={texts[id].title}
          onPress={() => show(id)}
          style={styles.row}
        >
          <Words size={16} style={styles.title}>
            {texts[id].title}
          </Words>
          <Icon name="chevron-right" tone="muted" />
        </ListRow>
      ))}
    </View>
  );

  return (
    <Page exit="close" title={help.title}>
      <ScrollView key={topic} tabIndex={0}>
        {topic ? (
          <HelpTopic id={topic} />
        ) : (
          <>
            {list(help.keys, KEY_TOPIC_IDS)}
            {list(calculator.panels, FORM_IDS)}
          </>
        )}
      </ScrollView>
      {topic && (
        <TextButton
          testID="all-topics"
          label={help.allTopics}
          onPress={() => show()}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: 14, paddingTop: 14, paddingBottom: 6 },
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 8 },
  title: { flex: 1 },
});
