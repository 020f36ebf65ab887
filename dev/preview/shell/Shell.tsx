import { useEffect, useRef, useState } from 'react';
import { subscribeToPhone, type RunningPhone } from '../events';
import { DeviceFields } from './DeviceFields';
import { Toggle } from './fields';

/**
 * The app runs in a frame, so that its window size and modals are those of a phone, and a reload
 * of the frame is a restart.
 */
export function Shell() {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [phone, setPhone] = useState<RunningPhone | null>(null);
  const [isDark, setIsDark] = useState(matchMedia('(prefers-color-scheme: dark)').matches);
  const [hasLargeText, setHasLargeText] = useState(false);
  const [isSmall, setIsSmall] = useState(false);
  const [isPanelOpen, setIsPanelOpen] = useState(false);

  useEffect(() => subscribeToPhone('phone-started', setPhone), []);

  useEffect(() => phone?.setDisplay({ isDark, hasLargeText }), [phone, isDark, hasLargeText]);

  function restartApp() {
    setPhone(null);
    frameRef.current?.contentWindow?.location.reload();
  }

  function reinstallApp() {
    localStorage.clear();
    restartApp();
  }

  return (
    <main>
      <iframe
        ref={frameRef}
        title="Phone"
        src="phone.html"
        className={isSmall ? 'phone small' : 'phone'}
      />
      <button
        className="panel-handle"
        aria-label="Preview controls"
        aria-expanded={isPanelOpen}
        onClick={() => setIsPanelOpen(!isPanelOpen)}
      />
      <aside className={isPanelOpen ? 'panel open' : 'panel'}>
        <h1>Phone preview</h1>
        {phone && <DeviceFields controls={phone.controls} />}
        <fieldset>
          <legend>Display</legend>
          <Toggle label="Dark mode" isOn={isDark} onChange={setIsDark} />
          <Toggle label="Large text" isOn={hasLargeText} onChange={setHasLargeText} />
          <Toggle label="Small phone (320 px)" isOn={isSmall} onChange={setIsSmall} />
        </fieldset>
        <div className="buttons">
          <button onClick={restartApp}>Restart app</button>
          <button onClick={reinstallApp}>Reinstall app</button>
        </div>
      </aside>
    </main>
  );
}
