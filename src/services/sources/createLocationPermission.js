import { EVENTS } from '@/core/events';

/** Android zeroes the GPS tags in everything it reads until ACCESS_MEDIA_LOCATION is granted. */
export function createLocationPermission({ permissions, events }) {
  let status = 'notRequired';

  function hasLocationAccess() {
    return status === 'granted' || status === 'notRequired';
  }

  function applyStatus(nextStatus) {
    if (nextStatus !== status) {
      status = nextStatus;
      events.emit(EVENTS.sourcesChanged);
    }
  }

  async function refreshLocationAccess() {
    applyStatus(await permissions.getMediaLocationStatus());
  }

  /** Asks, or opens the system settings when Android no longer shows the prompt. */
  async function requestLocationAccess() {
    applyStatus(await permissions.requestMediaLocation());
    if (status === 'blocked') {
      await permissions.openSettings();
    } else if (status === 'granted') {
      events.emit(EVENTS.locationAccessGranted);
    }
    return hasLocationAccess();
  }

  return { hasLocationAccess, refreshLocationAccess, requestLocationAccess };
}
