/** The provider was reached, and asks for fewer requests. */
export class BusyError extends Error {
  /** The wait that it asks for, in milliseconds; 0 when it names none. */
  readonly retryAfter: number;

  constructor(retryAfter: number = 0) {
    super('The service is busy, or its limit is used up');
    this.retryAfter = retryAfter;
  }
}
