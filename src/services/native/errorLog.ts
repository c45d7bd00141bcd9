import type {ErrorLog} from '../errorLog';

export function createNativeErrorLog(): ErrorLog {
  return {recordError: error => console.error(error)};
}
