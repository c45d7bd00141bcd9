/** The device's local log. Nothing recorded here leaves the device. */
export interface ErrorLog {
  recordError: (error: unknown) => void;
}
