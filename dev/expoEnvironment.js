/** Keeps Expo's CLI off the network. Without the headless flag it advertises itself over mDNS. */
module.exports.EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};
