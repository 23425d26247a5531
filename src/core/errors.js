/** An error that screens map to translated text through `code`. `details` fills its placeholders. */
export class CodedError extends Error {
  constructor(code, message, { cause, details } = {}) {
    super(message, { cause });
    this.name = 'CodedError';
    this.code = code;
    this.details = details;
  }
}

/** Throws CANCELLED when `signal` is aborted. React Native's AbortSignal lacks throwIfAborted. */
export function throwIfCancelled(signal) {
  if (signal?.aborted) {
    throw new CodedError('CANCELLED', 'The task was cancelled through its signal');
  }
}

export function isCancellation(error) {
  return error.code === 'CANCELLED';
}
