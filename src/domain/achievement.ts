/** A single figure that the user chooses to send to friends. */
export interface Achievement {
  type: 'streak' | 'weekPrayers' | 'monthPrayers' | 'onTimeRate' | 'lessons' | 'ramadanChallenges';
  value: number;
}
