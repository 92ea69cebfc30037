/** Cuts the fonts down to the characters and icons in use. The results are checked in. */
import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import subsetFont from 'subset-font';

const INTER = 'node_modules/@expo-google-fonts/inter';
const ICONS = 'node_modules/@react-native-vector-icons/material-design-icons';

const span = (first, last) =>
  String.fromCodePoint(
    ...Array.from({ length: last - first + 1 }, (_, index) => first + index),
  );
const CHARACTERS = `${span(0x20, 0x7e)}${span(0xa0, 0xff)}πθρΣ√−⁻₁₂‘’“”–—…′″≈↓₀ε≥≤`;

for (const [name, weight] of [
  ['Regular', 400],
  ['SemiBold', 600],
]) {
  const font = readFileSync(
    `${INTER}/${weight}${name}/Inter_${weight}${name}.ttf`,
  );
  const cut = targetFormat =>
    subsetFont(font, CHARACTERS, { targetFormat, noLayoutClosure: true });
  writeFileSync(`assets/fonts/Inter-${name}.ttf`, await cut('sfnt'));
  writeFileSync(`web/fonts/Inter-${name}.woff2`, await cut('woff2'));
}
copyFileSync(`${INTER}/LICENSE_FONT`, 'assets/fonts/Inter-LICENSE.txt');

const readJson = path => JSON.parse(readFileSync(path, 'utf8'));
const allGlyphs = readJson(`${ICONS}/glyphmaps/MaterialDesignIcons.json`);
const glyphs = Object.fromEntries(
  Object.keys(readJson('assets/icons.json')).map(name => [
    name,
    allGlyphs[name],
  ]),
);
writeFileSync('assets/icons.json', `${JSON.stringify(glyphs, null, 2)}\n`);
writeFileSync(
  'web/fonts/MaterialDesignIcons.woff2',
  await subsetFont(
    readFileSync(`${ICONS}/fonts/MaterialDesignIcons.ttf`),
    String.fromCodePoint(...Object.values(glyphs)),
    { targetFormat: 'woff2' },
  ),
);
