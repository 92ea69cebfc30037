type NoteWords = readonly [headline: string, ...advice: string[]];

const notes: Record<
  'needsMore' | 'notUsed' | 'replaced' | 'keptItems',
  NoteWords
> = {
  needsMore: ['Still needed: {names}'],
  notUsed: [
    'Not used: {names}',
    'It needs another value, or one takes its place.',
  ],
  replaced: ['An earlier value gave way', 'It was {were}.'],
  keptItems: [
    '{kept} of the {count} are from the last Solve',
    'For a new job, clear the form first.',
  ],
};

/** The words that every form uses. */
export const form = {
  now: 'Now',
  next: 'New',
  blank: 'blank',
  solved: 'solved',
  estimated: 'estimated',
  was: 'was',
  using: 'Using:',
  inputs: 'Inputs',
  working: 'Working',
  workingNote:
    'The figures shown are rounded. The sums are worked from unrounded ones.',
  changeInputs: 'Change inputs',
  clearForm: 'Clear form',
  send: 'Send to calculator',
  typeOver: 'Type over it',
  sketch: 'Sketch',
  outOfScale: 'Not to scale',
  otherValues: 'the other values',
  weak: 'low',
  odd: 'check it',
  countOf: (count: number, total: number) => `${count} of ${total}`,
  notes,
};
