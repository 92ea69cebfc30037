/** Draws the app's icon, a rule under a fan wheel, at every size that the three platforms ask for. */
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { launch } from '../e2e/browser.mjs';

const blades = [0, 90, 180, 270].map(
  turn =>
    `<path transform="rotate(${turn})" d="M-2 -5C-12 -10 -10 -22 1 -22C11 -22 12 -15 7 -11C4 -9 3 -7 3 -5Z"/>`,
);
const marks = [7, 4, 5.5, 4, 7, 4, 5.5, 4, 7].map(
  (height, index) =>
    `<rect x="${29.2 + index * 5}" y="65" width="1.6" height="${height}"/>`,
);

/** `inset` crops the margin that Android's adaptive icons and maskable web icons need. */
const drawing = ({ inset, corner = 0 }) => {
  const side = 100 - 2 * inset;
  return `<svg viewBox="${inset} ${inset} ${side} ${side}" style="display:block">
    <rect x="${inset}" y="${inset}" width="${side}" height="${side}" rx="${corner * side}" fill="#0B57B8"/>
    <g transform="translate(50 40)" fill="#FFF">${blades.join('')}<circle r="3.2"/></g>
    <rect x="25" y="65" width="50" height="12" rx="1.5" fill="#FFCB7D"/>
    <g fill="#14181F">${marks.join('')}</g>
  </svg>`;
};

const RES = 'android/app/src/main/res';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const icons = [
  ['web/public/icon-192.png', 192, { inset: 8 }],
  ['web/public/icon-512.png', 512, { inset: 0 }],
  [
    'ios/TradeMath/Images.xcassets/AppIcon.appiconset/icon.png',
    1024,
    { inset: 8 },
  ],
  ...Object.entries(DENSITIES).flatMap(([name, scale]) => [
    [
      `${RES}/mipmap-${name}/ic_launcher.png`,
      48 * scale,
      { inset: 8, corner: 0.2 },
    ],
    [
      `${RES}/mipmap-${name}/ic_launcher_round.png`,
      48 * scale,
      { inset: 4, corner: 0.5 },
    ],
    [
      `${RES}/mipmap-${name}/ic_launcher_foreground.png`,
      108 * scale,
      { inset: -13 },
    ],
  ]),
];

const browser = await launch();
const page = await browser.newPage();
for (const [path, size, shape] of icons) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`<body style="margin:0">${drawing(shape)}`);
  mkdirSync(dirname(path), { recursive: true });
  // Only a rounded icon gets an alpha channel, which the App Store refuses.
  writeFileSync(
    path,
    await page.screenshot({ omitBackground: 'corner' in shape }),
  );
}
await browser.close();
