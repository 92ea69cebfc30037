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

/** Each panel's tabs, in the order of the buttons on the calculator. */
export const PANELS = {
  fan: ['fanLaws', 'velocity', 'traverse'],
  offset: ['offset', 'ogee'],
  sheetMetal: ['segment', 'polar'],
  trig: ['rightTriangle', 'triangle', 'ratios'],
  areaVolume: ['box', 'circle', 'segment', 'column', 'cone'],
  rafterStair: ['rafter', 'stair'],
  slopeDrain: ['slope', 'squareUp'],
} as const satisfies Record<string, readonly FormId[]>;

export type PanelId = keyof typeof PANELS;
export const PANEL_IDS = Object.keys(PANELS) as PanelId[];

export const panelOf = (form: FormId): PanelId =>
  PANEL_IDS.find(panel => PANELS[panel].some(id => id === form)) ?? 'fan';
