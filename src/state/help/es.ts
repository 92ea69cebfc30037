/** Model-translated from the English. */
import type { KeyHelp } from './topics';

export const es: KeyHelp = {
  lengths: {
    title: 'Pies y pulgadas',
    text: 'Pulse el número y luego su unidad. Un número después de pies son pulgadas, así que el último Pulg es opcional. Pulse la unidad dos veces para cuadrada y tres para cúbica. El resultado sale en pies si escribió pies en cualquier parte.',
    formula: ['1 ft = 12 in', '1 in = 25.4 mm'],
  },
  fractions: {
    title: 'Fracciones',
    text: 'Pulse el numerador, / y el denominador. Una fracción que está en la cinta son pulgadas, y cualquier otra, como 5 / 12, es un cociente. Si el valor lleva unidad, 3 1 / 2 es tres y medio; si las cifras se pueden separar de dos formas, pulse Pulg antes de la fracción. Sin denominador se usa la resolución de Ajustes.',
    formula: ['3 Pulg 1 / 2 = 3-1/2 in', '3 / = 3/16 in, a 1/16'],
  },
  metric: {
    title: 'Medidas métricas',
    text: 'Pulse el número y luego m, cm o mm. Las partes de una medida se suman. Si todo es métrico, el resultado sale en la primera unidad que escribió.',
    formula: ['1 m = 100 cm = 1000 mm'],
  },
  convert: {
    title: 'Conv',
    text: 'Conv y luego una unidad convierte el valor mostrado. Pies y Pulg dan primero fracciones, salvo que la pantalla ya muestre esa unidad en fracciones: entonces dan decimales. Conv y la tecla de grados alterna entre G:M:S y grados decimales.',
    formula: ['1 ft = 0.3048 m', '1 in = 25.4 mm'],
  },
  digits: {
    title: 'Números',
    text: 'Un número admite hasta 15 cifras. Un segundo punto se ignora. Solo se redondea la pantalla, a los decimales de Ajustes.',
    formula: ['12.5 = 12 + 5 ÷ 10'],
  },
  arithmetic: {
    title: 'Sumar, restar, multiplicar, dividir',
    text: 'Multiplicar y dividir van antes que sumar y restar. Las unidades se conservan. Solo se suman cosas iguales: una longitud más un número simple da unidades incompatibles.',
    formula: [
      'longitud × longitud = área',
      'área × longitud = volumen',
      'longitud ÷ longitud = número',
    ],
  },
  equals: {
    title: 'Igual',
    text: 'Resuelve la expresión y la añade al Historial. Si sigue con un operador, se usa el valor completo y no el redondeado; un número empieza un cálculo nuevo, sin tener que borrar. Mantenga pulsado el resultado para guardarlo.',
    formula: ['( ), luego potencias y raíces, luego × ÷, luego + −'],
  },
  tape: {
    title: 'La cinta',
    text: 'Toque la pantalla para ver cada medida sumada o restada, con la suma hasta ahí. Toque una línea para escribirla de nuevo o quitarla, y el total se actualiza. Un operador después de = sigue en la misma cinta, bajo un subtotal.',
    formula: ['suma = la línea anterior + esta línea'],
  },
  percent: {
    title: 'Por ciento',
    text: 'Fn y luego ÷. Tras + o − es esa parte de la suma hasta ahí. En otro lugar es un centésimo.',
    formula: ['120 + 10% = 120 + 12', '200 × 15% = 30'],
  },
  parentheses: {
    title: 'Paréntesis',
    text: 'Lo de adentro se resuelve primero. Igual cierra los que queden abiertos. Un valor justo antes de ( lo multiplica.',
    formula: ['a × (b + c) = a × b + a × c'],
  },
  sign: {
    title: 'Cambiar signo',
    text: 'Cambia el signo de todo el valor, pies y pulgadas juntos. Después de EE cambia el signo del exponente.',
    formula: ['−(5 ft 3 in) = −63 in'],
  },
  powers: {
    title: 'Cuadrado y cubo',
    text: 'Actúa de inmediato sobre el valor anterior. Una longitud al cuadrado es un área, y al cubo un volumen. El cubo es Fn y luego x².',
    formula: ['x² = x × x', 'x³ = x × x × x'],
  },
  roots: {
    title: 'Raíz cuadrada y cúbica',
    text: 'Actúa de inmediato sobre el valor mostrado. Si no hay ninguno, tras Borrar o un operador, espera al siguiente. La raíz cuadrada de un área y la cúbica de un volumen son longitudes. La cúbica es Fn y luego √.',
    formula: ['√x × √x = x', '(³√x)³ = x'],
  },
  trig: {
    title: 'Seno, coseno, tangente',
    text: 'Pulse el ángulo, luego Fn y 7, 8 o 9. Un número simple son grados o radianes, según indica la parte superior de la calculadora.',
    formula: [
      'sin θ = elevación ÷ diagonal',
      'cos θ = avance ÷ diagonal',
      'tan θ = elevación ÷ avance',
    ],
  },
  inverseTrig: {
    title: 'Arcoseno, arcocoseno, arcotangente',
    text: 'Da el ángulo que tiene esa razón. Pulse la razón, luego Fn y 4, 5 o 6. Un seno o coseno debe estar entre −1 y 1.',
    formula: [
      'θ = sin⁻¹(elevación ÷ diagonal)',
      'θ = cos⁻¹(avance ÷ diagonal)',
      'θ = tan⁻¹(elevación ÷ avance)',
    ],
  },
  degrees: {
    title: 'Grados, minutos, segundos',
    text: 'Púlsela (Fn y luego el punto) después de los grados y otra vez después de los minutos. Son grados incluso en modo radianes. Minutos y segundos deben ser menores de 60.',
    formula: ['grados = G + M ÷ 60 + S ÷ 3600'],
  },
  pi: {
    title: 'Pi',
    text: 'Fn y luego ( escribe π. Por un diámetro da el desarrollo de un tubo redondo, sin el margen del engargolado.',
    formula: ['circunferencia = π × diámetro'],
  },
  arcConstant: {
    title: 'Constante de arco',
    text: 'Fn y luego ) escribe ArcK, el arco de un grado con radio uno. Úsela con un ángulo en grados.',
    formula: ['ArcK = π ÷ 180', 'arco = radio × grados × ArcK'],
  },
  exponent: {
    title: 'Notación científica',
    text: 'Pulse el número, Fn y 0, y luego la potencia de diez. Así se muestran los resultados desde 1E10 y los menores de 1E-6.',
    formula: ['1.5E3 = 1.5 × 10³'],
  },
  memory: {
    title: 'Memoria y Traer',
    text: 'Memoria guarda el valor mostrado, con su unidad, aunque cierre la aplicación, y ofrece Deshacer si reemplaza otro. Guardar cero la vacía. Traer lo escribe. En un panel, Traer toma lo que muestra la calculadora.',
    formula: ['Traer = el último valor memorizado'],
  },
  backspace: {
    title: 'Retroceso',
    text: 'Deshace la última tecla, haya hecho algo o no. Dos veces deshace dos. No altera un resultado, y ofrece deshacer su =.',
    formula: ['una pulsación = una tecla atrás'],
  },
  clear: {
    title: 'Borrar',
    text: 'Vacía toda la expresión, y ofrece Deshacer si tenía más de un valor. La memoria, el Historial y los paneles conservan sus valores.',
    formula: ['pantalla = 0'],
  },
  shift: {
    title: 'Fn',
    text: 'Cambia la siguiente tecla a la función impresa en su esquina. Pulse Fn otra vez para cancelar.',
    formula: ['Fn 7 = sin', 'Fn 8 = cos', 'Fn 9 = tan'],
  },
  help: {
    title: 'Ayuda',
    text: 'Ayuda y luego una tecla explica esa tecla sin aplicarla, así que lo escrito no cambia. Para una función de esquina, pulse Ayuda, Fn y su tecla.',
    formula: ['Ayuda + una tecla = su tema', 'Ayuda + Ayuda = todos los temas'],
  },
};
