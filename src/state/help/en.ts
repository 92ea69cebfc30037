import type { KeyHelp } from './topics';

export const en: KeyHelp = {
  lengths: {
    title: 'Feet and inches',
    text: 'Key the number, then its unit. A number after feet is inches, so the last Inch is optional. Press a unit twice for square, and three times for cubic. An answer is in feet if you typed feet anywhere.',
    formula: ['1 ft = 12 in', '1 in = 25.4 mm'],
  },
  fractions: {
    title: 'Fractions',
    text: 'Key the top, /, then the bottom. A fraction that a tape has is inches, and any other, such as 5 / 12, is a plain quotient. With a unit in the value, 3 1 / 2 is three and a half; where the digits could split two ways, press Inch before the fraction. Leave out the bottom to use the resolution in Settings.',
    formula: ['3 Inch 1 / 2 = 3-1/2 in', '3 / = 3/16 in, at 1/16'],
  },
  metric: {
    title: 'Metric lengths',
    text: 'Key the number, then m, cm or mm. The parts of one length add up. When everything is metric, the answer is in the first unit you typed.',
    formula: ['1 m = 100 cm = 1000 mm'],
  },
  convert: {
    title: 'Conv',
    text: 'Conv, then a unit, converts the value shown. Feet and Inch give fractions first, unless the display already shows that unit in fractions: then they give decimals. Conv, then the degrees key, switches between D:M:S and decimal degrees.',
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
    text: 'Works out the expression and adds it to History. An operator next goes on from the full value, not the rounded one, and a number starts a new calculation, with no need for Clear. Long-press the answer to save it.',
    formula: ['( ), then powers and roots, then × ÷, then + −'],
  },
  tape: {
    title: 'The tape',
    text: 'Tap the display to see each length that was added or subtracted, with the total so far. Tap a line to key it again or remove it, and the total follows. An operator after = goes on with the same tape, under a subtotal.',
    formula: ['so far = the line above + this line'],
  },
  percent: {
    title: 'Percent',
    text: 'Fn, then ÷. After + or − it is that share of the total so far. Anywhere else it is a hundredth.',
    formula: ['120 + 10% = 120 + 12', '200 × 15% = 30'],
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
    text: 'Acts at once on the value shown. With none, after Clear or an operator, it waits for the next. The square root of an area and the cube root of a volume are lengths. The cube root is Fn, then √.',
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
    text: "Store keeps the value shown, with its unit, even after the app closes, and offers Undo if that replaces one. Storing zero empties the memory. Recall enters it. In a panel, Recall takes the calculator's display instead.",
    formula: ['Recall = the last value stored'],
  },
  backspace: {
    title: 'Backspace',
    text: 'Takes back the last key, whatever it did, even if that was nothing. Two take back two. It leaves an answer alone, and offers to undo its =.',
    formula: ['one press = one key back'],
  },
  clear: {
    title: 'Clear',
    text: 'Empties the whole expression, and offers Undo if that held more than one value. The memory, History and the panels keep their values.',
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
};
