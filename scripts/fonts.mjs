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

// A name in a report may be in any Latin alphabet.
const IN_PDF =
  `${span(0x20, 0x7e)}${span(0xa0, 0x148)}${span(0x14a, 0x17f)}ȘșȚțƠơƯư${span(0x1ea0, 0x1ef9)}−‘’“”–—…′″•€™■□`.replace(
    '\xad',
    '',
  );
const pdfFonts = { characters: IN_PDF };

for (const [name, weight, style] of [
  ['Regular', 400, 'normal'],
  ['SemiBold', 600, 'bold'],
]) {
  const font = readFileSync(
    `${INTER}/${weight}${name}/Inter_${weight}${name}.ttf`,
  );
  const cut = (targetFormat, characters = CHARACTERS) =>
    subsetFont(font, characters, { targetFormat, noLayoutClosure: true });
  writeFileSync(`assets/fonts/Inter-${name}.ttf`, await cut('sfnt'));
  writeFileSync(`web/fonts/Inter-${name}.woff2`, await cut('woff2'));
  pdfFonts[style] = (await cut('sfnt', IN_PDF)).toString('base64');
}
writeFileSync('assets/pdfFonts.json', `${JSON.stringify(pdfFonts, null, 2)}\n`);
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
