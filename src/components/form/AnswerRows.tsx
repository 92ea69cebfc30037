import { ReactElement } from 'react';
import { View } from 'react-native';
import { Result } from '../../state/forms/present/answers';
import { nameOf, withValues, wordsOf } from '../../state/forms/present/names';
import { useStrings } from '../../state/stores/data';
import { spoken } from '../../state/strings/spoken';
import { Tappable } from '../Button';
import { Card, useCardWidth } from '../Card';
import { Figure } from '../Fitted';
import { themed } from '../theme';
import { PartProps } from './actions';
import { FieldLabel } from './FieldLabel';

interface Props extends PartProps {
  readonly ids: readonly string[];
  /** The first is the main answer. */
  readonly leads?: boolean;
}

export function AnswerRows({
  view: { form, answers },
  actions,
  ids,
  leads,
}: Props): ReactElement | null {
  const styles = useStyles();
  const strings = useStrings();
  const width = useCardWidth();
  const results = ids.flatMap(id => answers?.results.get(id) ?? []);

  function row(
    { id, nameId, text, estimated }: Result,
    index: number,
  ): ReactElement {
    const [name, hint, remark] = wordsOf(form, nameId, strings);
    const small = [
      hint,
      remark && withValues(remark, other => answers?.textOf(other)),
      estimated && strings.form.estimated,
    ]
      .filter(Boolean)
      .join(' · ');
    const isLead = leads && index === 0;
    return (
      <Tappable
        key={id}
        label={`${nameOf(form, nameId, strings)}: ${spoken(text, strings)}`}
        printed={`${name} ${small} ${text}`}
        onPress={() => actions.openResult(id)}
        onLongPress={() => actions.saveResult(id)}
        style={[styles.row, index > 0 && styles.ruled, isLead && styles.lead]}
      >
        <FieldLabel
          words={[name, small || undefined]}
          room={isLead ? 90 : 118}
        />
        <View testID={`field-${id}`}>
          <Figure
            bold
            size={isLead ? 34 : 19}
            width={isLead ? width * 0.68 : width * 0.55}
            tone="blue"
          >
            {text}
          </Figure>
        </View>
      </Tappable>
    );
  }
  return results.length > 0 ? <Card>{results.map(row)}</Card> : null;
}

const useStyles = themed(theme => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: 6,
    paddingVertical: 3,
  },
  ruled: { borderTopWidth: 1, borderColor: theme.line },
  lead: { paddingVertical: 8 },
}));
