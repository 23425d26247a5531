import { withIoErrorCode } from './codedErrors';

export function createDisplay({ hdrDisplay, keepAwake }) {
  return withIoErrorCode({
    isHdrSupported: () => hdrDisplay.isHdrSupported(),
    setHdrEnabled: (isEnabled) => hdrDisplay.setHdrEnabled(isEnabled),
    setKeepAwake: (tag, isEnabled) =>
      isEnabled ? keepAwake.activateKeepAwakeAsync(tag) : keepAwake.deactivateKeepAwake(tag),
  });
}
