import { parseKeys, pressAll } from './script';
import { splitKeys } from '../calculator/keys';
import { shownValue } from '../calculator/shownValue';
import { DEFAULT_SETTINGS as IP } from '../settings';
import { FORMS } from './catalogue';
import {
  BLANK_EDITOR,
  choose,
  failureOf,
  focusOf,
  focusOn,
  solutionOf,
  submit,
  toggleFold,
} from './editor';
import { cellOf, formView, readingCell } from './formView';
import { inputsOf } from './layout';
import { pressPad } from './padKeys';
import { present } from './present';

const SI = { ...IP, airUnits: 'si' };

/** A form being worked, as the screen would hold it. */
function open(id) {
  const form = FORMS[id];
  let editor = BLANK_EDITOR;
  const fieldOf = name =>
    inputsOf(form.layout).find(field => field.id === name);
  const view = settings => {
    const solution = solutionOf(editor);
    return formView(
      form,
      editor,
      settings,
      solution && present(form, solution, settings),
    );
  };
  const user = {
    refusal: null,
    editor: () => editor,
    pad(keys, settings = IP, display = null) {
      for (const key of splitKeys(keys)) {
        const next =
          key === 'solve'
            ? submit(form, editor)
            : pressPad(form, editor, key, settings, display);
        user.refusal = typeof next === 'string' ? next : null;
        editor = user.refusal ? editor : next;
      }
      return user;
    },
    tap(name, index) {
      editor = focusOn(editor, { id: name, index });
      return user;
    },
    fold(name) {
      editor = toggleFold(form, editor, name);
      return user;
    },
    choose(choices) {
      editor = choose(form, editor, choices);
      return user;
    },
    text: (name, settings = IP) => cellOf(view(settings), fieldOf(name)).text,
    readings: () =>
      editor.sheet.readings.map(
        (_, index) => readingCell(view(IP), fieldOf('readings'), index).text,
      ),
    focus: () => focusOf(form, editor)?.place,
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
  expect(Object.keys(fan.editor().sheet.typed)).toEqual([
    'cfm1',
    'rpm1',
    'cfm2',
  ]);
});

test('a failed Solve keeps what was typed, and opens the fold that holds the bad field', () => {
  const velocity = open('velocity').pad('0.25');
  velocity.fold('air').pad('next 2000').fold('air').pad('solve');
  expect(failureOf(velocity.editor()).fault.reason).toBe('temperatureRange');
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
    '381.7938 MM',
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
    solutionOf(offset.editor()).values.get('travel').toNumber(),
  ).toBeCloseTo(0.009525, 12);
});

test('Recall takes the display at full precision', () => {
  const display = shownValue(pressAll(parseKeys('10 ft div 7 ='), IP).draft);
  const box = open('box').pad('recall next 7 ft solve', IP, display);
  expect(solutionOf(box.editor()).values.get('area').compare(0.9290304)).toBe(
    0,
  );
  expect(open('box').pad('recall').refusal).toBe('nothingToRecall');
});

test('a reading can be corrected or removed, and Next never overwrites another', () => {
  const traverse = open('traverse')
    .tap('readings', 0)
    .pad('1 next 2 next 3 next');
  traverse.tap('readings', 0).pad('9 next 4');
  expect(traverse.readings()).toEqual(['9', '2', '3', '4']);
  traverse.tap('readings', 1).pad('clear 5');
  expect(traverse.readings()).toEqual(['9', '3', '4', '5']);
  traverse.tap('readings', 1).pad('back solve');
  expect(traverse.readings()).toEqual(['9', '4', '5']);
});

test('the 201st reading is refused', () => {
  const traverse = open('traverse')
    .tap('readings', 0)
    .pad('1 next '.repeat(200));
  expect(traverse.pad('1').refusal).toBe('tooManyReadings');
  expect(traverse.readings()).toHaveLength(200);
});

test('a size hidden by the shape keeps its value and has no say', () => {
  const velocity = open('velocity')
    .tap('width')
    .pad('24 next 12')
    .choose({ shape: 'round' });
  expect(velocity.pad('12 solve').text('area')).toBe('0.7854 SQ FT');
  expect(
    velocity.choose({ shape: 'rectangle' }).pad('solve').text('area'),
  ).toBe('2 SQ FT');
});

test('a second Next stays in the readings, and Next passes over an area that the sides give', () => {
  const traverse = open('traverse').pad('24 next 18 next');
  expect(traverse.focus()).toEqual({ id: 'designCfm' });
  traverse.pad('4500 next 1 next next next 2');
  expect([traverse.readings(), traverse.text('width')]).toEqual([
    ['1', '2'],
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
  const display = shownValue(pressAll(parseKeys('20'), IP).draft);
  const velocity = open('velocity')
    .fold('air')
    .pad('next recall neg', IP, display);
  expect(velocity.text('temp')).toBe('-20 °F');
  expect(
    velocity.pad('clear 50').tap('temp').pad('neg', SI).text('temp', SI),
  ).toBe('-10 °C');
});

test('a ± left in a fold does not sign the next field once the fold closes', () => {
  const velocity = open('velocity').pad('0.25').fold('air').pad('next 5');
  velocity.tap('temp').pad('neg').fold('air').pad('0.5');
  expect(velocity.text('vp')).toBe('0.5 IN WC');
});
