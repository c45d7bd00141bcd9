import {getTimeZone} from 'react-native-localize';
import type {Clock} from '../clock';

export function createNativeClock(): Clock {
  return {
    getNow: () => new Date(),
    getTimeZone,
    getUtcOffsetMin: instant => -instant.getTimezoneOffset(),
  };
}
