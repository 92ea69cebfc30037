import { defineWords } from '../../../forms/define/words';

export const words = defineWords(
  {
    name: 'Arc',
    needs: 'Type any two.',
    help: {
      title: 'Arc and segment',
      text: 'Finds the radius of a curve from its chord and rise, and everything else about the arc. A chord and a radius give the shorter of the two arcs.',
      formula: [
        'r = (chord² ÷ 4 + rise²) ÷ (2 × rise)',
        'arc = r × θ × ArcK',
        'sector = π × r² × θ ÷ 360',
        'segment = sector − r² × sin θ ÷ 2',
      ],
    },
    fields: {
      chord: ['Chord', 'straight across the arc'],
      rise: ['Rise', 'mid-chord to the arc'],
      radius: ['Radius'],
      angle: ['Angle', 'at the center'],
      arc: ['Arc length'],
      sectorArea: ['Sector area', 'the whole pie slice'],
      segmentArea: ['Segment area', 'between chord and arc'],
      otherAngle: ['Angle of the other arc'],
    },
    problems: {
      chordTooLong: "Can't be longer than twice the radius",
      riseTooHigh: 'Must be less than twice the radius',
      arcTooLong: 'Must be shorter than the whole circle',
      arcUnderChord: 'Must be longer than the chord',
      arcUnderRise: 'Too short for this rise',
    },
    notes: {
      twoArcs: [
        'Two arcs fit',
        'The other turns through {otherAngle}.',
        'Type that angle to get it.',
      ],
    },
  },
  {
    name: 'Arco',
    needs: 'Escriba dos valores.',
    help: {
      title: 'Arco y segmento',
      text: 'Halla el radio de una curva con su cuerda y su flecha, y todo lo demás del arco. Con cuerda y radio se da el menor de los dos arcos.',
      formula: [
        'r = (cuerda² ÷ 4 + flecha²) ÷ (2 × flecha)',
        'arco = r × θ × ArcK',
        'sector = π × r² × θ ÷ 360',
        'segmento = sector − r² × sin θ ÷ 2',
      ],
    },
    fields: {
      chord: ['Cuerda', 'recta entre los extremos'],
      rise: ['Flecha', 'del centro de la cuerda al arco'],
      radius: ['Radio'],
      angle: ['Ángulo', 'en el centro'],
      arc: ['Longitud de arco'],
      sectorArea: ['Área del sector', 'la rebanada completa'],
      segmentArea: ['Área del segmento', 'entre la cuerda y el arco'],
      otherAngle: ['Ángulo del otro arco'],
    },
    problems: {
      chordTooLong: 'No puede pasar del doble del radio',
      riseTooHigh: 'Debe ser menor que el doble del radio',
      arcTooLong: 'Debe ser menor que el círculo completo',
      arcUnderChord: 'Debe ser mayor que la cuerda',
      arcUnderRise: 'Es muy corto para esta flecha',
    },
    notes: {
      twoArcs: [
        'Hay dos arcos posibles',
        'El otro abarca {otherAngle}.',
        'Escriba ese ángulo para obtenerlo.',
      ],
    },
  },
);
