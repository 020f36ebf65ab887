import { createElement, useEffect, useSyncExternalStore, type ComponentType } from 'react';
import type { QrScannerProps } from '../../mobile/src/device/Device';
import type { FakeStateStore } from './fakeState';

/** Returns a scanner that shows `Picture`, and `scanQr`, which holds a code in front of it. */
export function createFakeQrScanner(
  store: FakeStateStore,
  Picture?: ComponentType<QrScannerProps>,
) {
  const listeners = new Set<(content: string) => void>();

  function QrScanner(props: QrScannerProps) {
    const { isActive, onScan, onError } = props;
    const isBroken = useSyncExternalStore(store.subscribe, () => store.getState().isCameraBroken);
    useEffect(() => {
      if (isBroken) onError();
    }, [isBroken, onError]);
    useEffect(() => {
      if (!isActive) return;
      listeners.add(onScan);
      return () => void listeners.delete(onScan);
    }, [isActive, onScan]);
    return Picture ? createElement(Picture, props) : null;
  }

  return { QrScanner, scanQr: (content: string) => listeners.forEach(onScan => onScan(content)) };
}
