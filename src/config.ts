interface BuildConfig {
  /** The Saudi Quran channel's HLS feed from Masjid al-Haram. */
  meccaStreamUrl: string;
  /** The Friends server of release builds. While it is null, Friends is unavailable. */
  releaseApiUrl: `https://${string}` | null;
  /** The development machine's server, as the Android emulator and the iOS simulator address it. */
  debugApiUrls: {android: string; default: string};
}

export const CONFIG: BuildConfig = {
  meccaStreamUrl: 'https://cdn-globecast.akamaized.net/live/eds/saudi_quran/hls_roku/index.m3u8',
  releaseApiUrl: null,
  debugApiUrls: {android: 'http://10.0.2.2:3000', default: 'http://localhost:3000'},
};
