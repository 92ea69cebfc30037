import { defineWords } from '../../../forms/define/words';

export const words = defineWords(
  {
    name: 'Ratios',
    needs: 'Type any one.',
    help: {
      title: 'Trig ratios',
      text: 'Gives the sine, cosine and tangent of an angle, or the angle from any one of them, also in D:M:S.',
      formula: ['sin² θ + cos² θ = 1', 'tan θ = sin θ ÷ cos θ'],
    },
    fields: {
      angle: ['Angle'],
      sin: ['Sine'],
      cos: ['Cosine'],
      tan: ['Tangent'],
      dms: ['Angle in D:M:S'],
    },
    notes: {
      noTangent: ['No tangent', 'A right angle has none.'],
    },
  },
  {
    name: 'Razones',
    needs: 'Escriba un valor.',
    help: {
      title: 'Razones trigonométricas',
      text: 'Da el seno, el coseno y la tangente de un ángulo, o el ángulo a partir de uno de ellos, también en G:M:S.',
      formula: ['sin² θ + cos² θ = 1', 'tan θ = sin θ ÷ cos θ'],
    },
    fields: {
      angle: ['Ángulo'],
      sin: ['Seno'],
      cos: ['Coseno'],
      tan: ['Tangente'],
      dms: ['Ángulo en G:M:S'],
    },
    notes: {
      noTangent: ['Sin tangente', 'Un ángulo recto no la tiene.'],
    },
  },
);
