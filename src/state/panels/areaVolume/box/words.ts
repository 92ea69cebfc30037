import { defineWords } from '../../../forms/define/words';

export const words = defineWords(
  {
    name: 'Box',
    needs: 'Type the sides, or work back from an area or volume.',
    help: {
      title: 'Box',
      text: 'The area of a rectangle, and with a height, the volume of a room or plenum. An area or a volume gives the missing side.',
      formula: ['area = length × width', 'volume = area × height'],
    },
    fields: {
      length: ['Length'],
      width: ['Width'],
      height: ['Height'],
      area: ['Area', 'length × width'],
      volume: ['Volume'],
    },
  },
  {
    name: 'Caja',
    needs: 'Escriba los lados, o parta de un área o un volumen.',
    help: {
      title: 'Caja',
      text: 'El área de un rectángulo y, con la altura, el volumen de un cuarto o de un pleno. Con un área o un volumen sale el lado que falta.',
      formula: ['área = largo × ancho', 'volumen = área × altura'],
    },
    fields: {
      length: ['Largo'],
      width: ['Ancho'],
      height: ['Altura'],
      area: ['Área', 'largo × ancho'],
      volume: ['Volumen'],
    },
  },
);
