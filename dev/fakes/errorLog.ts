import type {ErrorLog} from '../../src/services/errorLog';
import {createRecorder, type Recorder} from './recorder';

export interface FakeErrorLog extends ErrorLog {
  errors: Recorder<unknown>;
}

export function createFakeErrorLog(): FakeErrorLog {
  const errors = createRecorder<unknown>();
  return {errors, recordError: errors.append};
}
