import type { forms as english } from '../en/forms';
import { listed } from '../types';

export const forms: typeof english = {
  panels: {
    fan: 'Ventilador',
    offset: 'Desvío',
    sheetMetal: 'Lámina',
    trig: 'Trig.',
    areaVolume: 'Área/Volumen',
    rafterStair: 'Cabio/Escalera',
    slopeDrain: 'Pendiente',
  },
  forms: {
    fanLaws: ['Leyes vent.', 'Escriba Antes y Después en una misma fila.'],
    velocity: [
      'Velocidad',
      'Escriba la presión de velocidad o la velocidad, o el caudal y el ducto.',
    ],
    traverse: ['Recorrido', 'Escriba las lecturas, con Sig. entre ellas.'],
    polar: ['Polar', 'Escriba dos valores.'],
    segment: [
      'Arco',
      'Escriba dos valores. La longitud de arco va con radio o ángulo.',
    ],
    ratios: ['Razones', 'Escriba un valor.'],
    rightTriangle: ['Rectángulo', 'Escriba dos valores.'],
    triangle: [
      'Oblicuo',
      'Escriba tres lados, dos lados y el ángulo entre ellos, o un lado y dos ángulos.',
    ],
    offset: [
      'Dos codos',
      'Escriba desvío y ángulo. Con radio y ancho salen las envolventes.',
    ],
    ogee: [
      'Curva en S',
      'Escriba largo y desvío. Con el ancho salen talón y garganta.',
    ],
    box: ['Caja', 'Escriba largo y ancho. Con la altura sale el volumen.'],
    circle: ['Círculo', 'Escriba un valor.'],
    column: ['Cilindro', 'Escriba diámetro o radio, y altura.'],
    cone: ['Cono', 'Escriba diámetro o radio, y altura.'],
    rafter: [
      'Cabio',
      'Escriba dos de estos valores: pendiente, elevación, y avance o claro.',
    ],
    stair: ['Escalera', 'Escriba altura total, contrahuella máxima y huella.'],
    slope: [
      'Pendiente',
      'Escriba dos de estos valores: avance, caída, y pendiente, porcentaje o ángulo.',
    ],
    squareUp: ['Escuadra', 'Escriba dos valores.'],
  },
  notes: {
    motorOverloaded: text => {
      const sheave = text('maxSheave');
      const limit = listed(text, 'maxRpm', 'maxCfm', 'maxHz');
      return [
        `Motor sobrecargado: ${text('motorLoad')}`,
        (limit
          ? `Su límite es ${limit}.`
          : 'Baje la velocidad o instale un motor más grande.') +
          (sheave ? ` Polea máxima: ${sheave}.` : ''),
      ];
    },
    overAmps: text => [
      'El motor ya pasa de sus amperios de placa',
      `Consume ${text('amps1')} de ${text('ratedAmps')}. Mida otra vez a la velocidad nueva.`,
    ],
    ampsOnVfd: () => [
      'Con variador no se predicen los amperios',
      'Mídalos otra vez a la velocidad nueva.',
    ],
    coldStart: () => [
      'Se sobrecarga al arrancar en frío',
      'Solo el aire caliente deja la carga bajo el 100%. Con aire a 70 °F (21 °C) lo pasaría.',
    ],
    overSpeed: text => [
      'Pasa de la velocidad máxima del ventilador',
      `${text('rpm2')} es más que ${text('ratedRpm')}. El rodete puede romperse.`,
    ],
    noFrequency: text => [
      'Falta la frecuencia del variador',
      `Esta carga vale desde ${text('ratedHz')}. Por debajo, el motor da menos.`,
    ],
    reverseFlow: () => [
      'Flujo inverso',
      'Una lectura negativa cuenta como cero. Revise la sonda o busque un tramo más recto.',
    ],
    unevenTraverse: text => [
      'Flujo no uniforme',
      `El ${text('goodReadings')} de las lecturas son válidas, y debe serlo más del 75%. Revise la más alta o busque un tramo más recto.`,
    ],
    offDesign: text => [
      `Caudal al ${text('percentOfDesign')} del diseño`,
      `Queda fuera de ±${text('tolerance')} de ${text('designCfm')}.`,
    ],
    elbowsOverlap: () => [
      'Los codos se enciman',
      'No caben en el recorrido. Use un ángulo o un radio menor.',
    ],
    noTangent: () => ['Sin tangente', 'Un ángulo recto no la tiene.'],
  },
  choices: {
    drive: 'Transmisión',
    shape: 'Forma del ducto',
    reading: 'Tipo de lectura',
    roof: 'Limatesa',
  },
  options: {
    sheave: 'Banda y polea',
    vfd: 'Variador',
    rectangle: 'Rectangular',
    round: 'Redondo',
    oval: 'Oval plano',
    vp: 'Presiones',
    velocity: 'Velocidades',
    regular: 'Regular',
    irregular: 'Irregular',
  },
  folds: {
    motor: 'Límite del motor',
    drive: 'Polea y variador',
    air: 'Aire',
    tolerance: 'Tolerancia',
  },
  panel: {
    now: 'Antes',
    next: 'Después',
    blank: 'vacío',
    solved: 'calculado',
    estimated: 'Estimada por amperios',
    standardAir: 'Estándar',
    reading: number => `Lectura ${number}`,
    newReading: 'Añadir',
    carry: 'Usar en leyes del ventilador',
    sameFan:
      'Las leyes valen para el mismo ventilador en un sistema sin cambios. El rodete tiene su propio límite: revise la velocidad máxima del ventilador.',
    clearForm: 'Borrar datos',
    send: 'Enviar a la calculadora',
    typeOver: 'Escribir otro valor',

    airUnits: si =>
      si ? 'Unidades SI. Cambiar a IP' : 'Unidades IP. Cambiar a SI',
    motorLimit: 'Límite del motor',
    chart: (now, next, limit) =>
      `Gráfica de potencia. Antes: ${now}. Después: ${next}.` +
      (limit && ` Límite del motor: ${limit}.`),
  },
};
