import { DAY, MINUTE, type IsoDate } from './calendar';
import { nextMidnight, TASHKENT, type Zone } from './zone';

export const REFRESH_GAP = 30 * MINUTE;

/** Weather and air are also due at the place's midnight, which brings a new last day. */
export function seriesDueAt({ fetchedAt, zone }: { fetchedAt: number; zone: Zone }): number {
  return Math.min(fetchedAt + REFRESH_GAP, nextMidnight(fetchedAt, zone));
}

/** Due once their date is over in Tashkent. The gap spares the bank a weekend of asking. */
export function ratesDueAt({
  fetchedAt,
  rateDate,
}: {
  fetchedAt: number;
  rateDate: IsoDate;
}): number {
  return Math.max(fetchedAt + REFRESH_GAP, Date.parse(rateDate) + DAY - TASHKENT.offset);
}
