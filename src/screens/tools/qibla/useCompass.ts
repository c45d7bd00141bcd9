import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';
import {Easing, useSharedValue, withTiming, type SharedValue} from 'react-native-reanimated';
import {useStore} from 'zustand';
import {shallow} from 'zustand/shallow';
import type {CompassTarget} from '../../../domain/compass/qiblaCompass';
import {useAppContext} from '../../../hooks/useAppContext';
import {
  INITIAL_COMPASS_STATE,
  startCompassSession,
  type CompassState,
} from '../../../tasks/tools/startCompassSession';

/** Fills the frames between samples, which arrive more slowly than the display refreshes. */
const HEADING_INTERPOLATION = {duration: 60, easing: Easing.linear};

interface Compass {
  state: CompassState;
  /** The unwrapped true heading. It follows every sample without a React render. */
  animatedHeadingDeg: SharedValue<number>;
}

/** Runs the sensors while the screen is focused and the app is active. */
export function useCompass(target: CompassTarget): Compass {
  const {services, stores} = useAppContext();
  const isAppActive = useStore(stores.device, device => device.isActive);
  const animatedHeadingDeg = useSharedValue(0);
  const [state, setState] = useState(INITIAL_COMPASS_STATE);

  useFocusEffect(
    useCallback(() => {
      if (!isAppActive) {
        return undefined;
      }
      let isFirstHeading = true;
      return startCompassSession(services.motionSensors, target, {
        onHeading: headingDeg => {
          // A new session can be whole turns from the previous one, which must not be animated.
          animatedHeadingDeg.set(
            isFirstHeading ? headingDeg : withTiming(headingDeg, HEADING_INTERPOLATION),
          );
          isFirstHeading = false;
        },
        onState: next => setState(previous => (shallow(previous, next) ? previous : next)),
      });
    }, [isAppActive, services, target, animatedHeadingDeg]),
  );

  const isAligned = state.status === 'aligned';
  useEffect(() => {
    if (isAligned) {
      services.haptics.playPulse('success');
    }
  }, [isAligned, services]);

  return {state, animatedHeadingDeg};
}
