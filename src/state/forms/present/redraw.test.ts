/** A part of the screen that is not drawn again must have nothing new to show. */
import fc from 'fast-check';
import { FORMS } from '../../panels';
import { DEFAULT_SETTINGS } from '../../settings';
import { choicesIn } from '../define/layout';
import { goTo } from '../edit/editor';
import { pressPad } from '../edit/pad';
import { fill } from '../edit/script';
import { editorFor } from '../edit/submit';
import { isOverridden } from '../sheet';
import { differOnlyInDigits, differOnlyInTyping } from './redraw';
import { cellOf, viewOf } from './view';

const KEYS = [
  ...'1250./',
  'back',
  'back',
  'clear',
  'next',
  'neg',
  'mm',
  'ft',
  'recall',
];
const around = { settings: DEFAULT_SETTINGS, display: null, now: '' };

/** Every box but the one in hand, and which choices are lit. */
function shown(form, editor, rows) {
  const view = viewOf(form, editor, DEFAULT_SETTINGS);
  return [
    view.variant.inputs.flatMap(field =>
      (field.table ? rows : [undefined])
        .map(row => cellOf(view, field, row))
        .map(cell => cell.focus !== 'none' || cell),
    ),
    choicesIn(form.layout).map(choice => isOverridden(choice, editor.sheet)),
    view.answers,
  ];
}

test.each(FORMS.map(form => [form.id, form]))('%s', (_, form) => {
  const sheet = fill(form, form.example.inputs, DEFAULT_SETTINGS);
  const solved = editorFor(form, sheet, DEFAULT_SETTINGS);
  const { inputs } = viewOf(form, solved, DEFAULT_SETTINGS).variant;
  let skipped = 0;
  fc.assert(
    fc.property(
      fc.constantFrom(...inputs.map(({ id }) => id)),
      fc.array(fc.constantFrom(...KEYS), { minLength: 12 }),
      (id, keys) => {
        let editor = goTo(form, solved, { id });
        for (const key of keys) {
          const last = editor;
          ({ editor } = pressPad(form, last, key, around));
          for (const [isAlike, rows] of [
            [differOnlyInTyping, []],
            [differOnlyInDigits, [0, 1, 2, 3, 4, 5]],
          ]) {
            if (isAlike(last, editor, form, DEFAULT_SETTINGS)) {
              skipped++;
              expect(shown(form, editor, rows)).toEqual(
                shown(form, last, rows),
              );
            }
          }
        }
      },
    ),
    { seed: 19, numRuns: 15 },
  );
  expect(skipped).toBeGreaterThan(20);
});
