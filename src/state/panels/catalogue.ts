import { Form, FormId } from './form';
import { box, circle, column, cone } from './forms/areaVolume';
import { fanLaws } from './forms/fanLaws';
import { offset, ogee } from './forms/offsets';
import { rafter, stair } from './forms/rafterStair';
import { polar, segment } from './forms/sheetMetal';
import { slope, squareUp } from './forms/slopeDrain';
import { traverse } from './forms/traverse';
import { ratios, rightTriangle, triangle } from './forms/trig';
import { velocity } from './forms/velocity';

export const FORMS: Record<FormId, Form> = {
  fanLaws,
  velocity,
  traverse,
  polar,
  segment,
  ratios,
  rightTriangle,
  triangle,
  offset,
  ogee,
  box,
  circle,
  column,
  cone,
  rafter,
  stair,
  slope,
  squareUp,
};
