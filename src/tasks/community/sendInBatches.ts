import {hasErrorCode} from '../../domain/community/communityError';

const BATCH_SIZE = 10;

interface BatchResult {
  succeededIds: string[];
  errors: unknown[];
}

/** Sends one request per id. It stops once the server is unreachable, so timeouts do not add up. */
export async function sendInBatches(
  ids: string[],
  sendRequest: (id: string) => Promise<unknown>,
): Promise<BatchResult> {
  const succeededIds: string[] = [];
  const errors: unknown[] = [];
  for (let start = 0; start < ids.length; start += BATCH_SIZE) {
    await Promise.all(
      ids.slice(start, start + BATCH_SIZE).map(id =>
        sendRequest(id).then(
          () => succeededIds.push(id),
          (error: unknown) => errors.push(error),
        ),
      ),
    );
    if (errors.some(error => hasErrorCode(error, 'UNREACHABLE'))) {
      break;
    }
  }
  return {succeededIds, errors};
}
