import * as Location from 'expo-location';

import { MINUTE, SECOND } from '../calendar';
import { rounded } from '../places/coordinates';
import type { Fix } from '../places/types';

const LONGEST_WAIT = 10 * SECOND;

const POSITION_OPTIONS = {
  accuracy: Location.Accuracy.Balanced,
  // Android would otherwise open a dialog of its own, at any launch.
  mayShowUserSettingsDialog: false,
  // A browser would otherwise accept a position of any age.
  maximumAge: MINUTE,
};

/** `getCurrentPositionAsync` has no timeout of its own. */
function positionInTime(): Promise<Location.LocationObject> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('No position in time')), LONGEST_WAIT);
    Location.getCurrentPositionAsync(POSITION_OPTIONS)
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
  // To the user, every other failure is the same thing: no position came.
  return takeFix(mayAsk).catch((): Fix => ({ problem: 'timeout' }));
}
