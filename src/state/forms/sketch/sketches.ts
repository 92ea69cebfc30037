/** The sketch of a solved form, and the one that shows which dimension a field is. */
import { remembered } from '../../remembered';
import { DEFAULT_SETTINGS } from '../../settings';
import { spoken } from '../../strings/spoken';
import type { Strings } from '../../strings/types';
import { Choices } from '../define/choice';
import { Form } from '../define/form';
import { Variant, variantOf } from '../define/layout';
import { Shape } from '../define/shapes';
import { fill } from '../edit/script';
import { AnswerTexts } from '../present/answers';
import {
  figureIn,
  labelOf,
  nameOf,
  sharedUnitOf,
  withPrimes,
  wordsOf,
} from '../present/names';
import { EMPTY_SHEET } from '../sheet';
import { Solution, solutionOf } from '../solve/solve';
import { draw } from './draw';
import { Drawing } from './drawing';

export interface Sketch extends Drawing {
  /** Its text alternative. */
  readonly description: string;
}

export function shapesOf(
  { form, values, known }: Solution,
  drawer = form.sketch,
): Shape[] {
  const numbers = Object.fromEntries(
    [...values].map(([id, value]) => [id, value.toNumber()]),
  );
  return (drawer?.(numbers, known) ?? []).flatMap(shape => shape || []);
}

export function solvedSketch(
  answers: AnswerTexts,
  width: number,
  height: number,
  strings: Strings,
  row?: string,
): Sketch | null {
  const { form } = answers.solution;
  const shapes = shapesOf(answers.solution, form.pattern);
  const faceUp = form.pattern && strings.form.insideUp;
  const strong =
    row ?? (answers.solution.wanted ? undefined : answers.lead?.id);
  const shows = (id: string, isMinor: boolean): boolean =>
    !isMinor && answers.textOf(id) !== undefined;
  const marked = shapes.flatMap(shape =>
    shape.type === 'callout' && shape.id
      ? (answers.textOf(shape.id) ?? [])
      : [],
  );
  const isOneUnit =
    sharedUnitOf([answers.lead?.text ?? '', ...marked]) !== null;
  const drawing =
    shapes.length > 0 &&
    draw(shapes, {
      width,
      height,
      strong,
      faceUp,
      trims: true,
      textFor: ({ text, id }) => {
        const value = id && answers.textOf(id);
        return id && !value
          ? undefined
          : [
              text && labelOf(form, text, strings),
              value && (isOneUnit ? figureIn : withPrimes)(value),
            ]
              .filter(Boolean)
              .join(' ');
      },
      outOfScale: strings.form.outOfScale,
      wordsFor: (id, isMinor) =>
        shows(id, isMinor)
          ? [wordsOf(form, id, strings)[0], answers.textOf(id) ?? '']
          : undefined,
    });
  const figures = shapes.flatMap(shape =>
    shape.type !== 'stroke' && shape.id && shows(shape.id, 'minor' in shape)
      ? `${nameOf(form, shape.id, strings)} ${answers.textOf(shape.id)}`
      : [],
  );
  const parts = [
    strings.form.sketch,
    ...figures,
    ...(faceUp ? [faceUp] : []),
    ...(drawing && !drawing.toScale ? [strings.form.outOfScale] : []),
  ];
  return drawing
    ? { ...drawing, description: spoken(parts.join('. '), strings) }
    : null;
}

/** Each Next asks for them again. */
const examplesOf = remembered(({ choices }: Variant, form: Form): Shape[][] =>
  [form.example.inputs, ...(form.otherExamples ?? [])].map(inputs => {
    const solution = solutionOf(
      form,
      fill(form, inputs, DEFAULT_SETTINGS, { ...EMPTY_SHEET, choices }),
      DEFAULT_SETTINGS,
    );
    return solution ? shapesOf(solution) : [];
  }),
);

/** Drawn from the form's examples, since what is being typed is not yet a shape. */
export function fieldSketch(
  form: Form,
  choices: Choices,
  id: string,
  width: number,
  height: number,
  strings: Strings,
): Sketch | null {
  const standsFor = (shape: Shape): boolean =>
    shape.type === 'stroke' ? shape.ids.includes(id) : shape.id === id;
  const examples = examplesOf(variantOf(form, choices), form);
  const shapes =
    examples.find(example => example.some(standsFor)) ?? examples[0] ?? [];
  const [name] = wordsOf(form, id, strings);
  const drawing =
    shapes.length > 0 &&
    draw(shapes, {
      width,
      height,
      strong: id,
      outOfScale: '',
      textFor: () => undefined,
      wordsFor: other => (other === id ? [] : undefined),
    });
  return drawing
    ? { ...drawing, labels: [], description: `${strings.form.sketch}: ${name}` }
    : null;
}
