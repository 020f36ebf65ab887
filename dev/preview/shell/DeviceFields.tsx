import { encodeSignInQr } from '@klarzeit/common';
import { useState, useSyncExternalStore } from 'react';
import type { PermissionStatus } from '../../../mobile/src/device/Device';
import type { DeviceControls } from '../events';
import { NumberField, Select, Toggle } from './fields';
import { PositionFields } from './PositionFields';

const permissionNames: Record<PermissionStatus, string> = {
  undetermined: 'Not asked yet',
  granted: 'Granted',
  denied: 'Denied',
};

const millisecondsPerMinute = 60_000;

export function DeviceFields({ controls }: { controls: DeviceControls }) {
  const state = useSyncExternalStore(controls.subscribe, controls.getState);
  const [code, setCode] = useState('');
  return (
    <>
      <fieldset>
        <legend>Phone</legend>
        <Toggle
          label="Offline"
          isOn={!state.isOnline}
          onChange={isOffline => controls.update({ isOnline: !isOffline })}
        />
        <Toggle
          label="Storage full"
          isOn={state.isDiskFull}
          onChange={isDiskFull => controls.update({ isDiskFull })}
        />
        <NumberField
          label="Clock offset (min)"
          value={state.clockOffsetMs / millisecondsPerMinute}
          onChange={minutes => controls.update({ clockOffsetMs: minutes * millisecondsPerMinute })}
        />
      </fieldset>
      <fieldset>
        <legend>Location</legend>
        <Select
          label="Location permission"
          options={permissionNames}
          value={state.locationPermission}
          onChange={locationPermission => controls.update({ locationPermission })}
        />
        <PositionFields
          position={state.position}
          onChange={position => controls.update({ position })}
        />
      </fieldset>
      <fieldset>
        <legend>Camera</legend>
        <Select
          label="Camera permission"
          options={permissionNames}
          value={state.cameraPermission}
          onChange={cameraPermission => controls.update({ cameraPermission })}
        />
        <Toggle
          label="Camera not available"
          isOn={state.isCameraBroken}
          onChange={isCameraBroken => controls.update({ isCameraBroken })}
        />
        <label>
          Code on the card
          <input value={code} onChange={event => setCode(event.target.value)} />
        </label>
        <div className="buttons">
          <button onClick={() => controls.scanQr(encodeSignInQr(code))}>Scan the card</button>
          <button onClick={() => controls.scanQr('https://example.org/')}>Scan another QR</button>
        </div>
      </fieldset>
    </>
  );
}
