import { defineWords } from '../../../forms/define/words';

export const words = defineWords(
  {
    name: 'Rafter',
    needs:
      'Type two of pitch or plumb cut, rise, run or span, and common rafter.',
    help: {
      title: 'Rafters',
      text: "Lengths are to center lines, with nothing allowed for the ridge or an overhang. The hip figures serve for a valley too. The cheek cut is the saw's bevel. An irregular hip joins two roofs of different pitch. Type a pitch as 7, or as 7 / 12.",
      formula: [
        'common = √(run² + rise²)',
        'plumb = tan⁻¹(rise ÷ run)',
        'level = 90° − plumb',
        'run₂ = rise × 12 ÷ pitch₂',
        'hip = √(run² + run₂² + rise²)',
        'cheek = tan⁻¹(run₂ ÷ run)',
      ],
    },
    fields: {
      pitch: ['Pitch', 'inches per foot'],
      pitch2: ['Second pitch', 'inches per foot'],
      rise: ['Rise', 'plumb'],
      run: ['Run', 'level'],
      span: ['Span', 'plate to plate, twice the run'],
      common: ['Common rafter', 'to center lines'],
      plumb: ['Plumb cut', 'common rafter'],
      level: ['Level cut', 'common rafter'],
      hip: ['Hip/valley', 'to center lines'],
      hipPlumb: ['Plumb cut', 'hip/valley'],
      hipLevel: ['Level cut', 'hip/valley'],
      run2: ['Second run', 'second roof'],
      common2: ['Second common', 'second roof'],
      cheek: ['Cheek cut', "saw bevel, second roof's side"],
      bothCheeks: ['Cheek cut', 'saw bevel, both sides'],
      cheek2: ['Cheek cut', "saw bevel, first roof's side"],
    },
    labels: {
      roof: 'Hip',
      regular: 'Regular',
      irregular: 'Irregular',
    },
    problems: {
      commonTooShort: 'Must be longer than the run and the rise',
    },
  },
  {
    name: 'Cabio',
    needs:
      'Escriba dos de pendiente o corte a plomo, elevación, avance o claro, y cabio común.',
    help: {
      title: 'Cabios',
      text: 'Los largos son a ejes, sin descontar la cumbrera ni sumar el alero. Los datos de la limatesa sirven también para la limahoya. El corte lateral es el bisel de la sierra. Una limatesa irregular une dos techos de distinta pendiente. Escriba la pendiente como 7, o como 7 / 12.',
      formula: [
        'común = √(avance² + elevación²)',
        'a plomo = tan⁻¹(elevación ÷ avance)',
        'a nivel = 90° − a plomo',
        'avance₂ = elevación × 12 ÷ pendiente₂',
        'limatesa = √(avance² + avance₂² + elevación²)',
        'lateral = tan⁻¹(avance₂ ÷ avance)',
      ],
    },
    fields: {
      pitch: ['Pendiente', 'pulgadas por pie'],
      pitch2: ['Segunda pendiente', 'pulgadas por pie'],
      rise: ['Elevación', 'vertical'],
      run: ['Avance', 'horizontal'],
      span: ['Claro', 'entre soleras, el doble del avance'],
      common: ['Cabio común', 'a ejes'],
      plumb: ['Corte a plomo', 'cabio común'],
      level: ['Corte a nivel', 'cabio común'],
      hip: ['Limatesa/limahoya', 'a ejes'],
      hipPlumb: ['Corte a plomo', 'limatesa/limahoya'],
      hipLevel: ['Corte a nivel', 'limatesa/limahoya'],
      run2: ['Segundo avance', 'segundo techo'],
      common2: ['Segundo cabio', 'segundo techo'],
      cheek: ['Corte lateral', 'bisel, lado del segundo techo'],
      bothCheeks: ['Corte lateral', 'bisel, ambos lados'],
      cheek2: ['Corte lateral', 'bisel, lado del primer techo'],
    },
    labels: {
      roof: 'Limatesa',
      regular: 'Regular',
      irregular: 'Irregular',
    },
    problems: {
      commonTooShort: 'Debe ser mayor que el avance y que la elevación',
    },
  },
);
