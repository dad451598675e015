// Writes the names by which a currency can be found: npx tsx scripts/build-currency-names.mts
// They are the Unicode CLDR's, as Node's `Intl` has them.
import { readFileSync, writeFileSync } from 'node:fs';

const LOCALES = ['uz', 'ru', 'en', 'en-GB'];

// What people say, and the CLDR does not. Model-written.
const EVERYDAY: Record<string, string[]> = {
  AED: ['Dubai', 'Дубай', 'Эмираты'],
  GBP: ['England', 'Britain', 'Англия'],
  KGS: ['Кыргызстан'],
  TRY: ['Turkey'],
  USD: ['American', 'Американский'],
};

function namesOf(code: string): string[] {
  const names = LOCALES.flatMap((locale) => [
    new Intl.DisplayNames(locale, { type: 'currency', fallback: 'none' }).of(code),
    // A currency's code starts with its country's.
    new Intl.DisplayNames(locale, { type: 'region', fallback: 'none' }).of(code.slice(0, 2)),
  ]);
  return [...new Set([...names, ...(EVERYDAY[code] ?? [])])].filter((name) => name !== undefined);
}

const listed: { code: string }[] = JSON.parse(readFileSync('dev/samples/currencies.json', 'utf8'));
const lines = listed.map(({ code }) => `  "${code}": ${JSON.stringify(namesOf(code))}`).sort();
writeFileSync('assets/currency-names.json', `{\n${lines.join(',\n')}\n}\n`);
