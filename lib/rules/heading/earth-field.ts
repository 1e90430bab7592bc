import { RADIANS } from "@/lib/rules/geometry";

import type { Reading } from "./readings";
import { aboutUp, applied, dot, plus, plusMatrix, scaled, solved, swung, unapplied, ZERO, ZEROS } from "./space";
import type { Vector } from "./space";

/** Explains the readings as one steady field, seen through a drifting gyroscope, plus one that turns with the phone. */
export interface FieldModel {
  at: number;
  /** In µT, in the level frame as it lay at `at`. */
  earth: Vector;
  /** In µT, in the phone's axes: what a magnetic mount or a stale calibration leaves behind. */
  offset: Vector;
  /** How fast the Earth's field seems to swing in the level frame, in rad/s, counter-clockwise. */
  drift: number;
}

export interface FieldFit extends FieldModel {
  cost: number;
  /** The share of the evidence that the model explains, from 0 to 1. */
  support: number;
  /** The standard error of the Earth's field, in µT. */
  spread: number;
}

// How far each usually is from zero: the field indoors from its mean (µT), a calibration (µT) and a gyroscope (rad/s).
const USUAL_RIPPLE = 3;
const USUAL_OFFSET = 6;
const USUAL_DRIFT = 0.25 * RADIANS;
// Each can also be far out, so each follows Student's t with these degrees of freedom. Fewer allow more.
const RIPPLE_FREEDOM = 2;
const OFFSET_FREEDOM = 1;
const DRIFT_FREEDOM = 3;
// The field indoors changes over about two metres of a walk.
const SECONDS_PER_PLACE = 1.5;
const FADES_S = 40;
// The drift and the offset are stepped apart, and can both answer the same error.
const DRIFT_STEP = 0.7;

const costOf = (squared: number, usual: number, freedom: number): number =>
  freedom * Math.log(1 + squared / (usual * usual * freedom));
const weightOf = (squared: number, usual: number, freedom: number): number => 1 / (usual * usual + squared / freedom);

/** One step of reweighted least squares. The cost and the support are those of the model that it was given. */
function improved(readings: Reading[], { at, earth, offset, drift }: FieldModel): FieldFit {
  const [offsetSquared, driftSquared] = [dot(offset, offset), drift * drift];
  let cost = costOf(offsetSquared, USUAL_OFFSET, OFFSET_FREEDOM) + costOf(driftSquared, USUAL_DRIFT, DRIFT_FREEDOM);
  let [evidence, total, times, timesSquared, swingByTime] = [0, 0, 0, 0, 0];
  let [misses, missesOnPhone, poses] = [ZERO, ZERO, ZEROS];
  for (const reading of readings) {
    const time = (reading.at - at) / 1000;
    const pose = aboutUp(-drift * time, reading.pose);
    const miss = plus(swung(-drift * time, reading.field), plus(earth, applied(pose, offset)), -1);
    const places = (reading.worth * Math.exp(time / FADES_S)) / SECONDS_PER_PLACE;
    const squared = dot(miss, miss);
    const weight = places * weightOf(squared, USUAL_RIPPLE, RIPPLE_FREEDOM);
    cost += places * costOf(squared, USUAL_RIPPLE, RIPPLE_FREEDOM);
    evidence += places;
    total += weight;
    times += weight * time;
    timesSquared += weight * time * time;
    swingByTime += weight * time * (earth.x * miss.y - earth.y * miss.x);
    misses = plus(misses, miss, weight);
    missesOnPhone = plus(missesOnPhone, unapplied(pose, miss), weight);
    poses = plusMatrix(poses, pose, weight);
  }

  // Only the spread of the poses tells an offset from the Earth's field. Without a turn, the offset stays near zero.
  const offsetPull = weightOf(offsetSquared, USUAL_OFFSET, OFFSET_FREEDOM);
  const spreadAlong = (axis: Vector): Vector =>
    plus(scaled(axis, total + offsetPull), unapplied(poses, applied(poses, axis)), -1 / total);
  const offsetStep = solved(
    { x: spreadAlong({ ...ZERO, x: 1 }), y: spreadAlong({ ...ZERO, y: 1 }), z: spreadAlong({ ...ZERO, z: 1 }) },
    plus(plus(missesOnPhone, offset, -offsetPull), unapplied(poses, misses), -1 / total),
  );

  const driftPull = weightOf(driftSquared, USUAL_DRIFT, DRIFT_FREEDOM);
  const meanTime = times / total;
  const trend = swingByTime - meanTime * (earth.x * misses.y - earth.y * misses.x);
  const leverage = (earth.x ** 2 + earth.y ** 2) * (timesSquared - times * meanTime);
  const driftStep = (DRIFT_STEP * (trend - driftPull * drift)) / (leverage + driftPull);

  return {
    at,
    earth: swung(-driftStep * meanTime, plus(earth, plus(misses, applied(poses, offsetStep), -1), 1 / total)),
    offset: plus(offset, offsetStep),
    drift: drift + driftStep,
    cost,
    spread: 1 / Math.sqrt(total),
    support: (total * USUAL_RIPPLE ** 2) / evidence,
  };
}

const refined = (readings: Reading[], model: FieldModel, steps: number): FieldFit =>
  steps === 1 ? improved(readings, model) : refined(readings, improved(readings, model), steps - 1);

export const earthAt = ({ earth, drift, at }: FieldModel, now: number): Vector =>
  swung((drift * (now - at)) / 1000, earth);

/**
 * Outliers weigh little, so a fit that began beside steel would stay there. Each time, a rival therefore starts from
 * the newest reading, by turns with and without what is known of the phone, and the better of the two goes on.
 */
export function fitField(readings: Reading[], last: FieldFit | null, turn: number): FieldFit {
  const { at, field, pose } = readings.at(-1)!;
  const { offset, drift } = last && turn % 2 ? last : { offset: ZERO, drift: 0 };
  const rival = refined(readings, { at, earth: plus(field, applied(pose, offset), -1), offset, drift }, 4);
  const holder = last && refined(readings, { ...last, at, earth: earthAt(last, at) }, 2);
  return holder && holder.cost <= rival.cost ? holder : rival;
}
