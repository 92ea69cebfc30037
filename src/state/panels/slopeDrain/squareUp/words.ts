import { defineWords } from '../../../forms/define/words';

export const words = defineWords(
  {
    name: 'Square-up',
    needs: 'Type any two.',
    help: {
      title: 'Square-up',
      text: 'A frame or curb is square when both of its diagonals measure this.',
      formula: ['diagonal = √(length² + width²)'],
    },
    fields: {
      length: ['Length'],
      width: ['Width'],
      diagonal: ['Diagonal'],
    },
    problems: {
      diagonalTooShort: 'Must be longer than either side',
    },
  },
  {
    name: 'Escuadra',
    needs: 'Escriba dos valores.',
    help: {
      title: 'Escuadra',
      text: 'Un marco o una base está a escuadra cuando sus dos diagonales miden esto.',
      formula: ['diagonal = √(largo² + ancho²)'],
    },
    fields: {
      length: ['Largo'],
      width: ['Ancho'],
      diagonal: ['Diagonal'],
    },
    problems: {
      diagonalTooShort: 'Debe ser mayor que cada lado',
    },
  },
);
