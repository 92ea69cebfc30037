import { defineWords } from '../../../forms/define/words';

export const words = defineWords(
  {
    name: 'Elbow',
    needs: 'Type the width and the throat radius.',
    footnote:
      'Cut two cheeks. The wrappers join them on the heavy edges, and are as wide as the duct is deep. No seam or metal allowance.',
    help: {
      title: 'Radius elbow',
      text: 'Lays out the cheek of a rectangular elbow, and gives the lengths of its throat and heel wrappers. Swing both radii from one point. A wrapper stays flat for the straight at each end, and is rolled between.',
      formula: [
        'heel radius = throat radius + width',
        'wrapper = radius × θ × ArcK + 2 × straight',
      ],
    },
    fields: {
      width: ['Width', 'across the cheek'],
      throatRadius: ['Throat radius'],
      angle: ['Angle'],
      straight: ['Straight', 'at each end'],
      heelWrapper: ['Heel wrapper'],
      throatWrapper: ['Throat wrapper'],
      heelRadius: ['Heel radius'],
      throatCurve: ['Curve of the throat'],
      heelCurve: ['Curve of the heel'],
    },
    labels: {
      edges: 'Edges',
      throat: 'Throat',
      heel: 'Heel',
      radius: 'Radius',
      curve: 'Curve',
      wrapper: 'Wrapper',
    },
    problems: {
      noThroat: 'With no radius and no straight, there is no throat',
    },
  },
  {
    name: 'Codo',
    needs: 'Escriba el ancho y el radio de la garganta.',
    footnote:
      'Corte dos caras. Las envolventes las unen por los bordes gruesos, y su ancho es el fondo del ducto. Sin margen de engargolado ni de lámina.',
    help: {
      title: 'Codo de radio',
      text: 'Traza la cara de un codo rectangular y da el largo de las envolventes de garganta y de talón. Trace los dos radios desde un mismo punto. Cada envolvente queda plana en el tramo recto de sus extremos, y se rola en medio.',
      formula: [
        'radio del talón = radio de la garganta + ancho',
        'envolvente = radio × θ × ArcK + 2 × tramo recto',
      ],
    },
    fields: {
      width: ['Ancho', 'de la cara'],
      throatRadius: ['Radio de garganta'],
      angle: ['Ángulo'],
      straight: ['Recto', 'en cada extremo'],
      heelWrapper: ['Envolvente del talón'],
      throatWrapper: ['Envolvente de garganta'],
      heelRadius: ['Radio del talón'],
      throatCurve: ['Curva de la garganta'],
      heelCurve: ['Curva del talón'],
    },
    labels: {
      edges: 'Bordes',
      throat: 'Garganta',
      heel: 'Talón',
      radius: 'Radio',
      curve: 'Curva',
      wrapper: 'Envolvente',
    },
    problems: { noThroat: 'Sin radio ni tramo recto no queda garganta' },
  },
);
