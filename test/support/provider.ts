import axios, { AxiosError } from 'axios';

import { answerTo } from './answers';

/**
 * Answers axios in place of the network, and returns the URLs asked for.
 * `reply` gets the usual answer, and gives a body, an HTTP status or `HANG`.
 */
export function provide(reply = (answer) => answer, headers = {}) {
  const asked = [];
  axios.defaults.adapter = async (config) => {
    const url = new URL(axios.getUri(config));
    asked.push(url);
    const body = reply(answerTo(url, Date.now()));
    if (body === HANG)
      await new Promise((resolve) => config.timeout && setTimeout(resolve, config.timeout));
    if (body === HANG) throw new AxiosError('The request timed out');
    return {
      status: typeof body === 'number' ? body : 200,
      headers,
      config,
      data: typeof body === 'string' ? body : JSON.stringify(body),
    };
  };
  return asked;
}

export const HANG = Symbol('hang');
