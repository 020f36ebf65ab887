import { darkPalette, lightPalette } from '@klarzeit/common';
import { useEffect } from 'react';
import type { QrScannerProps, SiteMapProps } from '../../../mobile/src/device/Device';
import { dispatchToShell } from '../events';

/** Stands in for the camera picture. The control panel supplies the scans. */
export function DrawnCamera({ isTorchOn }: QrScannerProps) {
  const centerColor = isTorchOn ? '#8d9a93' : '#39453f';
  return (
    <div
      style={{ height: '100%', background: `radial-gradient(circle, ${centerColor}, #0d1210 75%)` }}
    />
  );
}

/** Stands in for the map with invented streets, and tells the control panel where the site is. */
export function DrawnSiteMap({ lat, lng, radiusM, isDark }: SiteMapProps) {
  const { surface, primary, tones } = isDark ? darkPalette : lightPalette;
  useEffect(
    () => dispatchToShell('site-shown', { lat, lng, radiusM, isDark }),
    [lat, lng, radiusM, isDark],
  );
  return (
    <svg viewBox="0 0 320 140" preserveAspectRatio="xMidYMid slice" width="100%" height="100%">
      <rect width="320" height="140" fill={tones.planned.fill} />
      <path d="M228 0h92v44l-84 10z" fill={tones.done.fill} />
      <path
        d="M0 92 320 50M0 28 220 0M60 0l22 140M222 0l22 140M138 0l10 72M76 118l244-6"
        stroke={surface}
        strokeWidth="8"
      />
      <circle cx="160" cy="70" r="52" fill={primary} fillOpacity="0.15" stroke={primary} />
      <circle cx="160" cy="70" r="8" fill={primary} stroke={surface} strokeWidth="3" />
    </svg>
  );
}
