import { defineWords } from '../../../forms/define/words';
import { DUCT_AND_AIR } from '../words';

export const words = defineWords(
  {
    name: 'Velocity',
    needs:
      'Type a velocity pressure or a velocity, or an airflow and a duct size.',
    help: {
      title: 'Velocity and velocity pressure',
      text: 'Velocity pressure, velocity, airflow and duct size each follow from the others. Use inside sizes. Thin air reads low, so set altitude and temperature under Air: at 5,280 ft the plain 4005 is 9% short. A barometer, duct static, humidity and the probe’s factor go there too. Its values are its own, and no part of the fan job.',
      formula: [
        'V = 4005 × √(VP × 0.075 ÷ ρ)',
        'CFM = V × area in sq ft',
        'ρ = air density in lb/cu ft',
      ],
    },
    fields: {
      ...DUCT_AND_AIR.en.fields,
      vp: ['Velocity pressure'],
      velocity: ['Velocity'],
    },
    labels: {
      ...DUCT_AND_AIR.en.labels,
    },
    problems: {
      ...DUCT_AND_AIR.en.problems,
    },
  },
  {
    name: 'Velocidad',
    needs:
      'Escriba la presión de velocidad o la velocidad, o el caudal y el ducto.',
    help: {
      title: 'Velocidad y presión de velocidad',
      text: 'La presión de velocidad, la velocidad, el caudal y el tamaño del ducto se deducen unos de otros. Use medidas interiores. El aire ligero marca de menos, así que indique altitud y temperatura en Aire: a 5280 ft el 4005 solo se queda corto un 9%. Ahí van también barómetro, estática, humedad y factor de la sonda. Sus valores son propios y no forman parte del trabajo del ventilador.',
      formula: [
        'V = 4005 × √(VP × 0.075 ÷ ρ)',
        'CFM = V × área en ft²',
        'ρ = densidad del aire en lb/ft³',
      ],
    },
    fields: {
      ...DUCT_AND_AIR.es.fields,
      vp: ['Presión de velocidad'],
      velocity: ['Velocidad'],
    },
    labels: {
      ...DUCT_AND_AIR.es.labels,
    },
    problems: {
      ...DUCT_AND_AIR.es.problems,
    },
  },
);
