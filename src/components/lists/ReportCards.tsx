import { ReactElement } from 'react';
import { View } from 'react-native';
import { factLines, readingsText } from '../../state/panels/fan/job/export';
import { Report } from '../../state/panels/fan/job/report';
import { JOB_WORDS } from '../../state/panels/fan/job/words';
import { useStrings } from '../../state/stores/data';
import { Card } from '../Card';
import { Fitted, grown } from '../Fitted';
import { Phrases } from '../Phrases';
import { themed } from '../theme';
import { Words } from '../Words';

const CELL = 58;

export function ReportCards({
  report: { heads, rows, nameplate, rounds },
}: {
  readonly report: Report;
}): ReactElement {
  const styles = useStyles();
  const strings = useStrings();
  const words = JOB_WORDS[strings.language];
  return (
    <View testID="report" style={styles.cards}>
      <Card role="table">
        <View role="row" style={styles.row}>
          <View role="cell" style={styles.name} />
          {heads.map(head => (
            <Fitted
              key={head}
              role="columnheader"
              bold
              size={13}
              width={CELL}
              tone="muted"
              style={styles.cell}
            >
              {head}
            </Fitted>
          ))}
        </View>
        {rows.map(({ name, unit, figures }) => (
          <View key={name} role="row" style={[styles.row, styles.ruled]}>
            <View role="rowheader" style={styles.name}>
              <Words
                size={grown(14)}
                allowFontScaling={false}
                style={styles.label}
              >
                {name}
              </Words>
              <Words size={11} tone="muted" allowFontScaling={false}>
                {unit}
              </Words>
            </View>
            {figures.map((figure, index) => (
              <Fitted
                key={index}
                role="cell"
                size={16}
                width={CELL - 4}
                bold={index === figures.length - 1}
                style={styles.cell}
              >
                {figure}
              </Fitted>
            ))}
          </View>
        ))}
      </Card>
      {nameplate.length > 0 && (
        <Card style={styles.notes}>
          <Words bold>{words.nameplate}</Words>
          <Phrases lines={factLines(nameplate)} tone="muted" />
        </Card>
      )}
      {rounds.map(
        round =>
          round.readings.length + round.warnings.length > 0 && (
            <Card key={round.title} style={styles.notes}>
              <Words bold>{round.title}</Words>
              {round.warnings.map(warning => (
                <Words key={warning} size={13} tone="red">
                  {warning}
                </Words>
              ))}
              {round.readings.length > 0 && (
                <>
                  <Phrases lines={factLines(round.facts)} tone="muted" />
                  <Words size={13}>{readingsText(round, strings)}</Words>
                </>
              )}
            </Card>
          ),
      )}
    </View>
  );
}

const useStyles = themed(theme => ({
  cards: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: 8 },
  ruled: { borderTopWidth: 1, borderColor: theme.line },
  name: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 4,
  },
  label: { flexShrink: 1 },
  cell: { width: CELL, textAlign: 'right' },
  notes: { gap: 4, paddingVertical: 10 },
}));
