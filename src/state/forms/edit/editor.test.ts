import { shownValue } from '../../calculator/draft';
import { parseKeys } from '../../calculator/keys';
import { pressAll } from '../../calculator/reducer';
import { splitKeys } from '../../entry/entryKeys';
import { formById } from '../../panels';
import { flagsOf } from '../../panels/fan/traverse/flags';
import { DEFAULT_SETTINGS as IP } from '../../settings';
import { CATALOGUE } from '../../strings/catalogue';
import { inputText } from '../input';
import { messagesOf } from '../present/messages';
import { cellOf, viewOf } from '../present/view';
import { choose } from './choose';
import { BLANK_EDITOR, focusOn, toggleFold } from './editor';
import { pressPad } from './pad';
import { submit, undoReplaced } from './submit';

const SI = { ...IP, airUnits: 'si' };

const shown = keys => shownValue(pressAll(parseKeys(keys), IP).calculation);

/** A form being worked, as the screen would hold it. */
function open(id) {
  const form = formById(id);
  let editor = BLANK_EDITOR;
  const view = (settings = IP) => viewOf(form, editor, settings);
  const then = next => {
    editor = next;
    return user;
  };
  const user = {
    refusal: null,
    view,
    pad(keys, settings = IP, display = null) {
      for (const key of splitKeys(keys)) {
        ({ editor, refusal: user.refusal = null } =
          key === 'solve'
            ? { editor: submit(form, editor, settings) }
            : pressPad(form, editor, key, { settings, display, now: '' }));
      }
      return user;
    },
    tap: (name, row) => then(focusOn(editor, { id: name, row })),
    fold: name => then(toggleFold(form, editor, name)),
    choose: (name, option, settings = IP) =>
      then(choose(form, editor, name, option, settings)),
    undo: () => then(undoReplaced(form, editor, IP)),
    text: (name, settings) =>
      cellOf(view(settings), view().variant.fields.get(name)).text,
    readings: (settings = IP) =>
      editor.sheet.columns.readings.map(
        held =>
          held &&
          inputText(
            held.input,
            view().variant.fields.get('readings').measure,
            settings,
          ).split(' ')[0],
      ),
    messages: () =>
      messagesOf(view().answers, editor.solve.submitted, CATALOGUE.en).map(
        ({ headline, advice }) => `${headline}. ${advice}`,
      ),
    focus: () => view().focus?.place,
  };
  return user;
}

test('Next runs down the Now column and then the New, and an edit blanks the results', () => {
  const fan = open('fanLaws').pad(
    '2000 next 1000 next next next next 1200 solve',
  );
  expect(fan.text('cfm2')).toBe('2400 CFM');
  expect(fan.focus()).toBeUndefined();
  expect(fan.tap('rpm1').text('cfm2')).toBe('2400 CFM');
  expect(fan.pad('back').text('cfm2')).toBe('');
  expect(fan.text('rpm1')).toBe('100 RPM');
});

test('typing over a result turns the older value into one', () => {
  const fan = open('fanLaws')
    .pad('2000 next 1000')
    .tap('rpm2')
    .pad('1200 solve');
  fan.tap('cfm2').pad('2500 solve');
  expect(fan.text('rpm2')).toBe('1250 RPM');
  expect(fan.messages()).toContain(
    'An earlier value gave way. It was Fan speed (New) 1200 RPM.',
  );
  fan.undo();
  expect([fan.text('rpm2'), fan.text('cfm2')]).toEqual([
    '1200 RPM',
    '2500 CFM',
  ]);
});

test('a failed Solve keeps what was typed, and opens the fold that holds the bad field', () => {
  const velocity = open('velocity').pad('0.25');
  velocity.fold('air').pad('next 2000').fold('air').pad('solve');
  expect(velocity.view().failure.fault.reason).toBe('notBetween');
  expect(velocity.focus()).toEqual({ id: 'temp' });
  expect(velocity.text('vp')).toBe('0.25 IN WC');
});

test('the IP/SI switch converts what is typed, and switching back restores it', () => {
  const velocity = open('velocity')
    .pad('0.123456')
    .tap('width')
    .pad('1 ft 3 in 1 / 32');
  expect([velocity.text('vp', SI), velocity.text('width', SI)]).toEqual([
    '30.72 PA',
    '381.79 MM',
  ]);
  expect([velocity.text('vp'), velocity.text('width')]).toEqual([
    '0.123456 IN WC',
    '1 FT 3-1/32 IN',
  ]);
});

test('a changed setting leaves the meaning of typed values alone', () => {
  const changed = {
    ...IP,
    dimensionFormat: 'metric',
    angleMode: 'rad',
    fractionDenominator: 4,
  };
  const offset = open('offset').pad('3 / next 30 next');
  expect([
    offset.text('offset', changed),
    offset.text('angle', changed),
  ]).toEqual(['3/16 IN', '30°']);
  offset.pad('solve', changed);
  expect(
    offset.view().answers.solution.values.get('travel').toNumber(),
  ).toBeCloseTo(0.009525, 12);
});

test('Recall takes the display at full precision', () => {
  const display = shown('10 ft div 7 =');
  const box = open('box').pad('recall next 7 ft solve', IP, display);
  expect(
    box.view().answers.solution.values.get('area').compare(0.9290304),
  ).toBe(0);
  expect(open('box').pad('recall').refusal).toBe('nothingToRecall');
});

test('Next goes to the next reading, typed or not, and a new size drops none', () => {
  const traverse = open('traverse').pad(
    '24 next 12 next next 1 next 2 next 3 next',
  );
  traverse.tap('readings', 0).pad('9 next 4');
  expect(traverse.readings()).toEqual(['9', '4', '3']);
  traverse
    .tap('readings', 1)
    .pad('clear')
    .tap('width')
    .pad('48')
    .choose('method', 'list');
  expect(traverse.readings()).toEqual(['9', null, '3']);
});

test('a far-off reading is marked as it is typed', () => {
  const traverse = open('traverse')
    .tap('readings', 0)
    .pad('.15 next .16 next .14 next 1.2 next 1500');
  expect(flagsOf(traverse.view().editor.sheet)).toEqual([
    'good',
    'good',
    'good',
    'odd',
    'invalid',
  ]);
});

test('readings left from the last Solve are called out among new ones', () => {
  const traverse = open('traverse')
    .tap('area')
    .pad('2 next next .1 next .1 next .1 next .1 next .1 solve');
  expect(traverse.tap('readings', 0).pad('.2 solve').messages()).toEqual([]);
  expect(
    traverse.tap('readings', 0).pad('.2 next .2 solve').messages(),
  ).toEqual([expect.stringMatching('^3 of the 5 are from the last Solve')]);
});

test('readings keep the numbers that show when their kind changes', () => {
  const traverse = open('traverse').choose('reading', 'velocity').pad('899.6');
  expect(traverse.readings(SI)).toEqual(['4.57']);
  expect(traverse.choose('reading', 'vp', SI).readings(SI)).toEqual(['4.57']);
});

test('Next skips what is determined, and never wraps onto a typed value', () => {
  const cone = open('cone').pad('14 next 42 next 7');
  expect([cone.refusal, cone.text('diameter'), cone.text('height')]).toEqual([
    'noField',
    '14 IN',
    '42 IN',
  ]);
  const traverse = open('traverse')
    .pad('24 next 12')
    .fold('air')
    .pad('next 95 next next next next next .25');
  expect([
    traverse.text('width'),
    traverse.text('designCfm'),
    traverse.readings(),
  ]).toEqual(['24 IN', '', ['0.25']]);
});

test('the keypad stays on the field that would give the main answer', () => {
  const column = open('column').pad('12 solve');
  expect([column.focus(), column.messages()]).toEqual([
    { id: 'height' },
    ['Still needed: Height. Radius: 6 IN'],
  ]);
});

test('a field shows how it was read', () => {
  const slope = keys => open('slope').tap('slope').pad(keys).text('slope');
  expect(['1 / 80', '4.5 / 12', '12.5 mm', '1 / 4'].map(slope)).toEqual([
    '1:80',
    '4-1/2 IN',
    '12.5 MM/M',
    '1/4 IN',
  ]);
  const coarse = { ...IP, decimals: 0 };
  expect(
    open('fanLaws')
      .tap('sp1')
      .pad('recall', coarse, shown('1.75'))
      .text('sp1', coarse),
  ).toBe('1.75 IN WC');
});

test('a speed recalled into an airflow is a mismatch', () => {
  const { quantity } = open('fanLaws')
    .pad('2000 next 1000 next next next 2400 solve')
    .view()
    .answers.results.get('rpm2');
  expect(
    open('fanLaws').pad('recall solve', IP, quantity).view().failure.fault
      .headline,
  ).toBe('mismatch');
});

test('the 201st reading is refused', () => {
  const traverse = open('traverse')
    .tap('readings', 0)
    .pad('1 next '.repeat(200));
  expect(traverse.pad('1').refusal).toBe('tableFull');
  expect(traverse.readings()).toHaveLength(200);
});

test('a size hidden by the shape keeps its value and has no say', () => {
  const velocity = open('velocity')
    .tap('width')
    .pad('24 next 12')
    .choose('shape', 'round');
  expect(velocity.pad('12 solve').text('area')).toBe('0.7854 SQ FT');
  expect(velocity.choose('shape', 'rectangle').pad('solve').text('area')).toBe(
    '2 SQ FT',
  );
});

test('a second Next passes over a point, and Next passes over an area that the sides give', () => {
  const traverse = open('traverse').pad('24 next 18 next');
  expect(traverse.focus()).toEqual({ id: 'designCfm' });
  traverse.pad('4500 next 1 next next 2');
  expect([traverse.readings(), traverse.text('width')]).toEqual([
    ['1', null, '2'],
    '24 IN',
  ]);
});

test('± flips a selected value, and digits after it start a new negative number', () => {
  const traverse = open('traverse')
    .tap('readings', 0)
    .pad('0.25 next 0.25 next');
  traverse.tap('readings', 0).pad('neg');
  traverse.tap('readings', 1).pad('neg 0.01');
  expect(traverse.readings()).toEqual(['-0.25', '-0.01']);
});

test('± flips a recalled or converted value as it reads', () => {
  const display = shown('20');
  const velocity = open('velocity')
    .fold('air')
    .pad('next recall neg', IP, display);
  expect(velocity.text('temp')).toBe('-20 °F');
  expect(
    velocity.pad('clear 50').tap('temp').pad('neg', SI).text('temp', SI),
  ).toBe('-10 °C');
});

test('keys meant for a field in a fold reach no other once the fold closes', () => {
  const velocity = open('velocity').pad('0.25').fold('air').pad('next 5');
  velocity.tap('temp').pad('neg').fold('air').pad('0.5');
  expect(velocity.text('vp')).toBe('0.25 IN WC');
  expect(velocity.refusal).not.toBeNull();
  expect(velocity.tap('vp').pad('0.5').text('vp')).toBe('0.5 IN WC');
});

test('Next enters a full grid from the last Solve at its first point', () => {
  const traverse = open('traverse')
    .pad(`24 next 16 next next ${'.16 next '.repeat(25)} solve`)
    .tap('designCfm')
    .pad('5000 next .25');
  expect(traverse.readings()).toEqual(['0.25', ...Array(24).fill('0.16')]);
});

test.each([
  ['spacing', '100 next next next 48', 'spaces', '5', 'spacing', '20 IN'],
  ['spacing', '100 next next 5', 'maxSpacing', '48', 'spacing', '33-5/16 IN'],
])(
  'in %s, a leftover that the new value needs does not give way (%#)',
  (id, first, field, keys, result, wanted) => {
    const form = open(id).pad(`${first} solve`).tap(field).pad(`${keys} solve`);
    expect(form.text(result)).toBe(wanted);
  },
);
