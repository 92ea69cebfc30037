import type { Language } from '../../../strings/types';

const en = {
  title: 'Air balance report',
  untitled: 'Fan report',
  allFans: 'Fan jobs',
  summary: 'Summary',
  name: 'Name',
  note: 'Note',
  date: 'Date',
  details: {
    project: 'Project',
    equipment: 'Equipment',
    company: 'Company',
    technician: 'Technician',
    instruments: 'Instruments',
  },
  fan: 'Fan',
  nameplate: 'Nameplate',
  unit: 'Statics and outside air',
  belt: 'Belt, by its centers',
  design: 'Design',
  measured: 'Measured',
  before: 'Before',
  after: 'After',
  final: 'Final',
  ofDesign: 'Of design',
  asLeft: 'As left',
  asFound: 'Found before the change',
  pageHead: 'Page',
  page: (number: number, count: number) => `Page ${number} of ${count}`,
  empty: 'Nothing is measured yet.',
  airflowFrom: 'Airflow from',
  motorNotReadAgain: 'Motor not checked since the change.',
  notMeasuredAgain: 'Not yet measured again.',
  nothingWrong: 'Nothing measured is wrong.',
  airflowAt: (share: string) => `Airflow is ${share} of design.`,
  offDesign: (share: string, tolerance: string) =>
    `Airflow is ${share} of design, outside ±${tolerance}.`,
  motorAt: (load: string) => `Motor at ${load}.`,
  overloaded: (load: string) => `Motor overloaded, at ${load}.`,
  inServiceFactor: (load: string) => `Motor at ${load}, in its service factor.`,
  outletsWithin: (count: number, tolerance: string) =>
    count === 1
      ? `The outlet is within ${tolerance}.`
      : `All ${count} outlets are within ${tolerance}.`,
  outletsOff: (off: number, count: number, tolerance: string, names: string) =>
    `${off} of ${count} outlets outside ±${tolerance}${names && `: ${names}`}.`,
  airflowsDiffer:
    "The airflow in Fan laws is not this traverse's. Check that both are for the same fan.",
  ductsDiffer:
    'The duct is not the size that it was Before. Check that both are for the same fan.',
};

const es: typeof en = {
  title: 'Informe de balanceo de aire',
  untitled: 'Informe del ventilador',
  allFans: 'Ventiladores',
  summary: 'Resumen',
  name: 'Nombre',
  note: 'Nota',
  date: 'Fecha',
  details: {
    project: 'Proyecto',
    equipment: 'Equipo',
    company: 'Empresa',
    technician: 'Técnico',
    instruments: 'Instrumentos',
  },
  fan: 'Ventilador',
  nameplate: 'Placa',
  unit: 'Estáticas y aire exterior',
  belt: 'Banda, según centros',
  design: 'Diseño',
  measured: 'Medido',
  before: 'Antes',
  after: 'Después',
  final: 'Final',
  ofDesign: 'Del diseño',
  asLeft: 'Como quedó',
  asFound: 'Hallado antes del cambio',
  pageHead: 'Pág.',
  page: (number, count) => `Página ${number} de ${count}`,
  empty: 'Aún no hay mediciones.',
  airflowFrom: 'Caudal según',
  motorNotReadAgain: 'Motor sin revisar desde el cambio.',
  notMeasuredAgain: 'Aún no se mide otra vez.',
  nothingWrong: 'Nada de lo medido está mal.',
  airflowAt: share => `Caudal al ${share} del diseño.`,
  offDesign: (share, tolerance) =>
    `Caudal al ${share} del diseño, fuera de ±${tolerance}.`,
  motorAt: load => `Motor al ${load}.`,
  overloaded: load => `Motor sobrecargado, al ${load}.`,
  inServiceFactor: load => `Motor al ${load}, en su factor de servicio.`,
  outletsWithin: (count, tolerance) =>
    count === 1
      ? `La salida está dentro del ${tolerance}.`
      : `Las ${count} salidas están dentro del ${tolerance}.`,
  outletsOff: (off, count, tolerance, names) =>
    `${off} de ${count} salidas fuera de ±${tolerance}${names && `: ${names}`}.`,
  airflowsDiffer:
    'El caudal en Leyes no es el de este recorrido. Revise que ambos sean del mismo ventilador.',
  ductsDiffer:
    'El ducto no mide lo mismo que Antes. Revise que ambos sean del mismo ventilador.',
};

export const REPORT_WORDS: Record<Language, typeof en> = { en, es };
