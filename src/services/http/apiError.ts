import type { ErrorBody, FieldMessages } from '@quoin/contract/common';

const MESSAGES = {
  /** No answer from our server: no signal, a timeout, or a Wi-Fi login page in the way. */
  unreachable: 'The server cannot be reached. Check your connection and try again.',
  /** A 4xx other than 401 and 409. */
  refused: 'The server refused this.',
  conflict: 'Someone else changed this first.',
  /** A 5xx, or an answer that is not what the contract promises. */
  fault: 'The server had a problem. Try again in a moment.',
  unauthorised: 'Session expired, sign in again',
};

export type ApiErrorKind = keyof typeof MESSAGES;

/** Every way a call can fail. `message` is fit to show. */
export class ApiError extends Error {
  readonly kind: ApiErrorKind;
  readonly status: number | undefined;
  readonly code: string | undefined;
  readonly fields: FieldMessages;
  /** On a conflict, the record as it is now. */
  readonly current: unknown;

  constructor(kind: ApiErrorKind, details: Partial<ErrorBody> & { status?: number } = {}) {
    super(details.message ?? MESSAGES[kind]);
    this.name = 'ApiError';
    this.kind = kind;
    this.status = details.status;
    this.code = details.code;
    this.fields = details.fields ?? {};
    this.current = details.current;
  }
}

export function isApiError<Kind extends ApiErrorKind>(
  error: unknown,
  kind: Kind,
): error is ApiError & { kind: Kind } {
  return error instanceof ApiError && error.kind === kind;
}

export function kindOfStatus(status: number): ApiErrorKind {
  if (status === 401) return 'unauthorised';
  if (status === 409) return 'conflict';
  return status >= 400 && status < 500 ? 'refused' : 'fault';
}
