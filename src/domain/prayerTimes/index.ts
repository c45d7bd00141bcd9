export {calculatePrayerTimes, type PrayerTimes} from './calculatePrayerTimes';
export * from './calculationSettings';
export {getMethodParameters} from './methods';
export {recommendCalculation} from './recommendation';
