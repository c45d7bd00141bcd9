import {Mutex} from 'async-mutex';
import {Platform} from 'react-native';
import TrackPlayer, {
  AppKilledPlaybackBehavior,
  Capability,
  Event,
  State,
  TrackType,
  type PlaybackState,
} from 'react-native-track-player';
import {isStreamActive, type AudioStream, type StreamSource} from '../audioStream';
import {createStreamController} from '../streamController';
import {createNativeErrorLog} from './errorLog';

const CAPABILITIES = [Capability.Play, Capability.Pause, Capability.Stop];

const PLAYER_OPTIONS = {
  capabilities: CAPABILITIES,
  notificationCapabilities: CAPABILITIES,
  android: {appKilledPlaybackBehavior: AppKilledPlaybackBehavior.StopPlaybackAndRemoveNotification},
};

/** Never settles: in the background, Android runs timers only while a headless task is pending. */
function runPlaybackService(): Promise<void> {
  return new Promise(() => undefined);
}

/**
 * A paused Android player keeps downloading, so it is stopped. On iOS the headset button emits
 * RemotePlay only in the paused state.
 */
function suspendPlayer(): Promise<void> {
  return Platform.OS === 'ios' ? TrackPlayer.pause() : TrackPlayer.stop();
}

/** Also registers the playback service, so call it once, from the entry point. */
export function createNativeAudioStream(): AudioStream {
  const {recordError} = createNativeErrorLog();
  const commandMutex = new Mutex();
  let isPlayerSetUp = false;
  let loadedSource: StreamSource | null = null;

  const controller = createStreamController({
    connect: source => void commandMutex.runExclusive(() => loadSource(source)).catch(failStream),
    disconnect: () => void commandMutex.runExclusive(unloadSource).catch(recordError),
  });

  async function loadSource(source: StreamSource): Promise<void> {
    if (!isPlayerSetUp) {
      // Automatic handling would resume after a call, and on Android emit no RemoteDuck event.
      await TrackPlayer.setupPlayer({autoHandleInterruptions: false});
      isPlayerSetUp = true;
    }
    loadedSource = source;
    const {url, title, subtitle} = source;
    await TrackPlayer.updateOptions(PLAYER_OPTIONS);
    await TrackPlayer.load({url, title, artist: subtitle, type: TrackType.HLS, isLiveStream: true});
    await TrackPlayer.play();
  }

  async function unloadSource(): Promise<void> {
    if (loadedSource) {
      loadedSource = null;
      await TrackPlayer.reset();
    }
  }

  function failStream(error: unknown): void {
    recordError(error);
    controller.reportStatus('error');
  }

  /** Keeps the track, so the lock screen still offers Play. */
  function pauseStream(): void {
    controller.reportStatus('idle');
    commandMutex.runExclusive(suspendPlayer).catch(recordError);
  }

  function resumeStream(): void {
    if (loadedSource) {
      controller.play(loadedSource);
    }
  }

  function handlePlaybackState(playback: PlaybackState): void {
    if (playback.state === State.Playing) {
      controller.reportStatus('playing');
    } else if (playback.state === State.Buffering) {
      controller.reportStatus('buffering');
    } else if (playback.state === State.Error) {
      failStream(playback.error);
    } else if (playback.state === State.Ended) {
      failStream(new Error('The live stream ended'));
    } else if (playback.state === State.Paused && controller.getStatus() === 'playing') {
      // The system pauses the player when headphones disconnect.
      pauseStream();
    }
  }

  TrackPlayer.registerPlaybackService(() => runPlaybackService);
  TrackPlayer.addEventListener(Event.PlaybackState, handlePlaybackState);
  TrackPlayer.addEventListener(Event.RemotePlay, resumeStream);
  TrackPlayer.addEventListener(Event.RemotePause, pauseStream);
  TrackPlayer.addEventListener(Event.RemoteStop, controller.stop);
  // The iOS module does not declare this event, and React Native reports a listener as an error.
  if (Platform.OS === 'android') {
    TrackPlayer.addEventListener(Event.RemotePlayPause, () =>
      isStreamActive(controller.getStatus()) ? pauseStream() : resumeStream(),
    );
  }
  TrackPlayer.addEventListener(Event.RemoteDuck, ({paused}) => {
    if (paused) {
      controller.stop();
    }
  });
  return controller;
}
