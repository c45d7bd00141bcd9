import {useState} from 'react';
import type {SavedLocation} from '../../domain/savedLocation';
import {useAppContext} from '../../hooks/useAppContext';
import type {LocationFailure} from '../../services/locationProvider';
import {locateDevice} from '../../tasks/location/locateDevice';

interface LocationHandlers {
  onSaved: (location: SavedLocation) => void;
  onFailure: (failure: LocationFailure) => void;
}

interface DeviceLocation {
  requestLocation: () => void;
  isLocating: boolean;
}

/** A read can outlast the screen that started it, so a handler that navigates must check the focus. */
export function useDeviceLocation({onSaved, onFailure}: LocationHandlers): DeviceLocation {
  const context = useAppContext();
  const [isLocating, setIsLocating] = useState(false);

  async function runRequest(): Promise<void> {
    setIsLocating(true);
    try {
      const result = await locateDevice(context);
      if (result.status === 'saved') {
        onSaved(result.location);
      } else if (result.status !== 'superseded') {
        onFailure(result.status);
      }
    } catch (error) {
      context.services.errorLog.recordError(error);
      onFailure('unavailable');
    } finally {
      setIsLocating(false);
    }
  }

  return {requestLocation: () => void runRequest(), isLocating};
}
