/** Model-translated from the English. */
import type { HelpText } from './text';

export const es: HelpText = {
  lengths: {
    title: 'Pies y pulgadas',
    text: 'Pulse el número y luego su unidad. Un número después de pies son pulgadas, así que el último Pulg es opcional. Pulse la unidad dos veces para cuadrada y tres para cúbica. El resultado sale en pies si escribió pies en cualquier parte.',
    formula: ['1 ft = 12 in', '1 in = 25.4 mm'],
  },
  fractions: {
    title: 'Fracciones',
    text: 'Pulse el numerador, / y el denominador. Una fracción sola son pulgadas. Pulse Pulg entre las pulgadas enteras y la fracción. Sin denominador se usa la resolución de Ajustes. Si no sigue a un número entero, / divide.',
    formula: ['3 Pulg 1 / 2 = 3-1/2 in', '3 / = 3/16 in, a 1/16'],
  },
  metric: {
    title: 'Medidas métricas',
    text: 'Pulse el número y luego m, cm o mm. Las partes de una medida se suman. Si todo es métrico, el resultado sale en la primera unidad que escribió.',
    formula: ['1 m = 100 cm = 1000 mm'],
  },
  convert: {
    title: 'Conv',
    text: 'Conv y luego una unidad convierte el valor mostrado. Pies y Pulg dan fracciones; repita para ver decimales. Conv y la tecla de grados alterna entre G:M:S y grados decimales.',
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
    text: 'Resuelve la expresión y la añade al Historial. Si sigue con un operador, se usa el valor completo y no el redondeado. Mantenga pulsado el resultado para guardarlo.',
    formula: ['( ), luego potencias y raíces, luego × ÷, luego + −'],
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
    text: 'Actúa sobre el valor anterior, o sobre el siguiente si no hay ninguno. La raíz cuadrada de un área y la cúbica de un volumen son longitudes. La cúbica es Fn y luego √.',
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
    text: 'Memoria guarda el valor mostrado, con su unidad, aunque cierre la aplicación. Traer lo escribe. En un panel, Traer toma lo que muestra la calculadora.',
    formula: ['Traer = el último valor memorizado'],
  },
  backspace: {
    title: 'Retroceso',
    text: 'Deshace la última tecla: una cifra, una unidad, un operador o una función. Tras un error recupera la expresión. No altera un resultado.',
    formula: ['una pulsación = una tecla atrás'],
  },
  clear: {
    title: 'Borrar',
    text: 'Vacía toda la expresión. La memoria, el Historial y los paneles conservan sus valores.',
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
  fanLaws: {
    title: 'Leyes de los ventiladores',
    text: 'Escriba lo medido en Antes y un solo valor en Después. Esa fila fija la relación de velocidad r, y de ahí sale lo demás. En Límite del motor, añada los datos de placa para ver la carga; con los amperios se estima la potencia. El límite del motor no es el del rodete: revise la velocidad máxima del ventilador. Las leyes valen para el mismo ventilador en un sistema sin cambios.',
    formula: [
      'r = RPM₂ ÷ RPM₁',
      'CFM₂ = CFM₁ × r',
      'SP₂ = SP₁ × r² × ρ₂ ÷ ρ₁',
      'BHP₂ = BHP₁ × r³ × ρ₂ ÷ ρ₁',
      'polea del motor₂ = polea del motor₁ × r',
      'Hz₂ = Hz₁ × r',
      'carga = BHP₂ ÷ HP del motor',
    ],
  },
  velocity: {
    title: 'Velocidad y presión de velocidad',
    text: 'La presión de velocidad, la velocidad, el caudal y el tamaño del ducto se deducen unos de otros. Use medidas interiores. El aire ligero marca de menos, así que indique altitud y temperatura en Aire: a 5280 ft el 4005 solo se queda corto un 9%.',
    formula: [
      'V = 4005 × √(VP × 0.075 ÷ ρ)',
      'CFM = V × área en ft²',
      'ρ = densidad del aire en lb/ft³',
    ],
  },
  traverse: {
    title: 'Recorrido de ducto',
    text: 'Escriba cada lectura y pulse Sig. Toque una para corregirla o quitarla. Cada presión se pasa a velocidad antes de promediar; una lectura de cero o menos cuenta como cero. El ducto y el aire se comparten con Velocidad. Usar en leyes del ventilador lleva allá el caudal medido y el de diseño.',
    formula: [
      'V = 4005 × (Σ√VP ÷ n) × √(0.075 ÷ ρ)',
      'CFM = V × área en ft²',
      'parejo: más del 75% de las VP sobre un décimo de la máxima',
    ],
  },
  polar: {
    title: 'Polar y rectangular',
    text: 'Ubica un punto por x e y, o por radio y ángulo. Con el radio y una coordenada, la otra se da del lado positivo.',
    formula: ['x = r × cos θ', 'y = r × sin θ', 'r = √(x² + y²)'],
  },
  segment: {
    title: 'Arco y segmento',
    text: 'Halla el radio de una curva con su cuerda y su flecha, y todo lo demás del arco. Con cuerda y radio se da el menor de los dos arcos.',
    formula: [
      'r = (cuerda² ÷ 4 + flecha²) ÷ (2 × flecha)',
      'arco = r × θ × ArcK',
      'sector = π × r² × θ ÷ 360',
      'segmento = sector − r² × sin θ ÷ 2',
    ],
  },
  ratios: {
    title: 'Razones trigonométricas',
    text: 'Da el seno, el coseno y la tangente de un ángulo, o el ángulo a partir de uno de ellos, también en G:M:S.',
    formula: ['sin² θ + cos² θ = 1', 'tan θ = sin θ ÷ cos θ'],
  },
  rightTriangle: {
    title: 'Triángulo rectángulo',
    text: 'Con dos datos entre avance, elevación, diagonal y ángulo salen los otros dos. El ángulo está entre el avance y la diagonal.',
    formula: [
      'diagonal = √(avance² + elevación²)',
      'θ = tan⁻¹(elevación ÷ avance)',
    ],
  },
  triangle: {
    title: 'Triángulo oblicuo',
    text: 'Resuelve un triángulo sin ángulo recto con tres lados, dos lados y el ángulo entre ellos, o un lado y dos ángulos. El ángulo A es el opuesto al lado a.',
    formula: [
      'c² = a² + b² − 2ab × cos C',
      'a ÷ sin A = b ÷ sin B',
      'área = ab × sin C ÷ 2',
    ],
  },
  offset: {
    title: 'Desvío con dos codos',
    text: 'Dos codos iguales, con un tramo recto en medio, desplazan el ducto. El recorrido y el avance van entre los vértices, donde se cruzan los ejes. Arcos y envolventes son de un solo codo, sin margen de engargolado.',
    formula: [
      'recorrido = desvío ÷ sin θ',
      'avance = desvío ÷ tan θ',
      'recto = recorrido − 2R × tan(θ ÷ 2)',
      'total = avance + 2R × tan(θ ÷ 2)',
      'talón = (R + W ÷ 2) × θ × ArcK',
      'garganta = (R − W ÷ 2) × θ × ArcK',
    ],
  },
  ogee: {
    title: 'Desvío en S',
    text: 'Una S de dos curvas iguales, sin tramo recto. Trace el costado con los radios de talón y garganta. La envolvente es el desarrollo de toda la S, igual en ambos lados, sin margen de engargolado.',
    formula: [
      'θ = tan⁻¹(desvío ÷ largo)',
      'R = (largo² + desvío²) ÷ (4 × desvío)',
      'envolvente = R × 4θ × ArcK',
      'talón, garganta = R ± ancho ÷ 2',
    ],
  },
  box: {
    title: 'Caja',
    text: 'El área de un rectángulo y, con la altura, el volumen de un cuarto o de un pleno.',
    formula: ['área = largo × ancho', 'volumen = área × altura'],
  },
  circle: {
    title: 'Círculo',
    text: 'Con el diámetro, el radio, la circunferencia o el área salen los demás.',
    formula: ['circunferencia = 2π × r', 'área = π × r²'],
  },
  column: {
    title: 'Cilindro',
    text: 'La superficie y el volumen de un cilindro. La superficie incluye ambas tapas.',
    formula: ['área = 2π × r × h + 2π × r²', 'volumen = π × r² × h'],
  },
  cone: {
    title: 'Cono',
    text: 'La generatriz es el radio con que se traza la plantilla. El área lateral no incluye la base.',
    formula: [
      'generatriz = √(r² + h²)',
      'área lateral = π × r × generatriz',
      'volumen = π × r² × h ÷ 3',
    ],
  },
  rafter: {
    title: 'Cabios',
    text: 'Los largos son a ejes, sin descontar la cumbrera ni sumar el alero. Los datos de la limatesa sirven también para la limahoya. El corte lateral es el bisel de la sierra. Una limatesa irregular une dos techos de distinta pendiente.',
    formula: [
      'común = √(avance² + elevación²)',
      'a plomo = tan⁻¹(elevación ÷ avance)',
      'a nivel = 90° − a plomo',
      'avance₂ = elevación × 12 ÷ pendiente₂',
      'limatesa = √(avance² + avance₂² + elevación²)',
      'lateral = tan⁻¹(avance₂ ÷ avance)',
    ],
  },
  stair: {
    title: 'Escalera',
    text: 'Da el menor número de contrahuellas iguales que no pasan del máximo. El piso de arriba es el último escalón, así que hay una huella menos. La contrahuella se da a 1/32, porque su error se acumula.',
    formula: [
      'n = altura ÷ máxima, redondeado hacia arriba',
      'contrahuella = altura ÷ n',
      'huellas = n − 1',
      'avance = huellas × huella',
      'zanca = huellas × √(contrahuella² + huella²)',
    ],
  },
  slope: {
    title: 'Pendiente y drenaje',
    text: 'Cuánto baja un drenaje a lo largo de su avance. La pendiente va en pulgadas por pie; el porcentaje y el ángulo dicen lo mismo de otra forma.',
    formula: [
      'caída = avance × pendiente',
      'porcentaje = 100 × caída ÷ avance',
    ],
  },
  squareUp: {
    title: 'Escuadra',
    text: 'Un marco o una base está a escuadra cuando sus dos diagonales miden esto.',
    formula: ['diagonal = √(largo² + ancho²)'],
  },
};
