import type { form as english } from '../en/form';

export const form: typeof english = {
  now: 'Actual',
  next: 'Nuevo',
  blank: 'vacío',
  solved: 'calculado',
  estimated: 'estimado',
  was: 'era',
  using: 'Con:',
  inputs: 'Datos',
  working: 'Cálculo',
  workingNote:
    'Las cifras se muestran redondeadas. Las cuentas se hacen sin redondear.',
  changeInputs: 'Cambiar datos',
  clearForm: 'Borrar datos',
  send: 'Enviar a la calculadora',
  typeOver: 'Escribir otro valor',
  sketch: 'Croquis',
  outOfScale: 'Sin escala',
  otherValues: 'los demás valores',
  weak: 'baja',
  odd: 'revísela',
  countOf: (count, total) => `${count} de ${total}`,
  notes: {
    needsMore: ['Aún falta: {names}'],
    notUsed: [
      'Sin usar: {names}',
      'Necesita otro valor, o hay uno que lo sustituye.',
    ],
    replaced: ['Se reemplazó un valor anterior', 'Era {were}.'],
    keptItems: [
      '{kept} de {count} son del cálculo anterior',
      'Para un trabajo nuevo, borre antes los datos.',
    ],
  },
};
