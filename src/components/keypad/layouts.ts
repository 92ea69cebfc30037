/** Each keypad's keys, row by row. A name that repeats is one larger key. */
import { ViewStyle } from 'react-native';
import { Kind } from '../../state/math/dimension';
import { isExtent } from '../../state/math/quantity';
import { LENGTH_UNITS } from '../../state/math/units';
import { KeyName } from './keyLooks';

export const COLUMNS = 5;

export interface Layout {
  readonly rows: readonly (readonly KeyName[])[];
  readonly keys: readonly {
    readonly name: KeyName;
    readonly columns: number;
    readonly frame: ViewStyle;
  }[];
}

function layout(...rows: (readonly KeyName[])[]): Layout {
  const keys = [...new Set(rows.flat())].map(name => {
    const holding = rows.filter(row => row.includes(name));
    const [first = []] = holding;
    const columns = first.filter(other => other === name).length;
    const frame: ViewStyle = {
      left: `${(100 * first.indexOf(name)) / COLUMNS}%`,
      width: `${(100 * columns) / COLUMNS}%`,
      top: `${(100 * rows.indexOf(first)) / rows.length}%`,
      height: `${(100 * holding.length) / rows.length}%`,
    };
    return { name, columns, frame };
  });
  return { rows, keys };
}

export const CALCULATOR = layout(
  ['help', 'store', 'recall', 'clear', 'back'],
  ['fn', 'sq', 'sqrt', '(', ')'],
  ['conv', 'ft', 'in', '/', 'div'],
  ['m', '7', '8', '9', '*'],
  ['cm', '4', '5', '6', '-'],
  ['mm', '1', '2', '3', '+'],
  ['neg', '0', '.', '=', '='],
);

/** The calculator's keys less its top row, with Recall for Conv, and Backspace and Done for equals. */
export const TAPE = layout(
  ['fn', 'sq', 'sqrt', '(', ')'],
  ['recall', 'ft', 'in', '/', 'div'],
  ['m', '7', '8', '9', '*'],
  ['cm', '4', '5', '6', '-'],
  ['mm', '1', '2', '3', '+'],
  ['neg', '0', '.', 'back', 'done'],
);

const DIGIT_ROWS: (readonly KeyName[])[] = [
  ['clear', '7', '8', '9', 'back'],
  ['recall', '4', '5', '6', 'next'],
  ['/', '1', '2', '3', 'solve'],
  ['neg', '0', '0', '.', 'solve'],
];

const PLAIN = layout(...DIGIT_ROWS);
export const BALANCING = layout(
  ...DIGIT_ROWS.map(row =>
    row.map(name => (name === 'solve' || name === 'next' ? 'done' : name)),
  ),
);
const WITH_UNITS = layout(LENGTH_UNITS, ...DIGIT_ROWS);
const WITH_DEGREES = layout(Array(COLUMNS).fill('dms'), ...DIGIT_ROWS);

/** Unit keys come and go above the digits, so the digits never move. */
export const formLayout = (kind: Kind): Layout =>
  kind === 'angle' ? WITH_DEGREES : isExtent(kind) ? WITH_UNITS : PLAIN;
