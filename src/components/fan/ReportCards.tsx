import { memo, ReactElement } from 'react';
import { View } from 'react-native';
import { Finding, sentencesOf } from '../../state/panels/fan/report/findings';
import { sectionsOf } from '../../state/panels/fan/report/layout';
import { Report } from '../../state/panels/fan/report/report';
import { Row, Section } from '../../state/panels/fan/report/sections';
import { REPORT_WORDS } from '../../state/panels/fan/report/words';
import { useStrings } from '../../state/stores/data';
import { Card, useCardWidth } from '../Card';
import { Fitted, grown } from '../Fitted';
import { MessageCard } from '../form/MessageCard';
import { useReach } from '../form/useNearLines';
import { themed } from '../theme';
import { Words } from '../Words';

/** Only a long list of outlets or readings has more, and draws them after the first frame. */
const FIRST_ROWS = 16;
const MOST_COLUMNS = 5;
const WIDEST_CELL = 72;
/** The least that a row's name needs, with and without its unit. */
const NAME_ROOM = { named: 96, numbered: 58 };

const ReportRow = memo(
  ({
    row,
    width,
  }: {
    readonly row: Row;
    readonly width: number;
  }): ReactElement => {
    const styles = useStyles();
    const { name, unit, figures, isTotal } = row;
    return (
      <View role="row" style={[styles.row, styles.ruled]}>
        <Words
          role="rowheader"
          bold={isTotal}
          size={grown(13)}
          allowFontScaling={false}
          style={styles.name}
        >
          {name}
          {unit !== '' && (
            <Words size={11} tone="muted" allowFontScaling={false}>
              {` ${unit.replace(/ /g, '\u00A0')}`}
            </Words>
          )}
        </Words>
        {figures.map((figure, index) => (
          <Fitted
            key={index}
            role="cell"
            size={15}
            width={width - 4}
            bold={isTotal}
            style={[styles.cell, { width }]}
          >
            {figure ?? ''}
          </Fitted>
        ))}
      </View>
    );
  },
);

function SectionCard({
  section: { title, heads, rows },
}: {
  readonly section: Section;
}): ReactElement {
  const styles = useStyles();
  const drawn = useReach(rows.length, FIRST_ROWS);
  const nameRoom = grown(
    NAME_ROOM[rows.some(({ unit }) => unit) ? 'named' : 'numbered'],
  );
  const room = useCardWidth() - nameRoom;
  const width = Math.min(
    heads.length === 1 ? 1.6 * WIDEST_CELL : WIDEST_CELL,
    Math.floor(room / heads.length),
  );
  return (
    <Card style={styles.card}>
      <Words role="heading" aria-level={2} bold>
        {title}
      </Words>
      <View role="table" aria-label={title}>
        {heads.some(Boolean) && (
          <View role="row" style={styles.heads}>
            <View role="cell" style={styles.name} />
            {heads.map((head, index) => (
              <Fitted
                key={index}
                role="columnheader"
                bold
                size={12}
                width={width - 2}
                tone="muted"
                style={[styles.cell, { width }]}
              >
                {head}
              </Fitted>
            ))}
          </View>
        )}
        {rows.slice(0, drawn).map((row, index) => (
          <ReportRow key={index} row={row} width={width} />
        ))}
      </View>
    </Card>
  );
}

const cardsOf = (
  findings: readonly Finding[],
  prefix: string,
): ReactElement[] =>
  findings.map(({ tone, text }, index) => (
    <MessageCard
      key={index}
      message={{ id: `${prefix}-${index}`, tone, ...sentencesOf(text) }}
    />
  ));

/** What is wrong comes first. */
export function ReportCards({
  report,
}: {
  readonly report: Report;
}): ReactElement {
  const styles = useStyles();
  const words = REPORT_WORDS[useStrings().language];
  const { findings, summary, foundBefore } = report;
  return (
    <View testID="report" style={styles.cards}>
      {cardsOf(findings, 'finding')}
      {findings.length === 0 ? (
        <MessageCard
          message={{
            id: 'asLeft',
            tone: 'good',
            headline: words.asLeft,
            advice: summary,
          }}
        />
      ) : (
        summary !== '' && (
          <Words size={13} tone="muted">
            {summary}
          </Words>
        )
      )}
      {sectionsOf(report, MOST_COLUMNS).map((section, index) => (
        <SectionCard key={index} section={section} />
      ))}
      {foundBefore.length > 0 && (
        <Card style={styles.card}>
          <Words role="heading" aria-level={2} bold>
            {words.asFound}
          </Words>
          {foundBefore.map(({ text }) => (
            <Words key={text} size={13}>
              {text}
            </Words>
          ))}
        </Card>
      )}
    </View>
  );
}

const useStyles = themed(theme => ({
  cards: { gap: 6 },
  card: { gap: 2, paddingVertical: 8 },
  heads: { flexDirection: 'row', alignItems: 'flex-end', paddingBottom: 4 },
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: 5 },
  ruled: { borderTopWidth: 1, borderColor: theme.line },
  name: { flex: 1 },
  cell: { textAlign: 'right' },
}));
