import { defineWords } from '../../../forms/define/words';
import { DIVISION_LABELS } from '../divisions';
import { PLACEMENT_WORDS } from '../placement';
import { BLANK_WORDS } from '../unrolled';

export const words = defineWords(
  {
    name: 'Square-round',
    needs:
      'Type both ends and the length. Left and top are as seen from the square end.',
    footnote:
      "Measure x to the right and y up from the blank's lower left corner, and bend up on the dashed lines. Looking into the square end, A is top left, and B, C and D follow clockwise. No seam or metal allowance.",
    help: {
      title: 'Square to round',
      text: 'Unrolls the fitting between a rectangular end 1 and a round end 2, in one piece with its seam on top. Mark each point with a tape and a square, so that no error adds up, and check it against its true length. The pattern is inside up: an off-center one that is bent the other way comes out mirrored.',
      formula: [
        'true length = √(length² + distance in plan²)',
        'step = π × diameter ÷ divisions',
      ],
    },
    fields: {
      width: ['Width', 'of the square end'],
      height: ['Height', 'of the square end'],
      diameter: ['Diameter', 'of the round end'],
      length: ['Length', 'square between the ends'],
      ...PLACEMENT_WORDS.en.fields,
      ...BLANK_WORDS.en,
      step: ['Step on the round'],
      seam: ['Seam'],
      cornerA: ['True length from A'],
      cornerB: ['True length from B'],
      cornerC: ['True length from C'],
      cornerD: ['True length from D'],
      x1: ['x'],
      y1: ['y'],
      x2: ['x'],
      y2: ['y'],
      overhang: ['Center past the side'],
    },
    labels: {
      ...PLACEMENT_WORDS.en.labels,
      ...DIVISION_LABELS.en,
      lines: 'Lines to the round end',
      points1: 'Points of the square end',
      trueLength: 'True length',
      x: 'Point x',
      y: 'Point y',
    },
  },
  {
    name: 'A redondo',
    needs:
      'Escriba las dos bocas y el largo. Los lados se ven desde la boca cuadrada.',
    footnote:
      'Mida x a la derecha y y hacia arriba desde la esquina inferior izquierda de la hoja, y doble hacia arriba en las líneas punteadas. Mirando por la boca cuadrada, A queda arriba a la izquierda, y siguen B, C y D como el reloj. Sin margen de engargolado ni de lámina.',
    help: {
      title: 'Cuadrado a redondo',
      text: 'Desarrolla la pieza entre una boca 1 rectangular y una boca 2 redonda, de una sola hoja y con la unión arriba. Marque cada punto con cinta y escuadra, para no acumular error, y compruébelo con su largo verdadero. El trazo va con el interior arriba: una pieza descentrada que se dobla al revés sale en espejo.',
      formula: [
        'largo verdadero = √(largo² + distancia en planta²)',
        'paso = π × diámetro ÷ divisiones',
      ],
    },
    fields: {
      width: ['Ancho', 'de la boca cuadrada'],
      height: ['Alto', 'de la boca cuadrada'],
      diameter: ['Diámetro', 'de la boca redonda'],
      length: ['Largo', 'a escuadra entre bocas'],
      ...PLACEMENT_WORDS.es.fields,
      ...BLANK_WORDS.es,
      step: ['Paso en el redondo'],
      seam: ['Unión'],
      cornerA: ['Largo verdadero desde A'],
      cornerB: ['Largo verdadero desde B'],
      cornerC: ['Largo verdadero desde C'],
      cornerD: ['Largo verdadero desde D'],
      x1: ['x'],
      y1: ['y'],
      x2: ['x'],
      y2: ['y'],
      overhang: ['Centro fuera del lado'],
    },
    labels: {
      ...PLACEMENT_WORDS.es.labels,
      ...DIVISION_LABELS.es,
      lines: 'Líneas a la boca redonda',
      points1: 'Puntos de la boca cuadrada',
      trueLength: 'Largo real',
      x: 'Punto x',
      y: 'Punto y',
    },
  },
);
