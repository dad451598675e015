// Cuts Inter and the icon fonts down to what Sabo shows: npx tsx scripts/build-fonts.mts
import type { Buffer } from 'node:buffer';
import { readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);
const subsetFont: (
  font: Buffer,
  text: string,
  options: object,
) => Promise<Buffer> = require('subset-font');

const ICON_SETS = '@expo/vector-icons/build/vendor/react-native-vector-icons';

const ICONS = `add alert-circle-outline arrow-down arrow-up calendar-number-outline calendar-outline
  cash cash-outline checkmark checkmark-circle chevron-down chevron-up close close-circle
  cloud-offline-outline earth-outline ellipse-outline flask-outline heart-outline leaf leaf-outline
  location navigate open-outline partly-sunny partly-sunny-outline people-outline refresh-outline
  reorder-two-outline search settings settings-outline star star-outline stats-chart-outline
  sunny-outline thermometer-outline time-outline trash-outline trending-down walk-outline warning
  water-outline`.split(/\s+/);

// Latin with its accents, and Cyrillic with the Uzbek and Kazakh letters. The phone's own font
// draws any other script in a searched place's name.
const LETTERS = [
  characters(0x20, 0x7e),
  characters(0xa0, 0x17f),
  characters(0x400, 0x45f),
  'ҒғҚқҲҳҢңҮүҰұӘәӨөƏəȘșȚțʻʼ‘’“”–—−…₂₃',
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

/** Returns each icon's code point. */
async function cutIcons(set: string, name: string, icons: string[]): Promise<[string, number][]> {
  const codePoints: Record<string, number> = require(`${ICON_SETS}/glyphmaps/${set}.json`);
  const kept = icons.map((icon): [string, number] => {
    if (!codePoints[icon]) throw new Error(`${set} has no icon named "${icon}"`);
    return [icon, codePoints[icon]];
  });
  await cut(
    `${ICON_SETS}/Fonts/${set}.ttf`,
    name,
    String.fromCodePoint(...kept.map(([, code]) => code)),
  );
  return kept;
}

// The thin weight draws only the big temperature.
await cut(inter('200ExtraLight'), 'Inter-ExtraLight', '0123456789−—°');
await cut(inter('400Regular'), 'Inter-Regular', LETTERS);
await cut(inter('600SemiBold'), 'Inter-SemiBold', LETTERS);

const glyphs = Object.fromEntries([
  ...(await cutIcons('Ionicons', 'Icons', ICONS)),
  // Ionicons has no wind.
  ...(await cutIcons('Feather', 'WindIcon', ['wind'])),
]);
writeFileSync('assets/fonts/icons.json', `${JSON.stringify(glyphs, null, 2)}\n`);
