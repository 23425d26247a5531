import { withIoErrorCode } from './codedErrors';

export function createKeyValueStorage({ asyncStorage }) {
  return withIoErrorCode({
    getItem: (key) => asyncStorage.getItem(key),
    setItem: (key, value) => asyncStorage.setItem(key, value),
    removeItem: (key) => asyncStorage.removeItem(key),
  });
}
