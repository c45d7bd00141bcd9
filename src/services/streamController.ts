import {createStore} from 'zustand/vanilla';
import {
  isStreamActive,
  type AudioStream,
  type StreamSource,
  type StreamStatus,
} from './audioStream';

const BUFFERING_TIMEOUT_MS = 15_000;

interface StreamPlayer {
  connect: (source: StreamSource) => void;
  /** Must be safe when not connected. */
  disconnect: () => void;
}

export interface StreamController extends AudioStream {
  /** Receives the player's status. Ignored unless active, so a late event cannot undo a stop. */
  reportStatus: (status: StreamStatus) => void;
}

/** The status and buffering timeout of a stream, independent of its player and of any screen. */
export function createStreamController(player: StreamPlayer): StreamController {
  const store = createStore<StreamStatus>(() => 'idle');
  let bufferingTimer: ReturnType<typeof setTimeout> | undefined;

  function setStatus(status: StreamStatus): void {
    clearTimeout(bufferingTimer);
    if (status === 'buffering') {
      bufferingTimer = setTimeout(() => setStatus('error'), BUFFERING_TIMEOUT_MS);
    }
    if (status === 'error') {
      player.disconnect();
    }
    store.setState(status);
  }

  return {
    getStatus: store.getState,
    subscribe: store.subscribe,
    play: source => {
      if (!isStreamActive(store.getState())) {
        setStatus('buffering');
        player.connect(source);
      }
    },
    stop: () => {
      setStatus('idle');
      player.disconnect();
    },
    reportStatus: status => {
      if (isStreamActive(store.getState()) && status !== store.getState()) {
        setStatus(status);
      }
    },
  };
}
