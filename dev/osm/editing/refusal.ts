/** Ends a request with this status, and the message as plain text. */
export class Refusal extends Error {
  readonly statusCode: number;

  constructor(statusCode: number, message = '') {
    super(message);
    this.statusCode = statusCode;
  }
}
