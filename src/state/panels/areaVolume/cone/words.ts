import { defineWords } from '../../../forms/define/words';

export const words = defineWords(
  {
    name: 'Cone',
    needs: 'Type two of diameter or radius, height and slant.',
    help: {
      title: 'Cone',
      text: 'The slant height is the radius that you swing for the flat pattern. The lateral area leaves out the base.',
      formula: [
        'slant = √(r² + h²)',
        'lateral area = π × r × slant',
        'volume = π × r² × h ÷ 3',
      ],
    },
    fields: {
      diameter: ['Diameter'],
      radius: ['Radius'],
      height: ['Height'],
      slant: ['Slant height'],
      lateralArea: ['Lateral area', 'without the base'],
      volume: ['Volume'],
    },
    problems: {
      slantUnderRadius: 'Must be longer than the radius',
      slantUnderHeight: 'Must be longer than the height',
    },
  },
  {
    name: 'Cono',
    needs: 'Escriba dos de diámetro o radio, altura y generatriz.',
    help: {
      title: 'Cono',
      text: 'La generatriz es el radio con que se traza la plantilla. El área lateral no incluye la base.',
      formula: [
        'generatriz = √(r² + h²)',
        'área lateral = π × r × generatriz',
        'volumen = π × r² × h ÷ 3',
      ],
    },
    fields: {
      diameter: ['Diámetro'],
      radius: ['Radio'],
      height: ['Altura'],
      slant: ['Generatriz'],
      lateralArea: ['Área lateral', 'sin la base'],
      volume: ['Volumen'],
    },
    problems: {
      slantUnderRadius: 'Debe ser mayor que el radio',
      slantUnderHeight: 'Debe ser mayor que la altura',
    },
  },
);
