import * as Location from 'expo-location';

import { MINUTE, SECOND } from '../calendar';
import { rounded } from '../places/coordinates';
import type { Fix } from '../places/types';

const LONGEST_WAIT = 10 * SECOND;

const RECENT = 2 * MINUTE;

// What Android answers without Google Play services.
const NO_PROVIDER = 'ERR_LOCATION_REQUEST_REJECTED';

const POSITION_OPTIONS = {
  // A kilometre, which is all that Sabo keeps.
  accuracy: Location.Accuracy.Low,
  // Android would otherwise open a dialog of its own, at any launch.
  mayShowUserSettingsDialog: false,
  // A browser would otherwise accept a position of any age.
  maximumAge: RECENT,
};

/** A phone takes a new fix unless it is asked for the one that it has. */
async function position(): Promise<Location.LocationObject> {
  const known = await Location.getLastKnownPositionAsync({ maxAge: RECENT });
  return known ?? Location.getCurrentPositionAsync(POSITION_OPTIONS);
}

/** `getCurrentPositionAsync` has no timeout of its own. */
function positionInTime(): Promise<Location.LocationObject> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('No position in time')), LONGEST_WAIT);
    position()
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

async function takeFix(mayAsk: boolean): Promise<Fix> {
  // First, because with location switched off iOS reports the permission as denied.
  if (!(await Location.hasServicesEnabledAsync())) return { problem: 'off' };

  let permission = await Location.getForegroundPermissionsAsync();
  if (!permission.granted) {
    if (!mayAsk) return { problem: 'lapsed' };
    permission = await Location.requestForegroundPermissionsAsync();
  }
  if (permission.status !== Location.PermissionStatus.GRANTED) {
    return { problem: permission.canAskAgain ? 'denied' : 'blocked' };
  }

  const { coords } = await positionInTime();
  return { position: rounded({ lat: coords.latitude, lon: coords.longitude }) };
}

export function locate({ mayAsk }: { mayAsk: boolean }): Promise<Fix> {
  return takeFix(mayAsk).catch((error: { code?: unknown }): Fix => ({
    problem: error.code === NO_PROVIDER ? 'unavailable' : 'timeout',
  }));
}
