import { defineWords } from '../../../forms/define/words';
import { DIVISION_LABELS } from '../divisions';

export const words = defineWords(
  {
    name: 'Gores',
    needs: 'Type the diameter and the centerline radius.',
    footnote:
      "Mark each row from both ends of the strip. A whole gore is an end piece's height either side of its middle line. The seam is at the throat. No seam or metal allowance.",
    help: {
      title: 'Gored elbow',
      text: 'Lays out a round elbow of two end pieces and the whole gores between them. Each end piece is half a gore. Every station is measured from the seam, and not stepped off, so that no error adds up.',
      formula: [
        'miter = angle ÷ (2 × pieces − 2)',
        'end piece = (R − r × cos φ) × tan miter',
        'stretch-out = π × diameter',
      ],
    },
    fields: {
      diameter: ['Diameter'],
      radius: ['Centerline radius'],
      angle: ['Angle'],
      pieces: ['Pieces', 'with both ends, 2 to 12'],
      stretchOut: ['Stretch-out'],
      miter: ['Miter'],
      throat: ['Gore at the throat'],
      heel: ['Gore at the heel'],
      turns: ['Angle from the throat'],
      around: ['From seam'],
      ordinates: ['End piece'],
      goreWidths: ['Whole gore'],
      slope: ['Slope of the miter'],
      gores: ['Whole gores'],
    },
    labels: {
      ...DIVISION_LABELS.en,
      stations: 'Stations',
      endPieces: 'End piece × 2',
      wholeGores: 'Whole gore ×',
    },
    problems: {
      noThroat: 'Must be more than half the diameter, or there is no throat',
      pieceCount: 'An elbow takes a whole number of pieces, from 2 to 12',
      tooFewPieces: 'Two pieces cannot turn this far',
    },
  },
  {
    name: 'Gajos',
    needs: 'Escriba el diámetro y el radio al eje.',
    footnote:
      'Marque cada fila desde los dos extremos de la tira. Un gajo entero tiene la altura de la punta a cada lado de su línea media. La unión va en la garganta. Sin margen de engargolado ni de lámina.',
    help: {
      title: 'Codo de gajos',
      text: 'Traza un codo redondo de dos puntas y los gajos enteros que van entre ellas. Cada punta es medio gajo. Cada punto se mide desde la unión, y no a pasos, para no acumular error.',
      formula: [
        'inglete = ángulo ÷ (2 × piezas − 2)',
        'punta = (R − r × cos φ) × tan inglete',
        'desarrollo = π × diámetro',
      ],
    },
    fields: {
      diameter: ['Diámetro'],
      radius: ['Radio al eje'],
      angle: ['Ángulo'],
      pieces: ['Piezas', 'con las puntas, de 2 a 12'],
      stretchOut: ['Desarrollo'],
      miter: ['Inglete'],
      throat: ['Gajo en la garganta'],
      heel: ['Gajo en el talón'],
      turns: ['Ángulo desde la garganta'],
      around: ['Desde unión'],
      ordinates: ['Punta'],
      goreWidths: ['Gajo entero'],
      slope: ['Pendiente del inglete'],
      gores: ['Gajos enteros'],
    },
    labels: {
      ...DIVISION_LABELS.es,
      stations: 'Puntos',
      endPieces: 'Punta × 2',
      wholeGores: 'Gajo entero ×',
    },
    problems: {
      noThroat: 'Debe pasar de medio diámetro, o no queda garganta',
      pieceCount: 'Un codo lleva un número entero de piezas, de 2 a 12',
      tooFewPieces: 'Dos piezas no alcanzan a girar tanto',
    },
  },
);
