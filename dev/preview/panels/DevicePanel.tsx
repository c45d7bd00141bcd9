import {addMinutes} from 'date-fns/addMinutes';
import type {ReactElement} from 'react';
import {Checkbox} from './Checkbox';
import type {PanelProps} from './panelProps';
import {Select} from './Select';

const CLOCK_STEPS_MIN = {'−1 day': -1440, '−1 h': -60, '+10 min': 10, '+1 h': 60, '+1 day': 1440};

export function DevicePanel({fakes}: PanelProps): ReactElement {
  const {appLifecycle, clock, errorLog, haptics, keyValueStorage, networkMonitor} = fakes;
  const pulses = haptics.pulses.getState();
  return (
    <fieldset>
      <legend>Device</legend>
      <output>{clock.getNow().toLocaleString('en-GB', {timeZone: clock.getTimeZone()})}</output>
      <div>
        {Object.entries(CLOCK_STEPS_MIN).map(([label, stepMin]) => (
          <button key={label} onClick={() => clock.setNow(addMinutes(clock.getNow(), stepMin))}>
            {label}
          </button>
        ))}
      </div>
      <Select
        label="Zone"
        options={Intl.supportedValuesOf('timeZone')}
        initialValue={clock.getTimeZone()}
        onChange={clock.setTimeZone}
      />
      <Checkbox
        label="Online"
        isInitiallyChecked={networkMonitor.isOnline()}
        onChange={networkMonitor.setOnline}
      />
      <Checkbox label="In the foreground" isInitiallyChecked onChange={appLifecycle.setActive} />
      <Checkbox
        label="Storage writes fail"
        onChange={isFailing =>
          isFailing ? keyValueStorage.failWrites() : keyValueStorage.clearFailures()
        }
      />
      <output>
        Haptic pulses: {pulses.length} {pulses.at(-1)}
      </output>
      <ul>
        {errorLog.errors.getState().map((error, index) => (
          <li key={index}>{String(error)}</li>
        ))}
      </ul>
    </fieldset>
  );
}
