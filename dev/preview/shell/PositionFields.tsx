import { useEffect, useState } from 'react';
import type { SiteMapProps } from '../../../mobile/src/device/Device';
import { defaultPosition, type FakeState } from '../../fake-device/fakeState';
import { subscribeToPhone } from '../events';
import { NumberField, Select } from './fields';

type FakePosition = FakeState['position'];
type Props = { position: FakePosition; onChange: (position: FakePosition) => void };

const signalNames = { available: 'Available', missing: 'No position', hanging: 'Never answers' };
const metersPerDegreeOfLatitude = 111_195;

export function PositionFields({ position, onChange }: Props) {
  const [site, setSite] = useState<SiteMapProps | null>(null);
  useEffect(() => subscribeToPhone('site-shown', setSite), []);

  function moveNorthOfSite(distanceM: number) {
    if (!site) return;
    const lat = site.lat + distanceM / metersPerDegreeOfLatitude;
    onChange({ ...defaultPosition, lat, lng: site.lng });
  }

  const hasPosition = position !== null && position !== 'hanging';
  return (
    <>
      <Select
        label="GPS signal"
        options={signalNames}
        value={hasPosition ? 'available' : (position ?? 'missing')}
        onChange={signal =>
          onChange(
            { available: defaultPosition, missing: null, hanging: 'hanging' as const }[signal],
          )
        }
      />
      {hasPosition && (
        <>
          <NumberField
            label="Latitude"
            value={position.lat}
            onChange={lat => onChange({ ...position, lat })}
          />
          <NumberField
            label="Longitude"
            value={position.lng}
            onChange={lng => onChange({ ...position, lng })}
          />
          <NumberField
            label="Accuracy (m)"
            value={position.accuracyM}
            onChange={accuracyM => onChange({ ...position, accuracyM })}
          />
        </>
      )}
      <div className="buttons" title="Uses the site of the assignment that was opened last">
        <button disabled={!site} onClick={() => moveNorthOfSite(0)}>
          Go to the site
        </button>
        <button disabled={!site} onClick={() => moveNorthOfSite(500)}>
          Go 500 m away
        </button>
      </div>
    </>
  );
}
