import { ReactElement } from 'react';
import { View } from 'react-native';
import { AnswerTexts } from '../../state/forms/present/answers';
import { Message, noteMessage } from '../../state/forms/present/messages';
import {
  figureIn,
  placeName,
  rowName,
  wordsOf,
} from '../../state/forms/present/names';
import { JOB_WORDS } from '../../state/panels/fan/job/words';
import { OUTLETS, outlets } from '../../state/panels/fan/outlets/form';
import { keyRowOf, outletTag } from '../../state/panels/fan/outlets/walk';
import { isWithin } from '../../state/panels/fan/tolerance';
import { useStrings } from '../../state/stores/data';
import { spoken } from '../../state/strings/spoken';
import { Tappable } from '../Button';
import { Card, useCardWidth } from '../Card';
import { Figure, Fitted } from '../Fitted';
import { FormActions } from '../form/actions';
import { MessageCard } from '../form/MessageCard';
import { RowName } from '../form/RowName';
import { TableLines } from '../form/TableLines';
import { useNearLines } from '../form/useNearLines';
import { themed, TOUCH, useTheme } from '../theme';
import { Words } from '../Words';

/** A bar is full at this share of design. */
const FULL_BAR = 1.5;
const NAME_WIDTH = 54;
const FLOW_WIDTH = TOUCH + 4;
const PERCENT_WIDTH = 58;

interface Props {
  readonly answers: AnswerTexts;
  readonly messages: readonly Message[];
  readonly actions: FormActions;
}

function Total({
  answers: { textOf },
  actions,
}: Omit<Props, 'messages'>): ReactElement {
  const styles = useStyles();
  const strings = useStrings();
  const [total = '', design = '', percent = ''] = [
    'total',
    'totalDesign',
    'percentOfDesign',
  ].map(id => textOf(id));
  const name = JOB_WORDS[strings.language].totalOf(figureIn(design));
  return (
    <Card>
      <Tappable
        label={spoken(`${name}: ${total}, ${percent}`, strings)}
        printed={`${name} ${percent} ${total}`}
        onPress={() => actions.openResult('total')}
        onLongPress={() => actions.saveResult('total')}
        style={styles.total}
      >
        <View style={styles.grows}>
          <Words size={13} tone="muted">
            {name}
          </Words>
          <Words testID="field-percentOfDesign" bold tone="blue">
            {percent}
          </Words>
        </View>
        <View testID="field-total">
          <Figure bold size={34} width={170} tone="blue">
            {total}
          </Figure>
        </View>
      </Tappable>
    </Card>
  );
}

/** The total and the verdict, and each outlet against its design. A tap on a figure changes it. */
export function OutletResults({
  answers,
  messages,
  actions,
}: Props): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const strings = useStrings();
  const { solution, textOf } = answers;
  const { sheet, values, columns, notes } = solution;
  const shares = columns.get('percents') ?? [];
  const isNear = useNearLines(shares.length, 0);
  const barWidth = useCardWidth() - NAME_WIDTH - 2 * FLOW_WIDTH - PERCENT_WIDTH;
  const key = keyRowOf(solution);
  const tolerance = values.get('tolerance');
  const withTags = (message: Message): Message => {
    const note = notes.find(({ id }) => id === message.id);
    return note
      ? noteMessage(
          outlets,
          note,
          id => (id === 'key' && key >= 0 ? outletTag(sheet, key) : textOf(id)),
          strings,
        )
      : message;
  };
  const head = (id: string, width: number, isName = false): ReactElement => (
    <Fitted
      bold
      size={12}
      width={width}
      tone="muted"
      style={[{ width }, !isName && styles.right]}
    >
      {wordsOf(outlets, id, strings)[0]}
    </Fitted>
  );

  function flow(
    id: string,
    row: number,
    text = '',
    small?: string,
  ): ReactElement {
    return (
      <Tappable
        testID={`field-${id}-${row}`}
        label={`${placeName(outlets, sheet, { id, row }, strings)}: ${spoken(text, strings)}`}
        printed={`${figureIn(text)} ${small ?? ''}`}
        onPress={() => actions.focus({ id, row })}
        style={styles.flow}
      >
        <Fitted
          size={16}
          width={FLOW_WIDTH - 4}
          bold={id === 'readings'}
          tone={id === 'readings' ? 'ink' : 'muted'}
        >
          {figureIn(text)}
        </Fitted>
        {small && (
          <Fitted size={10} width={FLOW_WIDTH} tone="muted">
            {small}
          </Fitted>
        )}
      </Tappable>
    );
  }

  function line(row: number): ReactElement {
    const share = shares[row];
    const isOff = Boolean(share && tolerance && !isWithin(share, tolerance));
    const tone = share?.sign() === 0 ? 'red' : isOff ? 'amber' : 'blue';
    const fill = Math.min(1, (share?.toNumber() ?? 0) / FULL_BAR);
    const hasFactor = columns.get('factors')?.[row];
    return (
      <>
        <View style={styles.rule} />
        <RowName
          testID={`field-tags-${row}`}
          label={rowName(outlets, sheet, OUTLETS, row, strings)}
          text={outletTag(sheet, row)}
          caption={
            row === key ? JOB_WORDS[strings.language].keyMark : undefined
          }
          width={NAME_WIDTH}
          table={OUTLETS}
          row={row}
          actions={actions}
        />
        {flow('designs', row, textOf('designs', row))}
        {flow(
          'readings',
          row,
          textOf('flows', row),
          hasFactor && textOf('readings', row),
        )}
        <View style={[styles.track, { width: barWidth - 10 }]}>
          <View
            style={[
              styles.bar,
              { width: `${100 * fill}%`, backgroundColor: theme[tone] },
            ]}
          />
          <View style={styles.design} />
        </View>
        <Fitted
          testID={`field-percents-${row}`}
          bold={isOff}
          size={15}
          width={PERCENT_WIDTH}
          tone={tone}
          style={[styles.right, { width: PERCENT_WIDTH }]}
        >
          {textOf('percents', row) ?? ''}
        </Fitted>
      </>
    );
  }

  return (
    <>
      <Total answers={answers} actions={actions} />
      {messages.map(message => (
        <MessageCard key={message.id} message={withTags(message)} />
      ))}
      <Card>
        <View aria-hidden style={styles.heads}>
          {head('tags', NAME_WIDTH, true)}
          {head('designs', FLOW_WIDTH)}
          {head('flows', FLOW_WIDTH)}
          {head('percents', barWidth + PERCENT_WIDTH)}
        </View>
        <TableLines
          lines={shares.map((_, row) => ({
            from: [answers, strings, theme, barWidth],
            draw: isNear(row) ? () => line(row) : undefined,
          }))}
        />
      </Card>
    </>
  );
}

const useStyles = themed(theme => ({
  total: { flexDirection: 'row', alignItems: 'center', paddingVertical: 6 },
  grows: { flex: 1 },
  heads: { flexDirection: 'row', paddingVertical: 6 },
  right: { textAlign: 'right' },
  rule: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: 1,
    backgroundColor: theme.line,
  },
  flow: { width: FLOW_WIDTH, alignItems: 'flex-end', justifyContent: 'center' },
  track: {
    height: 10,
    marginLeft: 10,
    borderRadius: 5,
    backgroundColor: theme.key,
  },
  bar: { height: 10, borderRadius: 5 },
  design: {
    position: 'absolute',
    top: -4,
    left: `${100 / FULL_BAR}%`,
    width: 2,
    height: 18,
    backgroundColor: theme.ink,
  },
}));
