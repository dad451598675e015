import * as v from 'valibot';

import { currentTime } from '../clock';
import { isMostlyPresent, isPresent } from '../numbers';
import type { Rate, RateSet } from '../rates/types';
import { CalendarDate, CurrencyCode, Nominal, Price, PriceChange } from '../schemas';

import { getJson } from './http';

const URL = 'https://cbu.uz/uz/arkhiv-kursov-valyut/json/';
const MOST_ROWS = 1000;

// `Number` alone would read an empty string as 0.
const Decimal = v.pipe(v.string(), v.decimal(), v.transform(Number), v.finite());
const Name = v.fallback(v.pipe(v.string(), v.trim(), v.maxLength(80)), '');

const Row = v.object({
  Ccy: CurrencyCode,
  CcyNm_UZ: Name,
  CcyNm_RU: Name,
  CcyNm_EN: Name,
  Nominal: v.pipe(Decimal, Nominal),
  Rate: v.pipe(Decimal, Price),
  Diff: v.fallback(
    v.pipe(
      Decimal,
      v.transform((change) => v.parse(PriceChange, change)),
    ),
    null,
  ),
  Date: v.pipe(
    v.string(),
    v.transform((dayFirst) => dayFirst.split('.').reverse().join('-')),
    CalendarDate,
  ),
});

const Answer = v.pipe(v.array(v.unknown()), v.nonEmpty(), v.maxLength(MOST_ROWS));

/** The bank types quotation marks for Uzbek's two apostrophes, and some spaces that cannot wrap. */
function tidyUzbek(name: string): string {
  return name
    .replace(/([og])[‘’'`]/gi, '$1ʻ')
    .replace(/[‘’'`]/g, 'ʼ')
    .replace(/\s+/g, ' ');
}

function rateOf(row: v.InferOutput<typeof Row>): Rate {
  return {
    code: row.Ccy,
    nameUz: tidyUzbek(row.CcyNm_UZ) || row.Ccy,
    nameRu: row.CcyNm_RU || row.Ccy,
    nameEn: row.CcyNm_EN || row.Ccy,
    nominal: row.Nominal,
    rate: row.Rate,
    diff: row.Diff,
  };
}

export async function fetchRates(): Promise<RateSet> {
  const checked = v.parse(Answer, await getJson(URL)).map((row) => v.safeParse(Row, row));
  const listed = checked.map((row) => (row.success ? row.output : null));
  const rows = listed.filter(isPresent);
  // A few bad rows cost only themselves.
  if (!rows[0] || !isMostlyPresent(listed)) {
    throw new Error('Most rows are unusable', { cause: checked.find((row) => !row.success) });
  }
  const oncePerCode = new Map(rows.map((row) => [row.Ccy, rateOf(row)]));
  return { rateDate: rows[0].Date, fetchedAt: currentTime(), rows: [...oncePerCode.values()] };
}
