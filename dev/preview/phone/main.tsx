import type { TextDirection } from '@klarzeit/common';
import { useState } from 'react';
import { createRoot } from 'react-dom/client';
import { Appearance, View } from 'react-native';
import initSqlJs from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm.wasm?url';
import { App } from '../../../mobile/src/App';
import { createFakeDevice } from '../../fake-device/createFakeDevice';
import { dispatchToShell, type Display } from '../events';
import { DrawnCamera, DrawnSiteMap } from './drawings';
import './phone.css';

const fakeDevice = createFakeDevice({
  sql: await initSqlJs({ locateFile: () => sqlWasmUrl }),
  persistence: localStorage,
  apiBaseUrl: `${location.origin}/api`,
  localeTags: navigator.languages,
  QrScanner: DrawnCamera,
  SiteMap: DrawnSiteMap,
});

function Phone() {
  const [direction, setDirection] = useState<TextDirection>('ltr');
  const [device] = useState({ ...fakeDevice, layout: { setDirection } });
  // react-native-web resolves start and end from `dir`, a prop that React Native's types lack.
  const webProps = { dir: direction };
  return (
    <View {...webProps} style={{ flex: 1 }}>
      <App device={device} />
    </View>
  );
}

function setDisplay({ isDark, hasLargeText }: Display) {
  Appearance.setColorScheme(isDark ? 'dark' : 'light');
  document.body.classList.toggle('large-text', hasLargeText);
}

createRoot(document.getElementById('root') as HTMLElement).render(<Phone />);
dispatchToShell('phone-started', { controls: fakeDevice.controls, setDisplay });
