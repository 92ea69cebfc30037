import { ReactElement } from 'react';
import { View } from 'react-native';
import { inOneLine } from '../../state/forms/present/names';
import { Summary } from '../../state/stores/summaries';
import { Phrases } from '../Phrases';
import { Words } from '../Words';

export const summaryText = ({
  title,
  lead,
  typed,
  results,
  warnings,
}: Summary): string =>
  [
    title,
    lead?.join(' '),
    ...warnings.map(({ headline }) => headline),
    inOneLine(typed),
    inOneLine(results),
  ]
    .filter(Boolean)
    .join(' ');

/** A form's main answer, and under it what was typed. */
export function SummaryLines({
  summary: { title, lead, typed, results, warnings },
}: {
  readonly summary: Summary;
}): ReactElement {
  return (
    <View>
      <Words size={13} bold tone="muted">
        {title}
      </Words>
      {lead && (
        <Words bold size={17} tone="blue">
          {lead.join(' ')}
        </Words>
      )}
      {warnings.map(({ id, headline, tone }) => (
        <Words key={id} bold size={14} tone={tone === 'red' ? 'red' : 'amber'}>
          {headline}
        </Words>
      ))}
      <Phrases lines={typed} />
      <Phrases lines={results} tone="blue" />
    </View>
  );
}
