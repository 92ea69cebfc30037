import { defineWords } from '../../../forms/define/words';

export const words = defineWords(
  {
    name: 'Any triangle',
    needs: 'Type any three, with a side among them.',
    help: {
      title: 'Any triangle',
      text: 'Solves any triangle from three of its sides and angles, with a side among them. Angle A faces side a. Two sides and an angle that is not between them may fit two triangles: choose the larger or the smaller.',
      formula: [
        'c² = a² + b² − 2ab × cos C',
        'a ÷ sin A = b ÷ sin B',
        'area = ab × sin C ÷ 2',
      ],
    },
    fields: {
      a: ['Side a'],
      b: ['Side b'],
      c: ['Side c'],
      angleA: ['Angle A', 'faces side a'],
      angleB: ['Angle B', 'faces side b'],
      angleC: ['Angle C', 'faces side c'],
      area: ['Area'],
      otherSide: ['Third side of the other triangle'],
    },
    labels: {
      which: 'Of two triangles',
      larger: 'Larger',
      smaller: 'Smaller',
    },
    problems: {
      sidesTooShort: 'Each side must be shorter than the other two together',
      anglesTooWide: 'The angles must leave room for a third within 180°',
      doesNotReach: 'Too short to reach the third side',
    },
    notes: {
      twoTriangles: [
        'Two triangles fit',
        'In the other, the third side is {otherSide}.',
        'Choose it under the inputs.',
      ],
    },
  },
  {
    name: 'Oblicuo',
    needs: 'Escriba tres valores, con al menos un lado.',
    help: {
      title: 'Triángulo oblicuo',
      text: 'Resuelve cualquier triángulo con tres de sus lados y ángulos, con al menos un lado. El ángulo A es el opuesto al lado a. Con dos lados y un ángulo que no está entre ellos puede haber dos triángulos: elija el mayor o el menor.',
      formula: [
        'c² = a² + b² − 2ab × cos C',
        'a ÷ sin A = b ÷ sin B',
        'área = ab × sin C ÷ 2',
      ],
    },
    fields: {
      a: ['Lado a'],
      b: ['Lado b'],
      c: ['Lado c'],
      angleA: ['Ángulo A', 'opuesto al lado a'],
      angleB: ['Ángulo B', 'opuesto al lado b'],
      angleC: ['Ángulo C', 'opuesto al lado c'],
      area: ['Área'],
      otherSide: ['Tercer lado del otro triángulo'],
    },
    labels: {
      which: 'De dos triángulos',
      larger: 'Mayor',
      smaller: 'Menor',
    },
    problems: {
      sidesTooShort: 'Cada lado debe ser menor que la suma de los otros dos',
      anglesTooWide: 'Los ángulos deben dejar lugar a un tercero en 180°',
      doesNotReach: 'Es muy corto para alcanzar el tercer lado',
    },
    notes: {
      twoTriangles: [
        'Hay dos triángulos posibles',
        'En el otro, el tercer lado mide {otherSide}.',
        'Elíjalo bajo los datos.',
      ],
    },
  },
);
