import type { FormId } from './form';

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
