import { defineWords } from '../../../forms/define/words';

export const words = defineWords(
  {
    name: 'Unit',
    needs:
      'Type the static at each test hole that you have. Suction needs no sign.',
    help: {
      title: 'Static profile and outside air',
      text: "Each hole before the fan is suction, and counts as negative whichever sign you type. A draw-through unit is rated with its filter and coil inside, and a furnace without them. Under Outside air, three temperatures give the share of outside air, and the job's airflow makes that a quantity. Use in Fan laws makes the fan's static the Now static.",
      formula: [
        'external = fan outlet − unit inlet',
        'in a furnace, external = fan outlet − fan inlet',
        'outside share = (mixed − return) ÷ (outside − return)',
      ],
    },
    fields: {
      inlet: ['Unit inlet', 'before the filter'],
      afterFilter: ['After filter'],
      fanInlet: ['Fan inlet'],
      fanOutlet: ['Fan outlet'],
      afterCoil: ['After coil'],
      ratedStatic: ['Rated external static', 'nameplate, optional'],
      returnTemp: ['Return air'],
      mixedTemp: ['Mixed air'],
      outsideTemp: ['Outside temp'],
      cfm: ['Airflow', "the job's"],
      designOutside: ['Design outside air', 'optional'],
      external: ['External static', undefined, 'rated {ratedStatic}'],
      outsideCfm: ['Outside air', undefined, 'design {designOutside}'],
      outsideShare: ['Outside air share'],
      targetTemp: ['Mixed air for design'],
      fanStatic: ['Fan static'],
      filterDrop: ['Filter drop'],
      coilDrop: ['Coil drop'],
    },
    labels: {
      coil: 'Kind of unit',
      drawThrough: 'Draw-through',
      furnace: 'Furnace',
      outside: 'Outside air',
      filterDrop: 'Filter',
      coilDrop: 'Coil',
      fanStatic: 'Fan',
    },
    problems: {
      risesAcrossFilter:
        'Suction must be greater after the filter than before it',
      risesAcrossCoil: 'The pressure must fall across the coil',
      risesTowardFan:
        "Suction must be greater at the fan than at the unit's inlet",
      fallsAcrossFan: 'The pressure must rise across the fan',
      sameTemperatures: 'Must differ from the return air',
      notAMix: 'Must lie between the return and outside temperatures',
      overAirflow: "Can't be more than the airflow",
    },
    notes: {
      highStatic: [
        'External static is over its rating',
        '{external} is more than {ratedStatic}.',
      ],
      closeTemperatures: [
        'The temperatures are too close',
        'Return and outside are within 10 °F (5.6 °C), so the share is rough.',
      ],
    },
  },
  {
    name: 'Unidad',
    needs:
      'Escriba la estática de cada barreno que tenga. La succión no lleva signo.',
    help: {
      title: 'Perfil de estática y aire exterior',
      text: 'Cada barreno antes del ventilador es de succión, y cuenta como negativo con cualquier signo que escriba. Una unidad de tiro inducido se especifica con filtro y serpentín dentro, y un calefactor sin ellos. En Aire exterior, tres temperaturas dan la parte de aire exterior, y con el caudal del trabajo sale la cantidad. Usar en Leyes toma la estática del ventilador como la actual.',
      formula: [
        'externa = salida del vent. − entrada de la unidad',
        'en un calefactor, externa = salida − entrada del vent.',
        'parte exterior = (mezcla − retorno) ÷ (exterior − retorno)',
      ],
    },
    fields: {
      inlet: ['Entrada', 'antes del filtro'],
      afterFilter: ['Tras el filtro'],
      fanInlet: ['Entrada del vent.'],
      fanOutlet: ['Salida del vent.'],
      afterCoil: ['Tras el serpentín'],
      ratedStatic: ['Estática externa nominal', 'de placa, opcional'],
      returnTemp: ['Aire de retorno'],
      mixedTemp: ['Aire de mezcla'],
      outsideTemp: ['Temp. exterior'],
      cfm: ['Caudal', 'el del trabajo'],
      designOutside: ['Aire exterior de diseño', 'opcional'],
      external: ['Estática externa', undefined, 'nominal {ratedStatic}'],
      outsideCfm: ['Aire exterior', undefined, 'diseño {designOutside}'],
      outsideShare: ['Parte de aire exterior'],
      targetTemp: ['Mezcla para el diseño'],
      fanStatic: ['Estática del vent.'],
      filterDrop: ['Caída del filtro'],
      coilDrop: ['Caída del serpentín'],
    },
    labels: {
      coil: 'Tipo de unidad',
      drawThrough: 'Tiro inducido',
      furnace: 'Calefactor',
      outside: 'Aire exterior',
      filterDrop: 'Filtro',
      coilDrop: 'Serp.',
      fanStatic: 'Vent.',
    },
    problems: {
      risesAcrossFilter:
        'La succión debe ser mayor después del filtro que antes',
      risesAcrossCoil: 'La presión debe caer a través del serpentín',
      risesTowardFan:
        'La succión debe ser mayor en el ventilador que en la entrada',
      fallsAcrossFan: 'La presión debe subir a través del ventilador',
      sameTemperatures: 'Debe ser distinta del aire de retorno',
      notAMix: 'Debe estar entre las temperaturas de retorno y exterior',
      overAirflow: 'No puede ser mayor que el caudal',
    },
    notes: {
      highStatic: [
        'La estática externa pasa de la nominal',
        '{external} es más que {ratedStatic}.',
      ],
      closeTemperatures: [
        'Las temperaturas están muy cerca',
        'Retorno y exterior difieren 10 °F (5.6 °C) o menos, así que la parte es aproximada.',
      ],
    },
  },
);
