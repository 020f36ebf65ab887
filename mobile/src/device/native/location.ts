import Geolocation, { type GeolocationResponse } from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { PERMISSIONS } from 'react-native-permissions';
import type { Location, Position, Unsubscribe } from '../Device';
import { createPermission } from './permission';

/** A position this accurate ends the request at once. */
const sufficientAccuracyM = 50;
/** The request ends this long before the caller's deadline, so that its result still counts. */
const deadlineMarginMs = 1000;
const maxPositionAgeMs = 15_000;

type PositionListener = { onResponse(response: GeolocationResponse): void; onEnd(): void };

/** Asks GPS and the network provider together: indoors, or with approximate permission, GPS fails. */
function observeAndroidPositions(listener: PositionListener, timeout: number): Unsubscribe {
  const requests = [true, false].map(enableHighAccuracy =>
    new Promise<GeolocationResponse>((resolve, reject) =>
      Geolocation.getCurrentPosition(resolve, reject, {
        enableHighAccuracy,
        maximumAge: 0,
        timeout,
      }),
    ).then(listener.onResponse),
  );
  void Promise.allSettled(requests).then(listener.onEnd);
  // A single request can't be cancelled; it ends at its timeout.
  return () => {};
}

/** Watches, because Core Location first delivers its cached position, whatever maximumAge says. */
function observeIosPositions(listener: PositionListener): Unsubscribe {
  const watchId = Geolocation.watchPosition(
    response => {
      const isFresh = Date.now() - response.timestamp <= maxPositionAgeMs;
      const isValid = response.coords.accuracy >= 0;
      if (isFresh && isValid) listener.onResponse(response);
    },
    error => {
      if (error.code === error.PERMISSION_DENIED) listener.onEnd();
    },
    { enableHighAccuracy: true, distanceFilter: 0 },
  );
  return () => Geolocation.clearWatch(watchId);
}

function toPosition({ coords, mocked }: GeolocationResponse & { mocked?: boolean }): Position {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    mocked: mocked === true,
  };
}

function findBestPosition(timeoutMs: number): Promise<Position | null> {
  const observePositions = Platform.OS === 'ios' ? observeIosPositions : observeAndroidPositions;
  return new Promise(resolve => {
    const deadline = Date.now() + timeoutMs;
    let bestPosition: Position | null = null;

    function endRequest(): void {
      clearTimeout(timeoutId);
      unsubscribe();
      resolve(bestPosition);
    }

    function keepBestPosition(response: GeolocationResponse): void {
      // No timer runs while the app is suspended, and a later position is not that of the event.
      if (Date.now() > deadline) return endRequest();
      const position = toPosition(response);
      if (!bestPosition || position.accuracyM < bestPosition.accuracyM) bestPosition = position;
      if (position.accuracyM <= sufficientAccuracyM) endRequest();
    }

    const timeoutId = setTimeout(endRequest, timeoutMs);
    const unsubscribe = observePositions(
      { onResponse: keepBestPosition, onEnd: endRequest },
      timeoutMs,
    );
  });
}

export function createLocation(): Location {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    locationProvider: 'android',
  });
  const permission = createPermission(
    Platform.OS === 'ios'
      ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
      : [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION, PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION],
  );
  let pendingPosition: Promise<Position | null> | null = null;

  return {
    ...permission,
    async getPosition(timeoutMs) {
      if ((await permission.getPermission()) !== 'granted') return null;
      // Overlapping calls share one request: the library reuses the ids of overlapping watches.
      pendingPosition ??= findBestPosition(timeoutMs - deadlineMarginMs).finally(() => {
        pendingPosition = null;
      });
      return pendingPosition;
    },
  };
}
