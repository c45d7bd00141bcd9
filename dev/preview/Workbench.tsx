import {useEffect, useReducer, useRef, type ReactElement} from 'react';
import {AlertPanel} from './panels/AlertPanel';
import {DevicePanel} from './panels/DevicePanel';
import {FriendPanel} from './panels/FriendPanel';
import {LocationPanel} from './panels/LocationPanel';
import {QiblaPanel} from './panels/QiblaPanel';
import {SharePanel} from './panels/SharePanel';
import {StreamPanel} from './panels/StreamPanel';
import {WidgetPanel} from './panels/WidgetPanel';
import {Select} from './panels/Select';

const PANELS = [
  DevicePanel,
  LocationPanel,
  QiblaPanel,
  AlertPanel,
  SharePanel,
  StreamPanel,
  FriendPanel,
  WidgetPanel,
];
const REFRESH_INTERVAL_MS = 500;

function buildQuery(name: string, value: string): string {
  const parameters = new URLSearchParams(window.location.search);
  parameters.set(name, value);
  return `?${parameters}`;
}

/** The wide layout: the app in a phone frame, beside the controls and output of its fakes. */
export function Workbench(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [, refreshPanels] = useReducer((renderCount: number) => renderCount + 1, 0);

  useEffect(() => {
    const timer = setInterval(refreshPanels, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  const preview = frameRef.current?.contentWindow?.preview;
  return (
    <main className="workbench">
      <iframe ref={frameRef} title="Awwab" src={buildQuery('systemBars', 'true')} />
      <aside>
        {preview && (
          <div className="panels">
            <fieldset>
              <Select
                label="Scenario"
                options={preview.scenarioNames}
                initialValue={new URLSearchParams(window.location.search).get('scenario') ?? ''}
                onChange={name => window.location.assign(buildQuery('scenario', name))}
              />
            </fieldset>
            {PANELS.map((Panel, index) => (
              <Panel key={index} fakes={preview.fakes} />
            ))}
          </div>
        )}
      </aside>
    </main>
  );
}
