/** The only registry of forms. Each panel lists its tabs in order. */
import { Form } from '../forms/define/form';
import { JobKind } from '../forms/job/job';
import { PANEL_IDS, PanelId } from '../strings/catalogue';
import { box } from './areaVolume/box/form';
import { circle } from './areaVolume/circle/form';
import { column } from './areaVolume/column/form';
import { cone } from './areaVolume/cone/form';
import { fanLaws } from './fan/fanLaws/form';
import { FAN_JOB } from './fan/job/link';
import { outlets } from './fan/outlets/form';
import { traverse } from './fan/traverse/form';
import { unit } from './fan/unit/form';
import { velocity } from './fan/velocity/form';
import { elbow } from './fittings/elbow/form';
import { goredElbow } from './fittings/goredElbow/form';
import { reducer } from './fittings/reducer/form';
import { squareToRound } from './fittings/squareToRound/form';
import { tee } from './fittings/tee/form';
import { transition } from './fittings/transition/form';
import { offset } from './offset/offset/form';
import { ogee } from './offset/ogee/form';
import { rafter } from './rafterStair/rafter/form';
import { stair } from './rafterStair/stair/form';
import { ductSize } from './sheetMetal/ductSize/form';
import { polar } from './sheetMetal/polar/form';
import { segment } from './sheetMetal/segment/form';
import { spacing } from './sheetMetal/spacing/form';
import { slope } from './slopeDrain/slope/form';
import { squareUp } from './slopeDrain/squareUp/form';
import { ratios } from './trig/ratios/form';
import { rightTriangle } from './trig/rightTriangle/form';
import { triangle } from './trig/triangle/form';

export const PANELS: Record<PanelId, readonly [Form, ...Form[]]> = {
  fan: [fanLaws, velocity, traverse, outlets, unit],
  offset: [offset, ogee],
  sheetMetal: [segment, polar, spacing, ductSize],
  fittings: [elbow, transition, reducer, squareToRound, goredElbow, tee],
  trig: [rightTriangle, triangle, ratios],
  areaVolume: [box, circle, segment, column, cone],
  rafterStair: [rafter, stair],
  slopeDrain: [slope, squareUp],
};

/** Any form that is not part of the fan's job is a job of its own. */
export const jobKindOf = (form: Form): JobKind =>
  FAN_JOB.forms.includes(form) ? FAN_JOB : { id: form.id, forms: [form] };

export const FORMS: readonly Form[] = [
  ...new Set(Object.values(PANELS).flat()),
];

export const formById = (id: string | undefined): Form | undefined =>
  FORMS.find(form => form.id === id);

/** `preferred`, if the form is on it. */
export const panelOf = (form: Form, preferred?: string | null): PanelId =>
  PANEL_IDS.filter(id => PANELS[id].includes(form)).reduce((first, id) =>
    id === preferred ? id : first,
  );
