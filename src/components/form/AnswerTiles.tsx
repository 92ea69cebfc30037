import { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { nameOf } from '../../state/forms/present/names';
import { useStrings } from '../../state/stores/data';
import { spoken } from '../../state/strings/spoken';
import { Tappable } from '../Button';
import { Card, useCardWidth } from '../Card';
import { Figure, Fitted } from '../Fitted';
import { PartProps } from './actions';

/** The answers two to a line, which leaves a pattern's table in view under them. */
export function AnswerTiles({
  view: { form, answers },
  actions,
}: PartProps): ReactElement {
  const strings = useStrings();
  const width = Math.floor(useCardWidth() / 2);
  const results = answers?.listed.flatMap(id => answers.results.get(id) ?? []);
  return (
    <Card style={styles.tiles}>
      {results?.map(({ id, nameId, text }) => {
        const name = nameOf(form, nameId, strings);
        return (
          <Tappable
            key={id}
            label={`${name}: ${spoken(text, strings)}`}
            printed={`${name} ${text}`}
            onPress={() => actions.openResult(id)}
            onLongPress={() => actions.saveResult(id)}
            style={[styles.tile, { width }]}
          >
            <Fitted size={12} width={width - 4} tone="muted">
              {name}
            </Fitted>
            <View testID={`field-${id}`}>
              <Figure bold size={19} width={width - 4} tone="blue">
                {text}
              </Figure>
            </View>
          </Tappable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap' },
  tile: { justifyContent: 'center' },
});
