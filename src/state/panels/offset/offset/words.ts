import { defineWords } from '../../../forms/define/words';

export const words = defineWords(
  {
    name: 'Two elbows',
    needs:
      'Type two of offset, angle, travel and run, or offset, overall length and radius.',
    help: {
      title: 'Offset with two elbows',
      text: 'Two equal elbows, with straight duct between, move a run over by the offset. Travel and run are between the work points, where the centerlines cross. Arcs and wrappers are for one elbow, with no seam allowance. To find the angle that fits a space, type the offset, the overall length and the radius. A roll moves the run sideways too.',
      formula: [
        'travel = offset ÷ sin θ',
        'run = offset ÷ tan θ',
        'straight = travel − 2R × tan(θ ÷ 2)',
        'overall = run + 2R × tan(θ ÷ 2)',
        'heel wrapper = (R + W ÷ 2) × θ × ArcK',
        'throat wrapper = (R − W ÷ 2) × θ × ArcK',
        'true offset = √(offset² + roll²)',
      ],
    },
    fields: {
      offset: ['Offset', 'center to center'],
      angle: ['Elbow angle', 'each of the two'],
      radius: ['Centerline radius'],
      width: ['Duct width', 'across the cheek'],
      travel: ['Travel', 'on the slant, between work points'],
      run: ['Run', 'along the duct, between work points'],
      overall: ['Overall length', 'whole fitting, end to end'],
      straight: ['Straight', 'duct between the elbows'],
      heelWrapper: ['Heel wrapper', 'one elbow'],
      throatWrapper: ['Throat wrapper', 'one elbow'],
      centerlineArc: ['Centerline arc', 'one elbow'],
      roll: ['Roll', 'sideways, for a rolling offset'],
      trueOffset: ['True offset', 'what the elbows make'],
      rollAngle: ['Roll angle', 'from the offset'],
      allowance: ['Taken by the elbows'],
    },
    problems: {
      travelUnderOffset: "Can't be shorter than the offset that it makes",
      travelUnderRun: 'Must be longer than the run',
      noThroat: "Can't be under half the duct's width, or there is no throat",
      rollTooLarge: 'Leaves no offset',
      overallTooShort: 'Too short for elbows of this radius',
    },
    notes: {
      elbowsOverlap: [
        'The elbows overlap',
        'They need more room than the travel gives. Use a smaller angle or radius.',
      ],
    },
  },
  {
    name: 'Dos codos',
    needs:
      'Escriba dos de desvío, ángulo, recorrido y avance, o desvío, largo total y radio.',
    help: {
      title: 'Desvío con dos codos',
      text: 'Dos codos iguales, con un tramo recto en medio, desplazan el ducto. El recorrido y el avance van entre los vértices, donde se cruzan los ejes. Arcos y envolventes son de un solo codo, sin margen de engargolado. Para hallar el ángulo que cabe en un espacio, escriba desvío, largo total y radio. Con desvío lateral, el ducto también se mueve de lado.',
      formula: [
        'recorrido = desvío ÷ sin θ',
        'avance = desvío ÷ tan θ',
        'recto = recorrido − 2R × tan(θ ÷ 2)',
        'total = avance + 2R × tan(θ ÷ 2)',
        'talón = (R + W ÷ 2) × θ × ArcK',
        'garganta = (R − W ÷ 2) × θ × ArcK',
        'desvío real = √(desvío² + lateral²)',
      ],
    },
    fields: {
      offset: ['Desvío', 'de centro a centro'],
      angle: ['Ángulo del codo', 'cada uno de los dos'],
      radius: ['Radio al eje'],
      width: ['Ancho del ducto', 'en el plano del doblez'],
      travel: ['Recorrido', 'en diagonal, entre vértices'],
      run: ['Avance', 'a lo largo, entre vértices'],
      overall: ['Largo total', 'de extremo a extremo'],
      straight: ['Tramo recto', 'ducto entre los codos'],
      heelWrapper: ['Envolvente del talón', 'de un codo'],
      throatWrapper: ['Envolvente de garganta', 'de un codo'],
      centerlineArc: ['Arco al eje', 'de un codo'],
      roll: ['Desvío lateral', 'si también se mueve de lado'],
      trueOffset: ['Desvío real', 'el que dan los codos'],
      rollAngle: ['Ángulo de giro', 'desde el desvío'],
      allowance: ['Lo que ocupan los codos'],
    },
    problems: {
      travelUnderOffset: 'No puede ser menor que el desvío',
      travelUnderRun: 'Debe ser mayor que el avance',
      noThroat: 'No puede ser menor que medio ancho, o no queda garganta',
      rollTooLarge: 'No deja desvío',
      overallTooShort: 'Es muy corto para codos de este radio',
    },
    notes: {
      elbowsOverlap: [
        'Los codos se enciman',
        'No caben en el recorrido. Use un ángulo o un radio menor.',
      ],
    },
  },
);
