import type {ReactElement} from 'react';
import {formatCoordinates} from '../../../src/domain/location';
import {LOCATION_OUTCOMES, POSITIONS} from '../../fakes/locationProvider';
import type {PanelProps} from './panelProps';
import {Select} from './Select';

export function LocationPanel({fakes: {locationProvider}}: PanelProps): ReactElement {
  return (
    <fieldset>
      <legend>Location</legend>
      <Select
        label="Outcome"
        options={LOCATION_OUTCOMES}
        initialValue={locationProvider.getOutcome()}
        onChange={locationProvider.setOutcome}
      />
      <output>{formatCoordinates(locationProvider.getCoordinates())}</output>
      <div>
        {Object.entries(POSITIONS).map(([name, coordinates]) => (
          <button key={name} onClick={() => locationProvider.setCoordinates(coordinates)}>
            {name}
          </button>
        ))}
      </div>
    </fieldset>
  );
}
