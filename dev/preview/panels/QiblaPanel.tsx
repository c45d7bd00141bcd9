import type {ReactElement} from 'react';
import {SENSOR_MODES} from '../../fakes/motionSensors';
import type {PanelProps} from './panelProps';
import {Select} from './Select';

const SLIDERS = [
  {key: 'headingDeg', label: 'Heading', unit: '°', max: 359},
  {key: 'tiltDeg', label: 'Tilt', unit: '°', max: 85},
  {key: 'disturbanceMicrotesla', label: 'Disturbance', unit: ' µT', max: 100},
] as const;

export function QiblaPanel({fakes: {motionSensors}}: PanelProps): ReactElement {
  const conditions = motionSensors.getConditions();
  return (
    <fieldset>
      <legend>Compass</legend>
      {SLIDERS.map(({key, label, unit, max}) => (
        <label key={key}>
          {`${label} ${conditions[key]}${unit}`}
          <input
            type="range"
            max={max}
            defaultValue={conditions[key]}
            onChange={event => motionSensors.setConditions({[key]: event.target.valueAsNumber})}
          />
        </label>
      ))}
      <Select
        label="Sensors"
        options={SENSOR_MODES}
        initialValue={conditions.mode}
        onChange={mode => motionSensors.setConditions({mode})}
      />
      <output>Sensors are {motionSensors.isRunning() ? 'running' : 'stopped'}</output>
    </fieldset>
  );
}
