import { defineWords } from '../../../forms/define/words';

export const words = defineWords(
  {
    name: 'Stair',
    needs: 'Type total rise, tallest riser and tread.',
    help: {
      title: 'Stair',
      text: "Gives the fewest equal risers that are no taller than you allow. With the top tread one step below the floor there is one tread fewer, and flush with it, as many. The riser reads to 1/32, because its error adds up over the flight. The marks are each tread's height above the floor, and the top.",
      formula: [
        'risers = rise ÷ tallest riser, rounded up',
        'riser = rise ÷ risers',
        'treads = risers − 1, or risers if flush',
        'run = treads × tread',
        'stringer = treads × √(riser² + tread²)',
      ],
    },
    fields: {
      rise: ['Total rise', 'floor to floor'],
      maxRiser: ['Tallest riser', 'allowed'],
      tread: ['Tread', 'nose to nose'],
      risers: ['Risers'],
      riser: ['Riser height', 'each'],
      treads: ['Treads'],
      run: ['Total run'],
      stringer: ['Stringer', 'on the slope, over the total run'],
      angle: ['Angle', 'from level'],
      marks: ['Marks', 'above the floor'],
    },
    labels: {
      top: 'Top tread',
      below: 'A step below',
      flush: 'Flush with floor',
    },
    problems: {
      tooManyRisers: 'Would make more than 200 risers',
    },
  },
  {
    name: 'Escalera',
    needs: 'Escriba altura total, contrahuella máxima y huella.',
    help: {
      title: 'Escalera',
      text: 'Da el menor número de contrahuellas iguales que no pasan del máximo. Con la última huella un escalón bajo el piso hay una huella menos; al ras del piso, las mismas. La contrahuella se da a 1/32, porque su error se acumula. Las marcas son la altura de cada huella sobre el piso, y la de arriba.',
      formula: [
        'n = altura ÷ máxima, redondeado hacia arriba',
        'contrahuella = altura ÷ n',
        'huellas = n − 1, o n si va al ras',
        'avance = huellas × huella',
        'zanca = huellas × √(contrahuella² + huella²)',
      ],
    },
    fields: {
      rise: ['Altura total', 'de piso a piso'],
      maxRiser: ['Contrahuella máxima', 'permitida'],
      tread: ['Huella', 'de nariz a nariz'],
      risers: ['Contrahuellas'],
      riser: ['Contrahuella', 'altura de cada una'],
      treads: ['Huellas'],
      run: ['Avance total'],
      stringer: ['Zanca', 'en la pendiente, sobre el avance total'],
      angle: ['Ángulo', 'desde la horizontal'],
      marks: ['Marcas', 'sobre el piso'],
    },
    labels: {
      top: 'Última huella',
      below: 'Un escalón abajo',
      flush: 'Al ras del piso',
    },
    problems: {
      tooManyRisers: 'Daría más de 200 contrahuellas',
    },
  },
);
