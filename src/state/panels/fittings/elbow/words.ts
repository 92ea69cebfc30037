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
      'Corte dos caras. Las fajas las unen por los bordes gruesos, y su ancho es el fondo del ducto. Sin margen de costura ni de lámina.',
    help: {
      title: 'Codo de radio',
      text: 'Traza la cara de un codo rectangular y da el largo de las fajas de garganta y de lomo. Trace los dos radios desde un mismo punto. Cada faja queda plana en el tramo recto de sus extremos, y se rola en medio.',
      formula: [
        'radio del lomo = radio de la garganta + ancho',
        'faja = radio × θ × ArcK + 2 × tramo recto',
      ],
    },
    fields: {
      width: ['Ancho', 'de la cara'],
      throatRadius: ['Radio de garganta'],
      angle: ['Ángulo'],
      straight: ['Recto', 'en cada extremo'],
      heelWrapper: ['Faja del lomo'],
      throatWrapper: ['Faja de garganta'],
      heelRadius: ['Radio del lomo'],
      throatCurve: ['Curva de la garganta'],
      heelCurve: ['Curva del lomo'],
    },
    labels: {
      edges: 'Bordes',
      throat: 'Garganta',
      heel: 'Lomo',
      radius: 'Radio',
      curve: 'Curva',
      wrapper: 'Faja',
    },
    problems: { noThroat: 'Sin radio ni tramo recto no queda garganta' },
  },
);
