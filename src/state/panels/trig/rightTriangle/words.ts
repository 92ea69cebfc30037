import { defineWords } from '../../../forms/define/words';

export const words = defineWords(
  {
    name: 'Right triangle',
    needs: 'Type any two.',
    help: {
      title: 'Right triangle',
      text: 'Any two of run, rise, diagonal and angle give the other two. The angle is between the run and the diagonal.',
      formula: ['diagonal = √(run² + rise²)', 'θ = tan⁻¹(rise ÷ run)'],
    },
    fields: {
      run: ['Run', 'level'],
      rise: ['Rise', 'plumb'],
      diagonal: ['Diagonal'],
      angle: ['Angle', 'between run and diagonal'],
    },
    problems: {
      diagonalTooShort: 'Must be the longest side',
    },
  },
  {
    name: 'Triáng. rectángulo',
    needs: 'Escriba dos valores.',
    help: {
      title: 'Triángulo rectángulo',
      text: 'Con dos datos entre avance, elevación, diagonal y ángulo salen los otros dos. El ángulo está entre el avance y la diagonal.',
      formula: [
        'diagonal = √(avance² + elevación²)',
        'θ = tan⁻¹(elevación ÷ avance)',
      ],
    },
    fields: {
      run: ['Avance', 'horizontal'],
      rise: ['Elevación', 'vertical'],
      diagonal: ['Diagonal'],
      angle: ['Ángulo', 'entre avance y diagonal'],
    },
    problems: {
      diagonalTooShort: 'Debe ser el lado más largo',
    },
  },
);
