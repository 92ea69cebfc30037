import { defineWords } from '../../../forms/define/words';

export const words = defineWords(
  {
    name: 'Column',
    needs: 'Type two of diameter or radius, height and volume.',
    help: {
      title: 'Column',
      text: 'The surface and volume of a cylinder. The surface counts both ends.',
      formula: ['area = 2π × r × h + 2π × r²', 'volume = π × r² × h'],
    },
    fields: {
      diameter: ['Diameter'],
      radius: ['Radius'],
      height: ['Height'],
      volume: ['Volume'],
      area: ['Surface area', 'side and both ends'],
    },
  },
  {
    name: 'Cilindro',
    needs: 'Escriba dos de diámetro o radio, altura y volumen.',
    help: {
      title: 'Cilindro',
      text: 'La superficie y el volumen de un cilindro. La superficie incluye ambas tapas.',
      formula: ['área = 2π × r × h + 2π × r²', 'volumen = π × r² × h'],
    },
    fields: {
      diameter: ['Diámetro'],
      radius: ['Radio'],
      height: ['Altura'],
      volume: ['Volumen'],
      area: ['Superficie', 'costado y ambas tapas'],
    },
  },
);
