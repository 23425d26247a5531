import { withIoErrorCode } from './codedErrors';

export function createDisplay({ haptics, hdrDisplay, keepAwake, platform }) {
  return withIoErrorCode({
    isHdrSupported: () => hdrDisplay.isHdrSupported(),
    setHdrEnabled: (isEnabled) => hdrDisplay.setHdrEnabled(isEnabled),
    // On Android, selectionAsync needs the VIBRATE permission and ignores the system's setting.
    playHaptic: () =>
      platform.OS === 'android'
        ? haptics.performAndroidHapticsAsync('clock-tick')
        : haptics.selectionAsync(),
    setKeepAwake: (tag, isEnabled) =>
      isEnabled ? keepAwake.activateKeepAwakeAsync(tag) : keepAwake.deactivateKeepAwake(tag),
  });
}
