// prettier-ignore
const LOOK_ALIKES: Record<string, string> = { a: 'а', c: 'с', e: 'е', o: 'о', p: 'р', x: 'х', y: 'у' };

// prettier-ignore
const LATIN: Record<string, string> = {
  а: 'a', б: 'b', в: 'v', г: 'g', д: 'd', е: 'e', ё: 'yo', ж: 'j', з: 'z', и: 'i', й: 'y',
  к: 'k', л: 'l', м: 'm', н: 'n', о: 'o', п: 'p', р: 'r', с: 's', т: 't', у: 'u', ф: 'f',
  х: 'x', ц: 'ts', ч: 'ch', ш: 'sh', щ: 'sh', ы: 'i', э: 'e', ю: 'yu', я: 'ya',
  ў: 'o', қ: 'q', ғ: 'g', ҳ: 'h', ş: 'sh', ç: 'ch', ı: 'i',
};

function respell(text: string, letters: Record<string, string>): string {
  return text.replace(/./g, (letter) => letters[letter] ?? letter);
}

/** The same for any case, script, accent or apostrophe: `Фарғона` and `Farg‘ona` give `fargona`. */
export function plainKey(text: string): string {
  const oneScriptPerWord = text
    .normalize('NFC')
    .toLowerCase()
    .replace(/\S+/g, (word) => (/[\u0400-\u04ff]/.test(word) ? respell(word, LOOK_ALIKES) : word));
  // Accents go last: stripping them first would turn й into и and ў into у.
  return respell(oneScriptPerWord, LATIN)
    .normalize('NFD')
    .replace(/[^a-z0-9]/g, '');
}

/** A name as it is written, and as people type it: with u for oʻ, and е for ё. */
export function spellings(name: string): string[] {
  return [
    ...new Set([
      name,
      name.replace(/oʻ/gi, 'u'),
      name.replace(/yo(?!ʻ)/gi, 'e').replace(/ё/gi, 'е'),
    ]),
  ];
}

/** Evens out the rival spellings of a plain key: `buxoro` and `bukhara` give `buhara`. */
export function looseKey(plain: string): string {
  return plain
    .replace(/dzh|dj|zh/g, 'j')
    .replace(/kh|x/g, 'h')
    .replace(/q/g, 'k')
    .replace(/ye/g, 'e')
    .replace(/o/g, 'a')
    .replace(/([a-z])\1/g, '$1');
}
