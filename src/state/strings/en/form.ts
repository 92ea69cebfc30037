type NoteWords = readonly [headline: string, ...advice: string[]];

const notes: Record<
  'needsMore' | 'notUsed' | 'replaced' | 'keptRows',
  NoteWords
> = {
  needsMore: ['Still needed: {names}'],
  notUsed: [
    'Not used: {names}',
    'It needs another value, or one takes its place.',
  ],
  replaced: ['An earlier value gave way', 'It was {were}.'],
  keptRows: [
    '{kept} of the {count} are from the last Solve',
    'If this is another job, start a new one first.',
  ],
};

/** The words that every form uses. */
export const form = {
  blank: 'blank',
  solved: 'solved',
  estimated: 'estimated',
  kept: 'kept',
  using: 'Using:',
  inputs: 'Inputs',
  working: 'Working',
  workingNote:
    'The figures shown are rounded. The sums are worked from unrounded ones.',
  newJob: 'New',
  stillUse: 'Still use these?',
  fromLastProblem: 'They are from the last problem.',
  useTicked: 'Use the ticked ones',
  useKept: 'Use them',
  dropKept: 'Leave them out',
  whichGivesWay: 'Which should change?',
  oneTooMany:
    'There is one value too many. The one you pick is worked out from the rest.',
  rowTag: 'Name (optional)',
  insertRow: 'Insert a row above',
  removeRow: 'Remove this row',
  inRow: (number: number) => `row ${number}`,
  send: 'Send to calculator',
  typeOver: 'Type over it',
  sketch: 'Sketch',
  insideUp: 'Inside up',
  outOfScale: 'Not to scale',
  otherValues: 'the other values',
  weak: 'low',
  odd: 'check it',
  countOf: (count: number, total: number) => `${count} of ${total}`,
  notes,
};
