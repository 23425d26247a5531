import { withIoErrorCode } from './codedErrors';

const GPS_REDACTION_API_LEVEL = 29;
const STATUSES_BY_RESULT = { granted: 'granted', denied: 'denied', never_ask_again: 'blocked' };

export function createPermissions({ platform, permissionsAndroid, linking }) {
  const isRequired = platform.OS === 'android' && platform.Version >= GPS_REDACTION_API_LEVEL;
  // Android reveals that it will not ask again only in its answer to a request.
  let isBlocked = false;

  async function getMediaLocationStatus() {
    if (!isRequired) {
      return 'notRequired';
    }
    if (await permissionsAndroid.check(permissionsAndroid.PERMISSIONS.ACCESS_MEDIA_LOCATION)) {
      return 'granted';
    }
    return isBlocked ? 'blocked' : 'denied';
  }

  async function requestMediaLocation() {
    if (!isRequired) {
      return 'notRequired';
    }
    const { ACCESS_MEDIA_LOCATION } = permissionsAndroid.PERMISSIONS;
    const status = STATUSES_BY_RESULT[await permissionsAndroid.request(ACCESS_MEDIA_LOCATION)];
    isBlocked = status === 'blocked';
    return status;
  }

  return withIoErrorCode({
    getMediaLocationStatus,
    requestMediaLocation,
    openSettings: () => linking.openSettings(),
  });
}
