import { defineWords } from '../../../forms/define/words';

export const words = defineWords(
  {
    name: 'Slope',
    needs: 'Type two of run, drop, and slope, grade or angle.',
    help: {
      title: 'Slope and drain',
      text: 'How far a drain falls over its run. Slope is in inches per foot: 1 / 4. With a metric unit it is per meter, and a fraction that no tape has, such as 1 / 80, is a ratio. Grade and angle say the same another way.',
      formula: ['drop = run × slope', 'percent = 100 × drop ÷ run'],
    },
    fields: {
      run: ['Run', 'level'],
      drop: ['Drop'],
      percent: ['Grade', 'percent'],
      angle: ['Angle', 'from level'],
      slope: ['Slope', 'inches per foot, or mm per m'],
    },
  },
  {
    name: 'Pendiente',
    needs:
      'Escriba dos de estos valores: avance, caída, y pendiente, porcentaje o ángulo.',
    help: {
      title: 'Pendiente y drenaje',
      text: 'Cuánto baja un drenaje a lo largo de su avance. La pendiente va en pulgadas por pie: 1 / 4. Con unidad métrica es por metro, y una fracción que no está en la cinta, como 1 / 80, es una razón. El porcentaje y el ángulo dicen lo mismo de otra forma.',
      formula: [
        'caída = avance × pendiente',
        'porcentaje = 100 × caída ÷ avance',
      ],
    },
    fields: {
      run: ['Avance', 'horizontal'],
      drop: ['Caída'],
      percent: ['Porcentaje', 'de pendiente'],
      angle: ['Ángulo', 'desde la horizontal'],
      slope: ['Pendiente', 'pulgadas por pie, o mm por m'],
    },
  },
);
