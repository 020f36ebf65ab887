import type { SiteMapProps } from '../../mobile/src/device/Device';
import type { FakeDevice } from '../fake-device/createFakeDevice';

export type DeviceControls = FakeDevice['controls'];

export type Display = { isDark: boolean; hasLargeText: boolean };
export type RunningPhone = { controls: DeviceControls; setDisplay(display: Display): void };

/** What the app's frame tells the page around it. */
type PhoneEvents = { 'phone-started': RunningPhone; 'site-shown': SiteMapProps };

export function dispatchToShell<Name extends keyof PhoneEvents>(
  name: Name,
  detail: PhoneEvents[Name],
) {
  window.parent.dispatchEvent(new CustomEvent(name, { detail }));
}

export function subscribeToPhone<Name extends keyof PhoneEvents>(
  name: Name,
  listener: (detail: PhoneEvents[Name]) => void,
) {
  const handleEvent = (event: Event) => listener((event as CustomEvent<PhoneEvents[Name]>).detail);
  window.addEventListener(name, handleEvent);
  return () => window.removeEventListener(name, handleEvent);
}
