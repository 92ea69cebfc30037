import { defineWords } from '../../../forms/define/words';

export const words = defineWords(
  {
    name: 'Polar',
    needs: 'Type any two.',
    help: {
      title: 'Polar and rectangular',
      text: 'Finds a point by x and y, or by radius and angle. From a radius and one coordinate, the other is given on the positive side.',
      formula: ['x = r × cos θ', 'y = r × sin θ', 'r = √(x² + y²)'],
    },
    fields: {
      x: ['x', 'across'],
      y: ['y', 'up'],
      radius: ['Radius'],
      angle: ['Angle', 'counterclockwise from x'],
    },
    problems: {
      radiusTooShort: "Can't be shorter than x or y",
    },
  },
  {
    name: 'Polar',
    needs: 'Escriba dos valores.',
    help: {
      title: 'Polar y rectangular',
      text: 'Ubica un punto por x e y, o por radio y ángulo. Con el radio y una coordenada, la otra se da del lado positivo.',
      formula: ['x = r × cos θ', 'y = r × sin θ', 'r = √(x² + y²)'],
    },
    fields: {
      x: ['x', 'horizontal'],
      y: ['y', 'vertical'],
      radius: ['Radio'],
      angle: ['Ángulo', 'antihorario desde x'],
    },
    problems: {
      radiusTooShort: 'No puede ser menor que x ni que y',
    },
  },
);
