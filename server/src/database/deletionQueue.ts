import {setImmediate} from 'node:timers/promises';
import fastq from 'fastq';
import type {ProfileRepository} from '../repositories/profiles.js';

/**
 * A deletion writes several times more pages than other requests do. Running one per event loop
 * iteration, in arrival order, keeps a burst of them from delaying other requests or each other.
 */
export function createDeletionQueue(
  profiles: ProfileRepository,
): fastq.queueAsPromised<number, void> {
  return fastq.promise(async (profileId: number) => {
    await setImmediate();
    profiles.deleteProfile(profileId);
  }, 1);
}
