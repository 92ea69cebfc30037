import { input } from '../../../forms/define/field';
import { defineForm } from '../../../forms/define/form';
import { AREA, LENGTH, VOLUME } from '../../../forms/define/measure';
import { gives } from '../../../forms/define/rule';
import {
  dimension,
  ORIGIN,
  Point,
  rectangle,
  stroke,
  toward,
} from '../../../forms/define/shapes';
import { words } from './words';

export const box = defineForm({
  id: 'box',
  words,
  fields: {
    length: input(LENGTH),
    width: input(LENGTH),
    height: input(LENGTH),
    area: input(AREA),
    volume: input(VOLUME),
  },
  rules: () => [
    gives('area', '{length} × {width}'),
    gives('volume', '{area} × {height}'),
    gives('height', '{volume} ÷ {area}'),
    gives('area', '{volume} ÷ {height}'),
    gives('length', '{area} ÷ {width}'),
    gives('width', '{area} ÷ {length}'),
  ],
  goal: ['area', 'height', 'volume'],
  lead: ['height', 'length', 'width', 'volume'],
  sketch: ({ length, width, height = 0 }) => {
    if (length === undefined || width === undefined) {
      return undefined;
    }
    // A cabinet drawing: the width runs back at half its size.
    const back = (point: Point): Point => toward(point, width / 2, 35);
    const [right, top, left]: [Point, Point, Point] = [
      [length, 0],
      [length, height],
      [0, height],
    ];
    return [
      stroke('filled', rectangle(length, height), 'volume'),
      stroke('filled', [left, top, back(top), back(left)], 'area', 'volume'),
      stroke('filled', [right, back(right), back(top), top], 'volume'),
      dimension('length', ORIGIN, right, -1),
      dimension('height', ORIGIN, left, 1),
      dimension('width', right, back(right), -1),
    ];
  },
  example: {
    inputs: { length: '12 ft', width: '10 ft', height: '8 ft' },
    results: { volume: '960 CU FT', area: '120 SQ FT' },
  },
});
