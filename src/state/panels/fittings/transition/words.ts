import { defineWords } from '../../../forms/define/words';
import { PLACEMENT_WORDS } from '../placement';

export const words = defineWords(
  {
    name: 'Transition',
    needs:
      'Type both ends and the length. Left and top are as seen from end 1.',
    footnote:
      'Each blank is drawn inside up, with end 1 at the bottom. Its inset is how far end 2 starts to the right of end 1, and its slant is square to both. The heavy edges join. No seam or metal allowance.',
    help: {
      title: 'Rectangular transition',
      text: 'Gives the four blanks between two rectangular ends. Look into end 1, toward end 2, to tell left from right. End 2 is centered unless you pick a flat side, or type how far it sits in from the left and down from the top.',
      formula: ['slant = √(length² + gap at that side²)'],
    },
    fields: {
      width1: ['End 1 width', 'the end you look into'],
      height1: ['End 1 height'],
      width2: ['End 2 width', 'the far end'],
      height2: ['End 2 height'],
      length: ['Length', 'square between the ends'],
      ...PLACEMENT_WORDS.en.fields,
      topLength: ['Top slant'],
      bottomLength: ['Bottom slant'],
      leftLength: ['Left slant'],
      rightLength: ['Right slant'],
    },
    labels: {
      ...PLACEMENT_WORDS.en.labels,
      blanks: 'Blanks',
      top: 'Top',
      right: 'Right',
      bottom: 'Bottom',
      left: 'Left',
      end1: 'End 1',
      end2: 'End 2',
      slant: 'Slant',
      inset: 'Inset',
    },
  },
  {
    name: 'Transición',
    needs:
      'Escriba las dos bocas y el largo. Los lados se ven desde la boca 1.',
    footnote:
      'Cada cara va con el interior arriba y la boca 1 abajo. El retiro es cuánto empieza la boca 2 a la derecha de la 1, y la altura va a escuadra con ambas. Los bordes gruesos se unen. Sin margen de engargolado ni de lámina.',
    help: {
      title: 'Transición rectangular',
      text: 'Da las cuatro caras entre dos bocas rectangulares. Mire por la boca 1 hacia la 2 para saber cuál es la izquierda. La boca 2 va centrada, salvo que elija un lado plano o escriba cuánto entra desde la izquierda y desde arriba.',
      formula: ['altura = √(largo² + hueco de ese lado²)'],
    },
    fields: {
      width1: ['Boca 1, ancho', 'la boca por la que mira'],
      height1: ['Boca 1, alto'],
      width2: ['Boca 2, ancho', 'la boca del fondo'],
      height2: ['Boca 2, alto'],
      length: ['Largo', 'a escuadra entre bocas'],
      ...PLACEMENT_WORDS.es.fields,
      topLength: ['Altura, arriba'],
      bottomLength: ['Altura, abajo'],
      leftLength: ['Altura, izquierda'],
      rightLength: ['Altura, derecha'],
    },
    labels: {
      ...PLACEMENT_WORDS.es.labels,
      blanks: 'Caras',
      top: 'Arriba',
      right: 'Der.',
      bottom: 'Abajo',
      left: 'Izq.',
      end1: 'Boca 1',
      end2: 'Boca 2',
      slant: 'Altura',
      inset: 'Retiro',
    },
  },
);
