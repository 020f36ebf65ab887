import 'react-native-get-random-values';
import {
  API_URL,
  BUGSNAG_API_KEY,
  GOOGLE_MAPS_ANDROID_API_KEY,
  GOOGLE_MAPS_IOS_API_KEY,
} from '@env';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking, Platform, Vibration } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { version } from '../../../app.json';
import type { Device } from '../Device';
import { systemClock } from '../systemClock';
import { appState } from './appState';
import { createCamera } from './camera';
import { createCrashReports } from './crashReports';
import { keychain } from './keychain';
import { getLocaleTags, layout } from './locale';
import { createLocation } from './location';
import { createMaps } from './maps';
import { createNetwork } from './network';
import { createNotifications } from './notifications';
import { sqlite } from './sqlite';

const vibrationDurationMs = 40;

export function createNativeDevice(): Device {
  const mapsApiKey = Platform.OS === 'ios' ? GOOGLE_MAPS_IOS_API_KEY : GOOGLE_MAPS_ANDROID_API_KEY;
  return {
    // First, so that a failure in another adapter's set-up is reported.
    crashReports: createCrashReports(BUGSNAG_API_KEY),
    appVersion: version,
    sqlite,
    keychain,
    // The default instance keeps its files out of iCloud backups.
    storage: AsyncStorage,
    location: createLocation(),
    camera: createCamera(),
    maps: createMaps(mapsApiKey),
    network: createNetwork(API_URL),
    appState,
    notifications: createNotifications(),
    layout,
    clock: systemClock,
    getLocaleTags,
    createId: () => createUuid(),
    vibrate: () => Vibration.vibrate(vibrationDurationMs),
    openSettings: () => Linking.openSettings(),
  };
}
