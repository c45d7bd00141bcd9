import {useSyncExternalStore} from 'react';
import {useAppContext} from '../../../hooks/useAppContext';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {isStreamActive, type StreamStatus} from '../../../services/audioStream';
import {playMeccaStream} from '../../../tasks/tools/playMeccaStream';

export type PlayerState = StreamStatus | 'offline';

interface MeccaStream {
  state: PlayerState;
  isActive: boolean;
  togglePlayback: () => void;
}

export function useMeccaStream(): MeccaStream {
  const context = useAppContext();
  const {subscribe, getStatus, stop} = context.services.audioStream;
  const status = useSyncExternalStore(subscribe, getStatus);
  const isOnline = useIsOnline();
  const isActive = isStreamActive(status);
  return {
    state: status === 'idle' && !isOnline ? 'offline' : status,
    isActive,
    togglePlayback: () => (isActive ? stop() : playMeccaStream(context)),
  };
}
