import { defineWords } from '../../../forms/define/words';

export const words = defineWords(
  {
    name: 'Ogee',
    needs: 'Type the offset, with the length or the radius.',
    help: {
      title: 'Ogee offset',
      text: 'An S of two equal bends with no straight between. Swing the heel and throat radii to lay out the cheek. The wrapper is the stretch-out of the whole S, the same for both sides, with no seam allowance.',
      formula: [
        'θ = tan⁻¹(offset ÷ length)',
        'R = (length² + offset²) ÷ (4 × offset)',
        'wrapper = R × 4θ × ArcK',
        'heel, throat = R ± width ÷ 2',
      ],
    },
    fields: {
      length: ['Length', 'end to end'],
      offset: ['Offset', 'center to center'],
      width: ['Duct width', 'across the cheek'],
      radius: ['Centerline radius'],
      wrapper: ['Wrapper', 'stretch-out of the whole S'],
      heelRadius: ['Heel radius'],
      throatRadius: ['Throat radius'],
      slantAngle: ['Slant angle', 'of the line between the ends'],
      bendAngle: ['Bend angle', 'each of the two bends'],
    },
    problems: {
      offsetOverLength: "Can't be more than the length",
      radiusUnderOffset: "Can't be under half the offset",
      radiusUnderLength: "Can't be under half the length",
      noThroat: 'Too wide for this S, which would have no throat',
    },
  },
  {
    name: 'Curva en S',
    needs: 'Escriba el desvío, con el largo o el radio.',
    help: {
      title: 'Desvío en S',
      text: 'Una S de dos curvas iguales, sin tramo recto. Trace el costado con los radios de talón y garganta. La envolvente es el desarrollo de toda la S, igual en ambos lados, sin margen de engargolado.',
      formula: [
        'θ = tan⁻¹(desvío ÷ largo)',
        'R = (largo² + desvío²) ÷ (4 × desvío)',
        'envolvente = R × 4θ × ArcK',
        'talón, garganta = R ± ancho ÷ 2',
      ],
    },
    fields: {
      length: ['Largo', 'de extremo a extremo'],
      offset: ['Desvío', 'de centro a centro'],
      width: ['Ancho del ducto', 'en el plano del doblez'],
      radius: ['Radio al eje'],
      wrapper: ['Envolvente', 'desarrollo de toda la S'],
      heelRadius: ['Radio del talón'],
      throatRadius: ['Radio de garganta'],
      slantAngle: ['Ángulo de inclinación', 'de la línea entre extremos'],
      bendAngle: ['Ángulo de curva', 'cada una de las dos'],
    },
    problems: {
      offsetOverLength: 'No puede ser mayor que el largo',
      radiusUnderOffset: 'No puede ser menor que medio desvío',
      radiusUnderLength: 'No puede ser menor que medio largo',
      noThroat: 'Es muy ancho para esta S, que quedaría sin garganta',
    },
  },
);
