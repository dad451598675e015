import axios from 'axios';

import { SECOND } from '../calendar';

const TIMEOUT = 10 * SECOND;

// Real answers stay under 60 kB. Parsing megabytes would freeze a cheap phone.
const LONGEST_ANSWER = 500_000;

export type Params = Record<string, string | number>;

export async function getJson(
  url: string,
  params: Params = {},
  signal?: AbortSignal,
): Promise<unknown> {
  const { data } = await axios.get<string>(url, {
    params,
    signal,
    timeout: TIMEOUT,
    responseType: 'text',
    // A phone would otherwise keep and send the providers' cookies.
    withCredentials: false,
  });
  if (data.length > LONGEST_ANSWER) throw new Error('The answer is too large to be real');
  return JSON.parse(data);
}
