import type { IsoDate } from '../calendar';
import type { Names } from '../language';
import type { Measure } from '../numbers';

export interface Rate extends Names {
  code: string;
  nominal: number;
  /** UZS for `nominal` units. */
  rate: number;
  /** The change in UZS since the bank's previous list. */
  diff: Measure;
}

export interface RateSet {
  /** The day on which the rates took effect. Over a weekend it is not today. */
  rateDate: IsoDate;
  fetchedAt: number;
  rows: Rate[];
}
