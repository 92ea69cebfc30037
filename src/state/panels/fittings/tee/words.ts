import { defineWords } from '../../../forms/define/words';
import { DIVISION_LABELS } from '../divisions';

export const words = defineWords(
  {
    name: 'Tee',
    needs: 'Type the diameters of the branch and the main.',
    footnote:
      "Mark each row from both ends of the strip, and either side of the hole's center line. Heights start at the crotch's line: add the collar that you want below it. The seam is at the crotch. No seam or metal allowance.",
    help: {
      title: 'Tee or lateral',
      text: 'Lays out a round branch on a round main, square or at an angle, and the hole for it. Everything is measured from the crotch, which is the short side of the branch. The hole is as it lies on the flat main: on a rolled one, bend the tape around it.',
      formula: [
        'height = (R − √(R² − (r sin φ)²) + r (1 − cos φ) cos θ) ÷ sin θ',
        'along = height × cos θ + r (1 − cos φ) sin θ',
        'across = R × ArcK × sin⁻¹(r sin φ ÷ R)',
      ],
    },
    fields: {
      diameter: ['Branch', 'its diameter'],
      main: ['Main', 'its diameter'],
      angle: ['Angle', 'at the crotch, up to 90°'],
      stretchOut: ['Stretch-out'],
      holeLength: ['Hole length'],
      turns: ['Angle from the crotch'],
      asides: ['Out to the side'],
      backs: ['Back from the crotch'],
      around: ['From seam'],
      ordinates: ['Height'],
      holeAlong: ['Along'],
      holeAcross: ['To each side'],
      sine: ['Sine'],
      cosine: ['Cosine'],
    },
    labels: { ...DIVISION_LABELS.en, branch: 'Branch', hole: 'Hole' },
    problems: { branchTooLarge: "Can't be larger than its main" },
  },
  {
    name: 'Te',
    needs: 'Escriba los diámetros del ramal y del troncal.',
    footnote:
      'Marque cada fila desde los dos extremos de la tira, y a cada lado del eje del hueco. Las alturas parten de la línea de la horquilla: añada debajo el cuello que quiera. La unión va en la horquilla. Sin margen de engargolado ni de lámina.',
    help: {
      title: 'Te o ramal inclinado',
      text: 'Traza un ramal redondo sobre un troncal redondo, a escuadra o inclinado, y su hueco. Todo se mide desde la horquilla, que es el lado corto del ramal. El hueco va como en la hoja plana: en un troncal ya rolado, curve la cinta sobre él.',
      formula: [
        'altura = (R − √(R² − (r sin φ)²) + r (1 − cos φ) cos θ) ÷ sin θ',
        'a lo largo = altura × cos θ + r (1 − cos φ) sin θ',
        'a cada lado = R × ArcK × sin⁻¹(r sin φ ÷ R)',
      ],
    },
    fields: {
      diameter: ['Ramal', 'su diámetro'],
      main: ['Troncal', 'su diámetro'],
      angle: ['Ángulo', 'en la horquilla, hasta 90°'],
      stretchOut: ['Desarrollo'],
      holeLength: ['Largo del hueco'],
      turns: ['Ángulo desde la horquilla'],
      asides: ['Hacia el lado'],
      backs: ['Atrás de la horquilla'],
      around: ['Desde unión'],
      ordinates: ['Altura'],
      holeAlong: ['A lo largo'],
      holeAcross: ['A cada lado'],
      sine: ['Seno'],
      cosine: ['Coseno'],
    },
    labels: { ...DIVISION_LABELS.es, branch: 'Ramal', hole: 'Hueco' },
    problems: { branchTooLarge: 'No puede ser mayor que su troncal' },
  },
);
