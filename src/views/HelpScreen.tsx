import { ReactElement, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ButtonRow } from '../components/ButtonRow';
import { FormExample } from '../components/help/FormExample';
import { HelpTopic } from '../components/help/HelpTopic';
import { KeyExample } from '../components/help/KeyExample';
import { Icon } from '../components/Icon';
import { ListRow } from '../components/lists/ListRow';
import { Words } from '../components/Words';
import { en } from '../state/help/en';
import { es } from '../state/help/es';
import { exampleKeys, isKeyTopic, KEY_TOPIC_IDS } from '../state/help/topics';
import { formById, FORMS, PANELS } from '../state/panels';
import { loadKeys } from '../state/stores/calculator';
import { useStrings } from '../state/stores/data';
import { loadExample } from '../state/stores/forms';
import { Notices, Page } from './Page';
import { ScreenProps } from './routes';
import { afterUpdating } from './saving/askToUpdate';

export function HelpScreen({
  navigation,
  route,
}: ScreenProps<'Help'>): ReactElement {
  const { help, calculator, language } = useStrings();
  const keyHelp = { en, es }[language];
  const { panel, topic = panel ? PANELS[panel][0].id : '' } = route.params;
  const form = formById(topic);
  const scroll = useRef<ScrollView>(null);
  /** The list keeps its place while a topic is read. */
  const listOffset = useRef(0);

  function tryIt(): void {
    if (form) {
      afterUpdating([form], () =>
        navigation.popTo('Panel', { panel: loadExample(form, panel) }),
      );
    } else if (isKeyTopic(topic)) {
      loadKeys(exampleKeys(topic));
      navigation.popTo('Calculator');
    }
  }

  const list = (
    title: string,
    topics: readonly (readonly [id: string, title: string])[],
  ): ReactElement => (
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
      {topics.map(([id, name]) => (
        <ListRow
          key={id}
          testID={`topic-${id}`}
          label={name}
          onPress={() => navigation.setParams({ topic: id })}
          style={styles.row}
        >
          <Words size={16} style={styles.title}>
            {name}
          </Words>
          <Icon name="chevron-right" tone="muted" />
        </ListRow>
      ))}
    </View>
  );

  return (
    <Page exit="close" title={help.title}>
      <ScrollView
        ref={scroll}
        tabIndex={0}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => {
          listOffset.current = topic
            ? listOffset.current
            : nativeEvent.contentOffset.y;
        }}
        onContentSizeChange={() =>
          scroll.current?.scrollTo({
            y: topic ? 0 : listOffset.current,
            animated: false,
          })
        }
      >
        {form ? (
          <HelpTopic id={topic} words={form.words[language].help}>
            <FormExample form={form} />
          </HelpTopic>
        ) : isKeyTopic(topic) ? (
          <HelpTopic id={topic} words={keyHelp[topic]}>
            <KeyExample id={topic} />
          </HelpTopic>
        ) : (
          <>
            {list(
              help.keys,
              KEY_TOPIC_IDS.map(id => [id, keyHelp[id].title]),
            )}
            {list(
              calculator.panels,
              FORMS.map(({ id, words }) => [id, words[language].help.title]),
            )}
          </>
        )}
      </ScrollView>
      <Notices />
      {topic !== '' && (
        <ButtonRow
          actions={[
            {
              testID: 'all-topics',
              label: help.allTopics,
              onPress: () => navigation.setParams({ topic: '' }),
            },
            {
              testID: 'try-it',
              label: help.tryIt,
              filled: true,
              onPress: tryIt,
            },
          ]}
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
