// Cuts Inter and the icon fonts down to what Sabo shows: npx tsx scripts/build-fonts.mts
import type { Buffer } from 'node:buffer';
import { readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import type { Path } from 'opentype.js';

const require = createRequire(import.meta.url);
const opentype: typeof import('opentype.js') = require('opentype.js');
const subsetFont: (
  font: Buffer,
  text: string,
  options: object,
) => Promise<Buffer> = require('subset-font');

const ICON_SETS = '@expo/vector-icons/build/vendor/react-native-vector-icons';

const ICONS = `add alert-circle-outline arrow-down arrow-up calendar-number-outline calendar-outline
  cash cash-outline checkmark checkmark-circle chevron-down chevron-up close close-circle
  cloud-offline-outline earth-outline ellipse-outline flask-outline heart-outline leaf leaf-outline
  location navigate partly-sunny partly-sunny-outline people-outline refresh-outline
  reorder-two-outline search settings settings-outline snow-outline star star-outline
  stats-chart-outline sunny-outline thermometer-outline time-outline trash-outline trending-down
  trending-up umbrella-outline walk-outline warning-outline`.split(/\s+/);

// Latin with its accents, and Cyrillic with the Uzbek and Kazakh letters. The phone's own font
// draws any other script in a searched place's name.
const LETTERS = [
  characters(0x20, 0x7e),
  characters(0xa0, 0x17f),
  characters(0x400, 0x45f),
  'ҒғҚқҲҳҢңҮүҰұӘәӨөƏəȘșȚțʻʼ‘’“”‑–—−…₂₃↑↓',
].join('');

function characters(first: number, last: number): string {
  return String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, i) => first + i));
}

async function cut(source: string, name: string, text: string): Promise<void> {
  const font = readFileSync(require.resolve(source));
  const options = { targetFormat: 'truetype', keepFeatures: ['kern', 'tnum'], noHinting: true };
  writeFileSync(`assets/fonts/${name}.ttf`, await subsetFont(font, text, options));
}

function inter(weight: string): string {
  return `@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`;
}

function codePointOf(set: string, icon: string): number {
  const codePoints: Record<string, number> = require(`${ICON_SETS}/glyphmaps/${set}.json`);
  if (!codePoints[icon]) throw new Error(`${set} has no icon named "${icon}"`);
  return codePoints[icon];
}

const EM = 1000;
const DESCENT = 140;

/** An icon's outline, moved to the middle of the em. */
function outlineOf(set: string, icon: string): Path {
  const file = readFileSync(require.resolve(`${ICON_SETS}/Fonts/${set}.ttf`));
  const font = opentype.parse(new Uint8Array(file).buffer);
  const glyph = font.charToGlyph(String.fromCodePoint(codePointOf(set, icon)));
  const { x1, x2, y1, y2 } = glyph.getBoundingBox();
  const scale = EM / font.unitsPerEm;
  const options = { xScale: scale, yScale: -scale };
  return glyph.getPath(
    (EM - (x1 + x2) * scale) / 2,
    (EM - (y1 + y2) * scale) / 2 - DESCENT,
    EM,
    options,
  );
}

/** Points where a wind from this bearing blows. As a glyph, it needs no rotated view. */
function windArrow(degrees: number): Path {
  const path = new opentype.Path();
  const corners = [
    [180, 450],
    [45, 440],
    [0, 150],
    [-45, 440],
  ] as const;
  corners.forEach(([bearing, reach], corner) => {
    const radians = ((degrees + bearing) * Math.PI) / 180;
    path[corner ? 'lineTo' : 'moveTo'](
      EM / 2 + reach * Math.sin(radians),
      EM / 2 - DESCENT + reach * Math.cos(radians),
    );
  });
  path.close();
  return path;
}

// The thin weight draws only the big temperature.
await cut(inter('200ExtraLight'), 'Inter-ExtraLight', '0123456789−—°');
await cut(inter('400Regular'), 'Inter-Regular', LETTERS);
await cut(inter('600SemiBold'), 'Inter-SemiBold', LETTERS);

const ionicons = ICONS.map((name) => ({ name, unicode: codePointOf('Ionicons', name) }));
await cut(
  `${ICON_SETS}/Fonts/Ionicons.ttf`,
  'Icons',
  String.fromCodePoint(...ionicons.map(({ unicode }) => unicode)),
);

// What Ionicons lacks.
const weatherIcons = [
  { name: 'wind', path: outlineOf('Feather', 'wind') },
  { name: 'humidity', path: outlineOf('MaterialCommunityIcons', 'heat-wave') },
  { name: 'fog', path: outlineOf('MaterialCommunityIcons', 'weather-fog') },
  ...['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'].map((point, step) => ({
    name: `from-${point}`,
    path: windArrow(step * 45),
  })),
].map(({ name, path }, position) => ({
  name: `weather-${name}`,
  path,
  unicode: 0xe000 + position,
}));

const weatherFont = new opentype.Font({
  familyName: 'WeatherIcons',
  styleName: 'Regular',
  unitsPerEm: EM,
  ascender: EM - DESCENT,
  descender: -DESCENT,
  glyphs: [{ name: '.notdef', path: new opentype.Path() }, ...weatherIcons].map(
    (glyph) => new opentype.Glyph({ ...glyph, advanceWidth: EM }),
  ),
});
writeFileSync('assets/fonts/WeatherIcons.otf', new Uint8Array(weatherFont.toArrayBuffer()));

const glyphs = Object.fromEntries(
  [...ionicons, ...weatherIcons].map(({ name, unicode }) => [name, unicode]),
);
writeFileSync('assets/fonts/icons.json', `${JSON.stringify(glyphs, null, 2)}\n`);
