import { Choices } from './define/choice';
import { Variant } from './define/layout';
import { hasValue, Input } from './input';

/** `new` was typed since the last Solve, and `carried` was put there by a button. */
export type Age = 'new' | 'old' | 'carried';

export interface Held {
  readonly input: Input;
  readonly age: Age;
}

export interface Typed extends Held {
  readonly id: string;
}

/** Everything typed into a form. An edit makes a new sheet. */
export interface Sheet {
  /** Oldest first. */
  readonly typed: readonly Typed[];
  readonly choices: Choices;
  /** The form's list, with null for a place that was passed over. */
  readonly items: readonly (Held | null)[];
}

export const EMPTY_SHEET: Sheet = { typed: [], choices: {}, items: [] };

/** A field, or a place in the list. */
export interface Place {
  readonly id: string;
  readonly index?: number;
}

export const inputAt = (
  { typed, items }: Sheet,
  { id, index }: Place,
): Input | null =>
  (index === undefined ? typed.find(held => held.id === id) : items[index])
    ?.input ?? null;

export const without = (sheet: Sheet, ids: readonly string[]): Sheet => ({
  ...sheet,
  typed: sheet.typed.filter(({ id }) => !ids.includes(id)),
});

/** The input becomes the newest. Null blanks the place. */
export function withInput(
  sheet: Sheet,
  { id, index }: Place,
  input: Input | null,
  age: Age = 'new',
): Sheet {
  if (index === undefined) {
    const rest = without(sheet, [id]);
    return input
      ? { ...rest, typed: [...rest.typed, { id, input, age }] }
      : rest;
  }
  const items = [...sheet.items];
  while (items.length < index) {
    items.push(null);
  }
  items[index] = input && { input, age };
  while (items[items.length - 1] === null) {
    items.pop();
  }
  return { ...sheet, items };
}

/** The values that have a say under the form's choices, oldest first. */
export const typedIn = ({ fields }: Variant, sheet: Sheet): Typed[] =>
  sheet.typed.filter(
    ({ id, input }) => fields.get(id)?.role === 'input' && hasValue(input),
  );

export const isFilled = (held: Held | null | undefined): held is Held =>
  Boolean(held && hasValue(held.input));

export const isEmpty = ({ typed, items }: Sheet): boolean =>
  !typed.some(isFilled) && !items.some(isFilled);

/** As a Solve leaves it: nothing in it is new. */
export function aged(sheet: Sheet): Sheet {
  const old = <Value extends Held>(held: Value): Value =>
    held.age === 'new' ? { ...held, age: 'old' } : held;
  return {
    ...sheet,
    typed: sheet.typed.filter(isFilled).map(old),
    items: sheet.items.map(held => (isFilled(held) ? old(held) : null)),
  };
}

const inputKey = (input: Input): string =>
  `${'keys' in input ? `${input.keys}:${input.per}` : `${input.recalled.value.top}/${input.recalled.value.bottom}${input.recalled.unit}`}:${input.si}`;

/** The same for two sheets that ask the same question. */
export const signatureOf = (variant: Variant, sheet: Sheet): string =>
  JSON.stringify([
    variant.choices,
    typedIn(variant, sheet)
      .map(({ id, input }) => `${id}=${inputKey(input)}`)
      .sort(),
    sheet.items.map(held => (isFilled(held) ? inputKey(held.input) : null)),
  ]);
