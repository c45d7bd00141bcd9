import type {Unsubscribe} from './subscription';

export type StreamStatus = 'idle' | 'buffering' | 'playing' | 'error';

export interface StreamSource {
  /** An HLS playlist. */
  url: string;
  /** Shown on the lock screen, as is `subtitle`. */
  title: string;
  subtitle: string;
}

export interface AudioStream {
  getStatus: () => StreamStatus;
  subscribe: (listener: () => void) => Unsubscribe;
  /** Nothing connects before this call. A failure or a buffering timeout sets the status to `error`. */
  play: (source: StreamSource) => void;
  /** Disconnects and removes the lock-screen controls. Safe in every status. */
  stop: () => void;
}

export function isStreamActive(status: StreamStatus): boolean {
  return status === 'buffering' || status === 'playing';
}
