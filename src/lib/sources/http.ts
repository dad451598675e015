import axios from 'axios';

import { SECOND } from '../calendar';

import { BusyError } from './BusyError';

const TIMEOUT = 10 * SECOND;

// Real answers stay under 60 kB. Parsing megabytes would freeze a cheap phone.
const LONGEST_ANSWER = 500_000;

const BUSY_STATUSES = [429, 503];

export type Params = Record<string, string | number | undefined>;

/** `Retry-After` holds either seconds or a date. */
function waitOf(retryAfter: string = ''): number {
  return Number(retryAfter) * SECOND || Date.parse(retryAfter) - Date.now() || 0;
}

export async function getJson(
  url: string,
  params: Params = {},
  signal?: AbortSignal,
): Promise<unknown> {
  const { data, status, headers } = await axios.get<string>(url, {
    params,
    signal,
    timeout: TIMEOUT,
    responseType: 'text',
    // A phone would otherwise keep and send the providers' cookies.
    withCredentials: false,
    validateStatus: null,
  });
  if (BUSY_STATUSES.includes(status)) throw new BusyError(waitOf(headers['retry-after']));
  if (status !== 200) throw new Error(`The service answered with status ${status}`);
  if (data.length > LONGEST_ANSWER) throw new Error('The answer is too large to be real');
  return JSON.parse(data);
}
