import { CATALOGUE } from './catalogue';
import { spoken } from './spoken';

const paths = (value, path = '') =>
  typeof value === 'object' && !Array.isArray(value)
    ? Object.entries(value).flatMap(([key, inner]) =>
        paths(inner, `${path}.${key}`),
      )
    : [path];

test('Spanish has every string that English has, and no other', () => {
  expect(paths(CATALOGUE.es).sort()).toEqual(paths(CATALOGUE.en).sort());
});

test.each([
  ['8 FT 1-1/4 IN', '8 feet 1 and 1/4 inches', '8 pies 1 y 1/4 pulgadas'],
  ['-1 FT 0-1/2 IN', 'minus 1 foot 1/2 inch', 'menos 1 pie 1/2 pulgada'],
  ['3 SQ FT', '3 square feet', '3 pies cuadrados'],
  [
    '30°15\'1"',
    '30 degrees 15 minutes 1 second',
    '30 grados 15 minutos 1 segundo',
  ],
  ['1.5E-7', '1.5 times ten to the minus 7', '1.5 por diez a la menos 7'],
  [
    '0.72 IN WC, 115.2%',
    '0.72 inches of water, 115.2 percent',
    '0.72 pulgadas de agua, 115.2 por ciento',
  ],
  ['70 °F', '70 degrees Fahrenheit', '70 grados Fahrenheit'],
  ['1200 RPM', '1200 RPM', '1200 RPM'],
])('%s is spoken in words', (text, english, spanish) => {
  expect([spoken(text, CATALOGUE.en), spoken(text, CATALOGUE.es)]).toEqual([
    english,
    spanish,
  ]);
});
