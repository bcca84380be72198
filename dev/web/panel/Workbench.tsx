import { useEffect, useRef, useState } from 'react';
import {
  BIOMETRICS_KEY,
  CAMERA_DENIED_KEY,
  NETWORK_EVENT,
  STORAGE_FULL_KEY,
  TEXT_SCALE_KEY,
} from '../settings';
import { Choice } from './Choice';
import { CONDITIONS } from './conditions';
import { Logins } from './Logins';
import { useDevServer } from './useDevServer';
import './workbench.css';

const openedAt = location.href;

function useSetting(key: string, usual: string) {
  const [value, setValue] = useState(localStorage.getItem(key) ?? usual);
  function onChange(next: string) {
    localStorage.setItem(key, next);
    setValue(next);
  }
  return { value, onChange };
}

/** The app in a frame of its own, so that it measures a phone's window, and the panel beside it. */
export function Workbench({ serverUrl }: { serverUrl: string }) {
  const frame = useRef<HTMLIFrameElement>(null);
  const restart = () => frame.current?.contentWindow?.location.reload();
  const server = useDevServer(serverUrl, () =>
    frame.current?.contentWindow?.dispatchEvent(new Event(NETWORK_EVENT)),
  );
  const [device, setDevice] = useState('phone');
  const biometrics = useSetting(BIOMETRICS_KEY, 'success');
  const textScale = useSetting(TEXT_SCALE_KEY, '1');
  const storage = useSetting(STORAGE_FULL_KEY, '');
  const camera = useSetting(CAMERA_DENIED_KEY, '');

  // The address bar follows the app, so that a reload stays on the same screen.
  useEffect(() => {
    const timer = setInterval(() => {
      const shown = frame.current?.contentDocument?.URL;
      if (shown?.startsWith(location.origin)) history.replaceState(null, '', shown);
    }, 500);
    return () => clearInterval(timer);
  }, []);

  return (
    <div className="workbench">
      <iframe className={device} ref={frame} title="Quoin" src={openedAt} />
      <aside>
        <header>
          <h1>Test panel</h1>
          <button onClick={restart}>Restart the app</button>
        </header>
        {server.isDown && <p role="alert">No answer from {serverUrl}. Is npm run dev running?</p>}
        <Logins logins={server.logins} />
        <Choice
          title="Network and server"
          options={CONDITIONS.map(({ label, fault }) => [fault?.kind ?? '', label])}
          value={server.faults[0]?.kind ?? ''}
          onChange={(kind) =>
            server.setFaults(CONDITIONS.flatMap(({ fault }) => (fault?.kind === kind ? fault : [])))
          }
        />
        <Choice
          title="Biometric prompt"
          options={[
            ['success', 'Passes'],
            ['failed', 'Fails'],
            ['lockedOut', 'Locked out'],
            ['unavailable', 'Unavailable'],
          ]}
          {...biometrics}
        />
        <Choice
          title="Text size (restarts the app)"
          options={['1', '1.3', '1.6', '2'].map((scale) => [scale, `${scale}×`])}
          value={textScale.value}
          onChange={(scale) => {
            textScale.onChange(scale);
            restart();
          }}
        />
        <Choice
          title="Screen"
          options={[
            ['phone', 'Phone'],
            ['tablet', 'Tablet'],
          ]}
          value={device}
          onChange={setDevice}
        />
        <footer>
          <Choice
            title="Phone storage"
            options={[
              ['', 'Has room'],
              ['full', 'Full'],
            ]}
            {...storage}
          />
          <Choice
            title="Camera and photos"
            options={[
              ['', 'Allowed'],
              ['denied', 'Denied'],
            ]}
            {...camera}
          />
        </footer>
      </aside>
    </div>
  );
}
