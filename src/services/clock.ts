export interface Clock {
  getNow: () => Date;
  /** Returns the IANA name of the device's zone. */
  getTimeZone: () => string;
  /** Returns the device zone's UTC offset at `instant` in minutes, east positive. */
  getUtcOffsetMin: (instant: Date) => number;
}
