import fc from 'fast-check';
import {buildSamples} from '../../dev/testing/motionSamples';
import {calculateTurn} from './compass/angles';
import {addScaledVector, ZERO_VECTOR} from './compass/vector';
import {createHeadingFilter} from './headingFilter';

function filterSamples(samples) {
  return samples.map(createHeadingFilter().addSample);
}

function calculateMaxError(headings, expectedDeg) {
  return Math.max(...headings.map(headingDeg => Math.abs(calculateTurn(expectedDeg, headingDeg))));
}

describe.each([true, false])('with hasGyroscope %s', hasGyroscope => {
  const STILL = {durationMs: 2000, headingDeg: 40, hasGyroscope};

  test('the first sample gives the heading at any tilt and roll', () => {
    const pose = fc.record({
      headingDeg: fc.integer({min: 0, max: 359}),
      tiltDeg: fc.integer({min: -80, max: 80}),
      rollDeg: fc.integer({min: -180, max: 180}),
    });
    fc.assert(
      fc.property(pose, motion => {
        const headings = filterSamples(buildSamples({...motion, durationMs: 20, hasGyroscope}));
        expect(calculateMaxError(headings, motion.headingDeg)).toBeCloseTo(0, 6);
      }),
    );
  });

  describe('in a turn from 350° to 10°', () => {
    const samples = buildSamples({...STILL, headingDeg: 350, headingRateDegPerS: 10});

    test('the heading follows the shorter arc', () => {
      expect(calculateMaxError(filterSamples(samples), 0)).toBeLessThan(10.1);
    });

    test('the heading stays in [0, 360)', () => {
      const headings = filterSamples(samples);
      expect(headings.every(headingDeg => headingDeg >= 0 && headingDeg < 360)).toBe(true);
    });
  });

  test('an acceleration spike in the first sample is averaged out within a second', () => {
    const [first, ...rest] = buildSamples({...STILL, durationMs: 1000});
    const spikeSample = {...first, accelerometer: {...first.accelerometer, x: 3}};
    expect(calculateMaxError(filterSamples([spikeSample, ...rest]).slice(-1), 40)).toBeLessThan(1);
  });

  test.each([
    ['a gap in samples', 5000],
    ['the clock is set back', -5000],
  ])('the heading is right at once after %s', (_name, timestampMs) => {
    const [turned] = buildSamples({...STILL, headingDeg: 200});
    expect(filterSamples([...buildSamples(STILL), {...turned, timestampMs}]).at(-1)).toBeCloseTo(
      200,
    );
  });

  test.each([
    {accelerometer: ZERO_VECTOR},
    {magnetometer: ZERO_VECTOR},
    {magnetometer: {x: NaN, y: 1, z: 1}},
    {gyroscope: {x: Infinity, y: 0, z: 0}},
    {timestampMs: NaN},
  ])('a sample with %p does not change the heading', fault => {
    const samples = buildSamples(STILL);
    samples[10] = {...samples[10], ...fault};
    expect(calculateMaxError(filterSamples(samples), 40)).toBeCloseTo(0);
  });

  test('a wrong field in the first sample is corrected within a second', () => {
    const samples = buildSamples(
      {...STILL, durationMs: 20, headingDeg: 200},
      {...STILL, durationMs: 980},
    );
    expect(calculateMaxError(filterSamples(samples).slice(-1), 40)).toBeLessThan(1);
  });

  test('a zero vector at the start does not delay the heading', () => {
    const [first, second] = buildSamples(STILL);
    expect(filterSamples([{...first, magnetometer: ZERO_VECTOR}, second])[1]).toBeCloseTo(40);
  });

  test('a vertical field gives a finite heading', () => {
    const samples = buildSamples(STILL).map(sample => ({
      ...sample,
      magnetometer: {x: 0, y: 0, z: -55},
    }));
    expect(filterSamples(samples).every(Number.isFinite)).toBe(true);
  });
});

describe('the gyroscope', () => {
  const STILL = {durationMs: 3000, headingDeg: 0};

  test('follows a fast turn without lag', () => {
    const samples = buildSamples(STILL, {durationMs: 500, headingDeg: 0, headingRateDegPerS: 240});
    expect(filterSamples(samples).at(-1)).toBeCloseTo(120, 1);
  });

  test('holds the heading against the sway of walking', () => {
    const samples = buildSamples({...STILL, durationMs: 6000}).map(sample => ({
      ...sample,
      accelerometer: addScaledVector(
        sample.accelerometer,
        {x: 1.5, y: 1, z: 2},
        Math.sin(sample.timestampMs / 80),
      ),
    }));
    expect(calculateMaxError(filterSamples(samples).slice(100), 0)).toBeLessThan(3);
  });

  test('holds the heading while a magnet passes', () => {
    const samples = buildSamples(
      STILL,
      {...STILL, durationMs: 1000, disturbanceMicrotesla: 40},
      STILL,
    );
    expect(calculateMaxError(filterSamples(samples), 0)).toBeLessThan(1);
  });

  test('does not keep a heading that began beside a magnet', () => {
    const samples = buildSamples({...STILL, disturbanceMicrotesla: 60}, STILL);
    expect(calculateMaxError(filterSamples(samples).slice(-1), 0)).toBeLessThan(0.1);
  });

  test('has its bias learned', () => {
    const samples = buildSamples({...STILL, durationMs: 30_000}).map(sample => ({
      ...sample,
      gyroscope: {x: 0.02, y: -0.02, z: 0.03},
    }));
    expect(calculateMaxError(filterSamples(samples).slice(-1), 0)).toBeLessThan(0.1);
  });
});

test('without a gyroscope the heading settles within half a second of a turn', () => {
  const samples = buildSamples(
    {durationMs: 2000, headingDeg: 0, hasGyroscope: false},
    {durationMs: 500, headingDeg: 90, hasGyroscope: false},
  );
  expect(calculateMaxError(filterSamples(samples).slice(-1), 90)).toBeLessThan(1);
});

test('a flat phone whose right edge points north is heading west', () => {
  const sample = {
    timestampMs: 0,
    accelerometer: {x: 0, y: 0, z: 9.81},
    magnetometer: {x: 20, y: 0, z: -40},
    gyroscope: null,
  };
  expect(createHeadingFilter().addSample(sample)).toBeCloseTo(270);
});
