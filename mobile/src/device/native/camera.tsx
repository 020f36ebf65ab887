import { useEffect, useSyncExternalStore } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { PERMISSIONS } from 'react-native-permissions';
import {
  Camera as VisionCamera,
  useCameraDevice,
  useCodeScanner,
} from 'react-native-vision-camera';
import type { Camera, QrScannerProps } from '../Device';
import { appState } from './appState';
import { createPermission } from './permission';

/** Android can list its cameras a moment after the first render. */
const cameraListTimeoutMs = 3000;

function QrScanner({ isActive, isTorchOn, onScan, onError }: QrScannerProps) {
  const device = useCameraDevice('back');
  // The system takes the camera from an app in the background, which would count as an error.
  const isForeground = useSyncExternalStore(appState.subscribe, appState.isForeground);
  const codeScanner = useCodeScanner({
    codeTypes: ['qr'],
    onCodeScanned(codes) {
      const content = codes.find(code => code.value)?.value;
      if (content) onScan(content);
    },
  });

  useEffect(() => {
    if (device) return;
    const timeoutId = setTimeout(onError, cameraListTimeoutMs);
    return () => clearTimeout(timeoutId);
  }, [device, onError]);

  if (!device) return null;
  return (
    <VisionCamera
      style={StyleSheet.absoluteFill}
      device={device}
      isActive={isActive && isForeground}
      // Switching on a missing torch is a camera error.
      torch={isTorchOn && device.hasTorch ? 'on' : 'off'}
      codeScanner={codeScanner}
      onError={() => onError()}
    />
  );
}

export function createCamera(): Camera {
  const permission = Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;
  return { ...createPermission([permission]), QrScanner };
}
