/** The option chosen, by choice. */
export type Choices = Readonly<Record<string, string>>;

export type Condition = (choices: Choices) => boolean;

export interface Choice<
  Id extends string = string,
  Option extends string = string,
> {
  readonly id: Id;
  /** The first is the default. */
  readonly options: readonly [Option, ...Option[]];
  readonly when?: Condition;
  /** It only picks among answers, so a solved form stays solved. */
  readonly picksAnswer?: boolean;
  /** A field whose usual values it stands for. A value typed there takes its place. */
  readonly presets?: string;
}

export const choice = <Id extends string, const Option extends string>(
  id: Id,
  options: readonly [Option, ...Option[]],
  when?: Condition,
): Choice<Id, Option> => ({ id, options, when });

export const answerChoice = <Id extends string, const Option extends string>(
  id: Id,
  options: readonly [Option, ...Option[]],
): Choice<Id, Option> => ({ id, options, picksAnswer: true });

export const presetChoice = <Id extends string, const Option extends string>(
  id: Id,
  options: readonly [Option, ...Option[]],
  presets: string,
): Choice<Id, Option> => ({ ...answerChoice(id, options), presets });

export const is =
  <Option extends string>(
    { id }: Choice<string, Option>,
    ...options: NoInfer<Option>[]
  ): Condition =>
  choices =>
    options.some(option => option === choices[id]);
