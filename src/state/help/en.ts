import type { HelpText } from './text';

export const en: HelpText = {
  lengths: {
    title: 'Feet and inches',
    text: 'Key the number, then its unit. A number after feet is inches, so the last Inch is optional. Press a unit twice for square, and three times for cubic. An answer is in feet if you typed feet anywhere.',
    formula: ['1 ft = 12 in', '1 in = 25.4 mm'],
  },
  fractions: {
    title: 'Fractions',
    text: 'Key the top, /, then the bottom. A fraction alone is inches. Press Inch between the whole inches and the fraction. Leave out the bottom to use the resolution in Settings. After anything but a whole number, / divides.',
    formula: ['3 Inch 1 / 2 = 3-1/2 in', '3 / = 3/16 in, at 1/16'],
  },
  metric: {
    title: 'Metric lengths',
    text: 'Key the number, then m, cm or mm. The parts of one length add up. When everything is metric, the answer is in the first unit you typed.',
    formula: ['1 m = 100 cm = 1000 mm'],
  },
  convert: {
    title: 'Conv',
    text: 'Conv, then a unit, converts the value shown. Feet and Inch give fractions; do it again for decimals. Conv, then the degrees key, switches between D:M:S and decimal degrees.',
    formula: ['1 ft = 0.3048 m', '1 in = 25.4 mm'],
  },
  digits: {
    title: 'Numbers',
    text: 'A number holds up to 15 digits. A second point is ignored. Only the display rounds, to the decimal places in Settings.',
    formula: ['12.5 = 12 + 5 ÷ 10'],
  },
  arithmetic: {
    title: 'Add, subtract, multiply, divide',
    text: 'Multiplying and dividing come before adding and subtracting. Units carry through. You can add only like to like, so a length plus a plain number is a unit mismatch.',
    formula: [
      'length × length = area',
      'area × length = volume',
      'length ÷ length = number',
    ],
  },
  equals: {
    title: 'Equals',
    text: 'Works out the expression and adds it to History. An operator next goes on from the full value, not the rounded one. Long-press the answer to save it.',
    formula: ['( ), then powers and roots, then × ÷, then + −'],
  },
  parentheses: {
    title: 'Parentheses',
    text: 'What is inside is worked first. Equals closes any that are still open. A value right before ( multiplies it.',
    formula: ['a × (b + c) = a × b + a × c'],
  },
  sign: {
    title: 'Change sign',
    text: 'Flips the sign of the whole value, feet and inches together. After EE it flips the exponent.',
    formula: ['−(5 ft 3 in) = −63 in'],
  },
  powers: {
    title: 'Square and cube',
    text: 'Acts at once on the value before it. A length squared is an area, and cubed is a volume. The cube is Fn, then x².',
    formula: ['x² = x × x', 'x³ = x × x × x'],
  },
  roots: {
    title: 'Square root and cube root',
    text: 'Acts on the value before it, or on the next if there is none. The square root of an area and the cube root of a volume are lengths. The cube root is Fn, then √.',
    formula: ['√x × √x = x', '(³√x)³ = x'],
  },
  trig: {
    title: 'Sine, cosine, tangent',
    text: 'Key the angle, then Fn and 7, 8 or 9. A plain number is degrees or radians, as the top of the calculator shows.',
    formula: [
      'sin θ = rise ÷ diagonal',
      'cos θ = run ÷ diagonal',
      'tan θ = rise ÷ run',
    ],
  },
  inverseTrig: {
    title: 'Inverse sine, cosine, tangent',
    text: 'Gives the angle that has this ratio. Key the ratio, then Fn and 4, 5 or 6. A sine or cosine must be from −1 to 1.',
    formula: [
      'θ = sin⁻¹(rise ÷ diagonal)',
      'θ = cos⁻¹(run ÷ diagonal)',
      'θ = tan⁻¹(rise ÷ run)',
    ],
  },
  degrees: {
    title: 'Degrees, minutes, seconds',
    text: 'Press it (Fn, then the point) after the degrees and again after the minutes. It means degrees even in radian mode. Minutes and seconds must be under 60.',
    formula: ['degrees = D + M ÷ 60 + S ÷ 3600'],
  },
  pi: {
    title: 'Pi',
    text: 'Fn, then (, enters π. Times a diameter, it gives the stretch-out of round pipe, before seam allowance.',
    formula: ['circumference = π × diameter'],
  },
  arcConstant: {
    title: 'Arc constant',
    text: 'Fn, then ), enters ArcK, the arc of one degree on a radius of one. Use it with an angle in degrees.',
    formula: ['ArcK = π ÷ 180', 'arc = radius × degrees × ArcK'],
  },
  exponent: {
    title: 'Scientific notation',
    text: 'Key the number, Fn and 0, then the power of ten. Answers from 1E10 up, and under 1E-6, read this way.',
    formula: ['1.5E3 = 1.5 × 10³'],
  },
  memory: {
    title: 'Store and Recall',
    text: "Store keeps the value shown, with its unit, even after the app closes. Recall enters it. In a panel, Recall takes the calculator's display instead.",
    formula: ['Recall = the last value stored'],
  },
  backspace: {
    title: 'Backspace',
    text: 'Takes back the last key: a digit, a unit, an operator or a function. After an error it brings the expression back. It leaves an answer alone.',
    formula: ['one press = one key back'],
  },
  clear: {
    title: 'Clear',
    text: 'Empties the whole expression. The memory, History and the panels keep their values.',
    formula: ['display = 0'],
  },
  shift: {
    title: 'Fn',
    text: 'Shifts the next key to the function printed on its corner. Press Fn again to cancel.',
    formula: ['Fn 7 = sin', 'Fn 8 = cos', 'Fn 9 = tan'],
  },
  help: {
    title: 'Help',
    text: 'Help, then a key, explains that key without pressing it, so what you typed stays as it was. For a corner function, press Help, Fn, then its key.',
    formula: ['Help + a key = its topic', 'Help + Help = all topics'],
  },
  fanLaws: {
    title: 'Fan laws',
    text: "Type what you measured under Now, and any one value under New. That row sets the speed ratio r, and the rest follow. Under Motor limit, add the nameplate to see the load; with amps, power is estimated. The motor's limit is not the wheel's: check the fan's rated speed. The laws hold for the same fan on an unchanged system.",
    formula: [
      'r = RPM₂ ÷ RPM₁',
      'CFM₂ = CFM₁ × r',
      'SP₂ = SP₁ × r² × ρ₂ ÷ ρ₁',
      'BHP₂ = BHP₁ × r³ × ρ₂ ÷ ρ₁',
      'motor sheave₂ = motor sheave₁ × r',
      'Hz₂ = Hz₁ × r',
      'load = BHP₂ ÷ motor HP',
    ],
  },
  velocity: {
    title: 'Velocity and velocity pressure',
    text: 'Velocity pressure, velocity, airflow and duct size each follow from the others. Use inside sizes. Thin air reads low, so set altitude and temperature under Air: at 5,280 ft the plain 4005 is 9% short.',
    formula: [
      'V = 4005 × √(VP × 0.075 ÷ ρ)',
      'CFM = V × area in sq ft',
      'ρ = air density in lb/cu ft',
    ],
  },
  traverse: {
    title: 'Duct traverse',
    text: 'Type each reading and press Next. Tap one to correct or remove it. Each pressure becomes a velocity before averaging; a reading at or below zero counts as zero. The duct and air are shared with Velocity. Use in Fan laws carries the measured and design airflow over.',
    formula: [
      'V = 4005 × (Σ√VP ÷ n) × √(0.075 ÷ ρ)',
      'CFM = V × area in sq ft',
      'even: over 75% of VPs above a tenth of the highest',
    ],
  },
  polar: {
    title: 'Polar and rectangular',
    text: 'Finds a point by x and y, or by radius and angle. From a radius and one coordinate, the other is given on the positive side.',
    formula: ['x = r × cos θ', 'y = r × sin θ', 'r = √(x² + y²)'],
  },
  segment: {
    title: 'Arc and segment',
    text: 'Finds the radius of a curve from its chord and rise, and everything else about the arc. A chord and a radius give the shorter of the two arcs.',
    formula: [
      'r = (chord² ÷ 4 + rise²) ÷ (2 × rise)',
      'arc = r × θ × ArcK',
      'sector = π × r² × θ ÷ 360',
      'segment = sector − r² × sin θ ÷ 2',
    ],
  },
  ratios: {
    title: 'Trig ratios',
    text: 'Gives the sine, cosine and tangent of an angle, or the angle from any one of them, also in D:M:S.',
    formula: ['sin² θ + cos² θ = 1', 'tan θ = sin θ ÷ cos θ'],
  },
  rightTriangle: {
    title: 'Right triangle',
    text: 'Any two of run, rise, diagonal and angle give the other two. The angle is between the run and the diagonal.',
    formula: ['diagonal = √(run² + rise²)', 'θ = tan⁻¹(rise ÷ run)'],
  },
  triangle: {
    title: 'Any triangle',
    text: 'Solves a triangle with no right angle from three sides, two sides and the angle between them, or a side and two angles. Angle A faces side a.',
    formula: [
      'c² = a² + b² − 2ab × cos C',
      'a ÷ sin A = b ÷ sin B',
      'area = ab × sin C ÷ 2',
    ],
  },
  offset: {
    title: 'Offset with two elbows',
    text: 'Two equal elbows, with straight duct between, move a run over by the offset. Travel and run are between the work points, where the centerlines cross. Arcs and wrappers are for one elbow, with no seam allowance.',
    formula: [
      'travel = offset ÷ sin θ',
      'run = offset ÷ tan θ',
      'straight = travel − 2R × tan(θ ÷ 2)',
      'overall = run + 2R × tan(θ ÷ 2)',
      'heel wrapper = (R + W ÷ 2) × θ × ArcK',
      'throat wrapper = (R − W ÷ 2) × θ × ArcK',
    ],
  },
  ogee: {
    title: 'Ogee offset',
    text: 'An S of two equal bends with no straight between. Swing the heel and throat radii to lay out the cheek. The wrapper is the stretch-out of the whole S, the same for both sides, with no seam allowance.',
    formula: [
      'θ = tan⁻¹(offset ÷ length)',
      'R = (length² + offset²) ÷ (4 × offset)',
      'wrapper = R × 4θ × ArcK',
      'heel, throat = R ± width ÷ 2',
    ],
  },
  box: {
    title: 'Box',
    text: 'The area of a rectangle, and with a height, the volume of a room or plenum.',
    formula: ['area = length × width', 'volume = area × height'],
  },
  circle: {
    title: 'Circle',
    text: 'Any one of diameter, radius, circumference and area gives the rest.',
    formula: ['circumference = 2π × r', 'area = π × r²'],
  },
  column: {
    title: 'Column',
    text: 'The surface and volume of a cylinder. The surface counts both ends.',
    formula: ['area = 2π × r × h + 2π × r²', 'volume = π × r² × h'],
  },
  cone: {
    title: 'Cone',
    text: 'The slant height is the radius that you swing for the flat pattern. The lateral area leaves out the base.',
    formula: [
      'slant = √(r² + h²)',
      'lateral area = π × r × slant',
      'volume = π × r² × h ÷ 3',
    ],
  },
  rafter: {
    title: 'Rafters',
    text: "Lengths are to center lines, with nothing allowed for the ridge or an overhang. The hip figures serve for a valley too. The cheek cut is the saw's bevel. An irregular hip joins two roofs of different pitch.",
    formula: [
      'common = √(run² + rise²)',
      'plumb = tan⁻¹(rise ÷ run)',
      'level = 90° − plumb',
      'run₂ = rise × 12 ÷ pitch₂',
      'hip = √(run² + run₂² + rise²)',
      'cheek = tan⁻¹(run₂ ÷ run)',
    ],
  },
  stair: {
    title: 'Stair',
    text: 'Gives the fewest equal risers that are no taller than you allow. The top floor is the last step, so there is one tread fewer. The riser reads to 1/32, because its error adds up over the flight.',
    formula: [
      'risers = rise ÷ tallest riser, rounded up',
      'riser = rise ÷ risers',
      'treads = risers − 1',
      'run = treads × tread',
      'stringer = treads × √(riser² + tread²)',
    ],
  },
  slope: {
    title: 'Slope and drain',
    text: 'How far a drain falls over its run. Slope is in inches per foot; percent and angle say the same another way.',
    formula: ['drop = run × slope', 'percent = 100 × drop ÷ run'],
  },
  squareUp: {
    title: 'Square-up',
    text: 'A frame or curb is square when both of its diagonals measure this.',
    formula: ['diagonal = √(length² + width²)'],
  },
};
