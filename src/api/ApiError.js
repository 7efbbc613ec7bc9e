/** A failed request. message is written for the user; branch on code. */
export class ApiError extends Error {
  constructor({ status, code, message, fieldErrors = {} }) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.fieldErrors = fieldErrors;
  }

  /** True after a timeout, a lost connection or a 5xx: the call can be retried. */
  get isTransient() {
    return this.code === 'unreachable';
  }
}

export function createUnreachableError(status = 0) {
  return new ApiError({
    status,
    code: 'unreachable',
    message: "We can't reach Portside. Check your connection and try again.",
  });
}

/** @param {import('./schema').components['schemas']['Error'] | string} [body] */
export function createRefusalError(status, body) {
  // A proxy's refusal has no JSON body.
  const errors = body?.errors ?? [
    { code: 'refused', detail: "That didn't work. Please try again." },
  ];
  return new ApiError({
    status,
    code: errors[0].code,
    message: errors[0].detail,
    fieldErrors: Object.fromEntries(
      errors
        .filter(({ attr }) => attr)
        .map(({ attr, detail }) => [attr, detail]),
    ),
  });
}
