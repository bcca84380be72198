import type { ErrorBody, FieldMessages } from '@quoin/contract/common';

/** A refusal whose message is fit to show a person. `details` join the reply's body. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: { fields?: FieldMessages; [name: string]: unknown } = {},
  ) {
    super(message);
  }

  get body(): ErrorBody {
    return { code: this.code, message: this.message, ...this.details };
  }
}

export function refused(message: string, fields?: FieldMessages) {
  return new ApiError(422, 'invalid', message, { fields });
}

export function busy(message = 'The server is busy. Try again in a moment.') {
  return new ApiError(503, 'busy', message, { retryAfter: 5 });
}
