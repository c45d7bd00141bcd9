import type {MotionSample} from '../../src/domain/compass/motionSample';
import type {GeomagneticField} from '../../src/domain/geomagneticField';
import {SAMPLE_INTERVAL_MS, simulateSample, type SimulatedMotion} from '../fakes/motionSimulation';

/** A mid-latitude field in which magnetic north is true north. */
export const TEST_FIELD: GeomagneticField = {
  declinationDeg: 0,
  inclinationDeg: 60,
  intensityMicrotesla: 48,
};

interface MotionSegment extends SimulatedMotion {
  durationMs: number;
  field?: GeomagneticField;
}

/** Returns the samples of consecutive segments. Each starts at its `headingDeg` and turns at its rate. */
export function buildSamples(...segments: MotionSegment[]): MotionSample[] {
  const samples: MotionSample[] = [];
  for (const {durationMs, field = TEST_FIELD, ...motion} of segments) {
    for (
      let elapsedMs = SAMPLE_INTERVAL_MS;
      elapsedMs <= durationMs;
      elapsedMs += SAMPLE_INTERVAL_MS
    ) {
      const headingDeg = motion.headingDeg + ((motion.headingRateDegPerS ?? 0) * elapsedMs) / 1000;
      samples.push(
        simulateSample(samples.length * SAMPLE_INTERVAL_MS, {...motion, headingDeg}, field),
      );
    }
  }
  return samples;
}
