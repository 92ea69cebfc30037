import { defineWords } from '../../../forms/define/words';

export const words = defineWords(
  {
    name: 'Spacing',
    needs: 'Type the length, and the spaces or the greatest spacing.',
    help: {
      title: 'Even spacing',
      text: 'Lays out hangers, holes or rivets. Hook the tape on one end and read every mark from there: each is rounded once from its exact place, so no error adds up. A greatest spacing gives the fewest spaces that keep within it.',
      formula: [
        'spacing = (length − 2 × margin) ÷ spaces',
        'mark n = margin + n × spacing',
      ],
    },
    fields: {
      length: ['Length'],
      margin: ['Margin', 'at each end'],
      spaces: ['Spaces', 'one fewer than the marks'],
      maxSpacing: ['Greatest spacing', 'allowed'],
      spacing: ['Spacing', 'mark to mark'],
      marks: ['Marks', 'from one end'],
    },
    problems: {
      marginsTooLong: 'The two margins must leave some of the length',
      tooManyMarks: 'Would make more than 200 marks',
    },
  },
  {
    name: 'Reparto',
    needs: 'Escriba el largo, y los espacios o la separación máxima.',
    help: {
      title: 'Reparto parejo',
      text: 'Reparte soportes, barrenos o remaches. Enganche la cinta en un extremo y lea desde ahí cada marca: cada una se redondea una sola vez, así que el error no se acumula. Con una separación máxima sale el menor número de espacios que la respeta.',
      formula: [
        'separación = (largo − 2 × margen) ÷ espacios',
        'marca n = margen + n × separación',
      ],
    },
    fields: {
      length: ['Largo'],
      margin: ['Margen', 'en cada extremo'],
      spaces: ['Espacios', 'uno menos que las marcas'],
      maxSpacing: ['Separación máxima', 'permitida'],
      spacing: ['Separación', 'entre marcas'],
      marks: ['Marcas', 'desde un extremo'],
    },
    problems: {
      marginsTooLong: 'Los dos márgenes deben dejar algo del largo',
      tooManyMarks: 'Daría más de 200 marcas',
    },
  },
);
