import type {StreamSource, StreamStatus} from '../../src/services/audioStream';
import {createStreamController, type StreamController} from '../../src/services/streamController';

export const CONNECTION_DELAY_MS = 300;

export interface FakeAudioStream extends StreamController {
  /** The source of every connection attempt, in order. No request is sent. */
  connections: StreamSource[];
  /** Sets the status that later connections reach: `buffering` stalls them and `error` fails them. */
  setConnectionOutcome: (status: StreamStatus) => void;
}

export function createFakeAudioStream(): FakeAudioStream {
  const connections: StreamSource[] = [];
  let connectionOutcome: StreamStatus = 'playing';
  let connectionTimer: ReturnType<typeof setTimeout> | undefined;

  const controller = createStreamController({
    connect: source => {
      connections.push(source);
      connectionTimer = setTimeout(
        () => controller.reportStatus(connectionOutcome),
        CONNECTION_DELAY_MS,
      );
    },
    disconnect: () => clearTimeout(connectionTimer),
  });

  return {
    ...controller,
    connections,
    setConnectionOutcome: status => {
      connectionOutcome = status;
    },
  };
}
