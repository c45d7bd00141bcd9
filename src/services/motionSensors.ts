// PLACEHOLDER
export type MotionSensors = object;
