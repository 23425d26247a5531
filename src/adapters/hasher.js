import { withIoErrorCode } from './codedErrors';

export function createHasher({ crypto }) {
  return withIoErrorCode({
    hashBytes: (bytes) => crypto.createHash('sha256').update(bytes).digest('hex'),
  });
}
