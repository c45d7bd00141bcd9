import {getRoundProgress, type CounterValues} from './counter';

const STANDARD_BEAD_COUNT = 33;
/** The most beads that fit on the ring. */
const MAX_BEAD_COUNT = 40;

export type BeadStatus = 'pending' | 'counted' | 'current' | 'complete';

export interface Bead {
  /** Clockwise from the top. */
  angleDeg: number;
  status: BeadStatus;
  /** A small bead that fills the ring of a low target and represents no tap. */
  isSpacer: boolean;
}

/** Lays out one round: a bead per tap if they fit, or else an equal share of the target per bead. */
export function listBeads(counter: CounterValues): Bead[] {
  const {countInRound, isRoundComplete} = getRoundProgress(counter);
  const beadCount = counter.target <= MAX_BEAD_COUNT ? counter.target : STANDARD_BEAD_COUNT;
  const positionsPerBead = Math.floor(MAX_BEAD_COUNT / beadCount);
  const positionCount = beadCount * positionsPerBead;
  const countedBeadCount = Math.ceil((countInRound * beadCount) / counter.target);
  const currentIndex = (countedBeadCount - 1) * positionsPerBead;

  function getStatus(index: number): BeadStatus {
    if (isRoundComplete) {
      return 'complete';
    }
    if (index === currentIndex) {
      return 'current';
    }
    return index < currentIndex ? 'counted' : 'pending';
  }

  return Array.from({length: positionCount}, (_, index) => ({
    angleDeg: (360 * index) / positionCount,
    status: getStatus(index),
    isSpacer: index % positionsPerBead !== 0,
  }));
}
