import type { Language } from '../../../strings/types';

const en = {
  report: 'Report',
  emptyHint:
    'Take a traverse, read the outlets, or type what you measured under Now in Fan laws.',
  details: 'Project and equipment',
  equipmentHint: 'Make, model, serial and location',
  firmHint: 'These are kept for the fans that follow.',
  pdf: 'PDF',
  text: 'Text',
  spreadsheet: 'Spreadsheet',
  outletsSpreadsheet: 'Spreadsheet of outlets',
  shareFans: (count: number) =>
    count === 1 ? 'Share 1 fan' : `Share ${count} fans`,
  ofDesign: (share: string) => `${share} of design`,
  follows: {
    traverse: 'The Now airflow follows the traverse.',
    outlets: 'The Now airflow follows the outlets.',
    unit: "The Now static follows the unit's fan static.",
  },
  sourceIsBlank: [
    '{names} has no answer yet',
    'Finish it there, or type over the blank here.',
  ],
  sourceIsDoubtful: ['{names} has a warning', 'The Now airflow comes from it.'],
  densityNotCarried: [
    'Cold start not checked',
    'The traverse has a density, and no temperature. Type Air temp, under Air.',
  ],
  open: 'Open',
  carry: 'Use in Fan laws',
  measureAgain: 'Measure again',
  readAgain: 'Read again',
  clearReadings: 'Clear readings',
  newFan: 'New fan',
  isSameFan: 'Is this the same fan?',
  solveFirst: (form: string) =>
    `${form} has been typed over. Solve it, and say which fan it is.`,
  holds: 'Still there from before:',
  holdsMore:
    'Another fan starts with only what you have just typed. This one stays in History.',
  sameFan: 'Same fan: keep them',
  otherFan: 'Another fan: clear them',
  wasChangeMade: 'Was the speed changed?',
  changeIsPlanned: 'Fan laws holds a planned change.',
  changeWasMade: 'Yes: measure again',
  changeWasNotMade: 'No: only read the outlets',
  whatWasSet: 'What was actually set?',
  keepsBefore:
    'These measurements are kept as Before. The duct, air, designs and nameplate stay.',
  replacesAfter: 'Before stays as it is, and these measurements are cleared.',
  planned: 'as planned',
  unchanged: 'unchanged',
  typeIt: 'Type it',
  skipIt: 'Leave it out',
  totalOf: (design: string) => `Total, of ${design}`,
  keyMark: 'KEY',
  balance: 'Balance',
  openKeyWhy:
    'Or fully, if it stays under that. It is the key: type what it then reads.',
  throttle: (outlet: string) => `Throttle ${outlet} to`,
  openUp: (outlet: string) => `Open ${outlet} to`,
  because: (read: string, share: string) =>
    `It read ${read}. The key is at ${share} of design.`,
  key: (key: string) => `Key, ${key}`,
  keyWas: (read: string) => `read it again; it was ${read}`,
  then: (outlets: string) => `Then: ${outlets}`,
  previous: 'Previous',
  stop: 'Stop',
  allSet: 'Every damper is set',
  allSetHint: 'Each move has changed the others. Read all the outlets again.',
};

const es: typeof en = {
  report: 'Informe',
  emptyHint:
    'Haga un recorrido, lea las salidas, o escriba lo medido en Actual, en Leyes.',
  details: 'Proyecto y equipo',
  equipmentHint: 'Marca, modelo, serie y lugar',
  firmHint: 'Estos se conservan para los ventiladores que sigan.',
  pdf: 'PDF',
  text: 'Texto',
  spreadsheet: 'Hoja CSV',
  outletsSpreadsheet: 'Hoja CSV de salidas',
  shareFans: count =>
    count === 1 ? 'Compartir 1 ventilador' : `Compartir ${count} ventiladores`,
  ofDesign: share => `${share} del diseño`,
  follows: {
    traverse: 'El caudal actual sigue al recorrido.',
    outlets: 'El caudal actual sigue a las salidas.',
    unit: 'La estática actual sigue a la de la unidad.',
  },
  solveFirst: form =>
    `Hay valores nuevos en ${form}. Resuélvalo y diga de qué ventilador son.`,
  sourceIsBlank: [
    '{names} aún no da resultado',
    'Termínelo allá, o escriba aquí el valor.',
  ],
  sourceIsDoubtful: [
    '{names} tiene un aviso',
    'De ahí viene el caudal actual.',
  ],
  densityNotCarried: [
    'Arranque en frío sin revisar',
    'El recorrido tiene densidad, pero no temperatura. Escríbala en Aire.',
  ],
  open: 'Abrir',
  carry: 'Usar en Leyes',
  measureAgain: 'Medir otra vez',
  readAgain: 'Leer otra vez',
  clearReadings: 'Borrar lecturas',
  newFan: 'Otro ventilador',
  isSameFan: '¿Es el mismo ventilador?',
  holds: 'Siguen ahí de antes:',
  holdsMore:
    'Otro ventilador empieza solo con lo recién escrito. Este queda en el Historial.',
  sameFan: 'El mismo: conservarlos',
  otherFan: 'Es otro: borrarlos',
  wasChangeMade: '¿Se cambió la velocidad?',
  changeIsPlanned: 'Leyes tiene un cambio previsto.',
  changeWasMade: 'Sí: medir otra vez',
  changeWasNotMade: 'No: solo leer las salidas',
  whatWasSet: '¿Qué se ajustó en realidad?',
  keepsBefore:
    'Estas mediciones quedan como Antes. Ducto, aire, diseños y placa se conservan.',
  replacesAfter: 'Antes queda como está, y estas mediciones se borran.',
  planned: 'lo previsto',
  unchanged: 'sin cambio',
  typeIt: 'Escribirlo',
  skipIt: 'Omitirlo',
  totalOf: design => `Total, de ${design}`,
  keyMark: 'CLAVE',
  balance: 'Balancear',
  openKeyWhy:
    'O del todo, si no llega. Es la clave: escriba lo que marque entonces.',
  throttle: outlet => `Cierre ${outlet} hasta`,
  openUp: outlet => `Abra ${outlet} hasta`,
  because: (read, share) =>
    `Marcaba ${read}. La clave está al ${share} del diseño.`,
  key: key => `Clave, ${key}`,
  keyWas: read => `léala otra vez; era ${read}`,
  then: outlets => `Luego: ${outlets}`,
  previous: 'Anterior',
  stop: 'Parar',
  allSet: 'Ya están todas las compuertas',
  allSetHint: 'Cada ajuste cambió a las demás. Lea otra vez todas las salidas.',
};

export const JOB_WORDS: Record<Language, typeof en> = { en, es };
