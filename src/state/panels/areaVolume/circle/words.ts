import { defineWords } from '../../../forms/define/words';

export const words = defineWords(
  {
    name: 'Circle',
    needs: 'Type any one.',
    help: {
      title: 'Circle',
      text: 'Any one of diameter, radius, circumference and area gives the rest.',
      formula: ['circumference = 2π × r', 'area = π × r²'],
    },
    fields: {
      diameter: ['Diameter'],
      radius: ['Radius'],
      circumference: ['Circumference'],
      area: ['Area'],
    },
  },
  {
    name: 'Círculo',
    needs: 'Escriba un valor.',
    help: {
      title: 'Círculo',
      text: 'Con el diámetro, el radio, la circunferencia o el área salen los demás.',
      formula: ['circunferencia = 2π × r', 'área = π × r²'],
    },
    fields: {
      diameter: ['Diámetro'],
      radius: ['Radio'],
      circumference: ['Circunferencia'],
      area: ['Área'],
    },
  },
);
