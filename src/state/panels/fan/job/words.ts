import type { Language } from '../../../strings/types';

const en = {
  report: 'Report',
  design: 'Design',
  before: 'Before',
  after: 'After',
  ofDesign: 'Of design',
  nameplate: 'Nameplate',
  warnings: 'Warnings',
  name: 'Name',
  note: 'Note',
  date: 'Date',
  untitled: 'Fan report',
  allFans: 'Fan jobs',
  empty: 'Nothing is measured yet.',
  emptyHint:
    'Take a traverse, or type what you measured under Now in Fan laws.',
  airflowsDiffer:
    "The airflow in Fan laws is not this traverse's. Check that both are for the same fan.",
  ductsDiffer:
    'The duct is not the size that it was Before. Check that both are for the same fan.',
  asPlanned: 'With the planned change, not measured:',
  traverseChanged: [
    'The traverse has changed',
    'These values are from before that.',
  ],
  densityNotCarried: [
    'Cold start not checked',
    'The traverse has a density, and no temperature. Type Air temp, under Air.',
  ],
  update: 'Update',
  spreadsheet: 'Spreadsheet',
  carry: 'Use in Fan laws',
  measureAgain: 'Measure again',
  newFan: 'New fan',
  isSameFan: 'Is this the same fan?',
  holds: 'Fan laws already holds:',
  holdsBefore: 'The job has Before measurements.',
  sameFan: 'Same fan: keep them',
  otherFan: 'Another fan: clear them',
  whatWasSet: 'What was actually set?',
  keepsBefore:
    'These measurements are kept as Before. The duct, air, design and nameplate stay.',
  replacesAfter: 'Before stays as it is, and these measurements are cleared.',
  planned: 'as planned',
  unchanged: 'unchanged',
  typeIt: 'Type it',
  skipIt: 'Leave it out',
};

const es: typeof en = {
  report: 'Informe',
  design: 'Diseño',
  before: 'Antes',
  after: 'Después',
  ofDesign: 'Del diseño',
  nameplate: 'Placa',
  warnings: 'Avisos',
  name: 'Nombre',
  note: 'Nota',
  date: 'Fecha',
  untitled: 'Informe del ventilador',
  allFans: 'Ventiladores',
  empty: 'Aún no hay mediciones.',
  emptyHint: 'Haga un recorrido, o escriba lo medido en Actual, en Leyes.',
  airflowsDiffer:
    'El caudal en Leyes no es el de este recorrido. Revise que ambos sean del mismo ventilador.',
  ductsDiffer:
    'El ducto no mide lo mismo que Antes. Revise que ambos sean del mismo ventilador.',
  asPlanned: 'Con el cambio previsto, sin medir:',
  traverseChanged: [
    'El recorrido cambió',
    'Estos valores son de antes del cambio.',
  ],
  densityNotCarried: [
    'Arranque en frío sin revisar',
    'El recorrido tiene densidad, pero no temperatura. Escríbala en Aire.',
  ],
  update: 'Actualizar',
  spreadsheet: 'Hoja de cálculo',
  carry: 'Usar en Leyes',
  measureAgain: 'Medir otra vez',
  newFan: 'Otro ventilador',
  isSameFan: '¿Es el mismo ventilador?',
  holds: 'Leyes ya tiene:',
  holdsBefore: 'El trabajo tiene mediciones de Antes.',
  sameFan: 'El mismo: conservarlos',
  otherFan: 'Es otro: borrarlos',
  whatWasSet: '¿Qué se ajustó en realidad?',
  keepsBefore:
    'Estas mediciones quedan como Antes. Ducto, aire, diseño y placa se conservan.',
  replacesAfter: 'Antes queda como está, y estas mediciones se borran.',
  planned: 'lo previsto',
  unchanged: 'sin cambio',
  typeIt: 'Escribirlo',
  skipIt: 'Omitirlo',
};

export const JOB_WORDS: Record<Language, typeof en> = { en, es };
