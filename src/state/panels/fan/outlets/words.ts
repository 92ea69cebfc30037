import { defineWords } from '../../../forms/define/words';

export const words = defineWords(
  {
    name: 'Outlets',
    needs:
      'Type the designs with Next between them, then tap the first reading.',
    help: {
      title: 'Outlets and balancing',
      text: "List one side of the system, supply or return. Next on a blank design repeats the one above. Tap a row's number to name it, or to insert or remove a row. For an outlet read by velocity, add Ak and type its area factor. The key is the outlet with the least of its design: it stays wide open, and Balance leads you through the others, lowest first. Then Read again. Once they are in proportion, the fan's speed brings them all to design.",
      formula: [
        'share = airflow ÷ design',
        'airflow = velocity × Ak',
        "target = design × the key's share",
      ],
    },
    fields: {
      total: ['Total'],
      totalDesign: ['Total design'],
      percentOfDesign: ['Percent of design'],
      key: ['Key outlet'],
      tags: ['Outlet'],
      designs: ['Design'],
      factors: ['Ak'],
      readings: ['Reading'],
      firstFlows: ['First'],
      flows: ['Airflow'],
      percents: ['Of design'],
      order: ['Order'],
      targets: ['Target'],
      tolerance: ['Tolerance', 'either side of design'],
      keyAgain: ['Key, read again'],
      traversed: ['Traverse'],
      keyShare: ["The key's share"],
      keyTarget: ["The key's target"],
    },
    labels: {
      outletsRow: 'Outlet {n}',
      tolerance: 'Tolerance',
      factors: 'Ak, to read by velocity',
    },
    problems: {
      needsFactor: 'Type its area factor, or clear it for a hood reading',
    },
    notes: {
      balanced: [
        'Balanced',
        'Every outlet is within {tolerance} of its design.',
      ],
      inProportion: [
        'In proportion',
        "Leave the dampers, and change the fan's speed.",
      ],
      outOfProportion: [
        'Out of proportion',
        'Leave outlet {key} open, and throttle {order} of the others.',
      ],
      unreadOutlets: [
        'Some outlets are not read',
        'There is no total until all {designs} are.',
      ],
      notYetBalanced: ['Out of proportion'],
      oddKey: ['Check the key', '{keyAgain} is far from what it read.'],
      deadOutlet: [
        'An outlet reads zero',
        'Look for a shut damper or a loose duct before you balance.',
      ],
      traverseDiffers: [
        'Over 10% from the traverse',
        'It read {traversed}. Look for a leak or a missed outlet.',
      ],
    },
  },
  {
    name: 'Salidas',
    needs:
      'Escriba los diseños con Sig. entre ellos, y luego toque la primera lectura.',
    help: {
      title: 'Salidas y balanceo',
      text: 'Liste un lado del sistema, inyección o retorno. Sig. en un diseño vacío repite el de arriba. Toque el número de una fila para nombrarla, o para insertar o quitar una. Si una salida se lee por velocidad, añada Ak y escriba su factor de área. La clave es la salida con menor parte de su diseño: queda toda abierta, y Balancear lo guía por las demás, de menor a mayor. Luego, Leer otra vez. Ya en proporción, la velocidad del ventilador las lleva a todas al diseño.',
      formula: [
        'parte = caudal ÷ diseño',
        'caudal = velocidad × Ak',
        'meta = diseño × parte de la clave',
      ],
    },
    fields: {
      total: ['Total'],
      totalDesign: ['Diseño total'],
      percentOfDesign: ['Porcentaje del diseño'],
      key: ['Salida clave'],
      tags: ['Salida'],
      designs: ['Diseño'],
      factors: ['Ak'],
      readings: ['Lectura'],
      firstFlows: ['Primera'],
      flows: ['Caudal'],
      percents: ['Del diseño'],
      order: ['Orden'],
      targets: ['Meta'],
      tolerance: ['Tolerancia', 'a cada lado del diseño'],
      keyAgain: ['Clave, leída otra vez'],
      traversed: ['Recorrido'],
      keyShare: ['Parte de la clave'],
      keyTarget: ['Meta de la clave'],
    },
    labels: {
      outletsRow: 'Salida {n}',
      tolerance: 'Tolerancia',
      factors: 'Ak, para leer por velocidad',
    },
    problems: {
      needsFactor: 'Escriba su factor de área, o bórrelo si lee con campana',
    },
    notes: {
      balanced: [
        'Balanceado',
        'Cada salida está a {tolerance} o menos de su diseño.',
      ],
      inProportion: [
        'En proporción',
        'Deje las compuertas y cambie la velocidad del ventilador.',
      ],
      outOfProportion: [
        'Fuera de proporción',
        'Deje abierta la salida {key} y cierre un poco {order} de las demás.',
      ],
      notYetBalanced: ['Fuera de proporción'],
      oddKey: ['Revise la clave', '{keyAgain} queda lejos de lo que marcaba.'],
      unreadOutlets: [
        'Faltan salidas por leer',
        'No hay total hasta leer las {designs}.',
      ],
      deadOutlet: [
        'Una salida marca cero',
        'Antes de balancear, busque una compuerta cerrada o un ducto suelto.',
      ],
      traverseDiffers: [
        'A más del 10% del recorrido',
        'Este dio {traversed}. Busque una fuga o una salida olvidada.',
      ],
    },
  },
);
