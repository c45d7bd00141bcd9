import {useState, type ReactElement} from 'react';
import {APP_LINKS} from '../../../src/domain/appLinks';
import {COLORS_BY_SCHEME} from '../../../src/theme/colors';
import {WidgetPreview} from '../widgets/WidgetPreview';
import {Checkbox} from './Checkbox';
import type {PanelProps} from './panelProps';

const LANTERN_URL = '/assets/assets/icon/lantern.svg';
/** Fits the medium widget into the panel. */
const ZOOM = 0.9;

export function WidgetPanel({fakes}: PanelProps): ReactElement {
  const [isDark, setIsDark] = useState(false);
  return (
    <fieldset>
      <legend>Widgets</legend>
      <Checkbox label="Dark home screen" onChange={setIsDark} />
      {(['small', 'medium'] as const).map(family => (
        <button
          key={family}
          style={{all: 'unset', zoom: ZOOM, cursor: 'pointer'}}
          onClick={() => fakes.deepLinks.openUrl(APP_LINKS.Today)}>
          <WidgetPreview
            family={family}
            snapshot={fakes.widgetPublisher.getSnapshot()}
            now={fakes.clock.getNow()}
            colors={COLORS_BY_SCHEME[isDark ? 'dark' : 'light']}
            lanternUrl={LANTERN_URL}
          />
        </button>
      ))}
    </fieldset>
  );
}
