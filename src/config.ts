/** Build configuration. */
export const CONFIG = {
  /** The Saudi Quran channel's HLS feed from Masjid al-Haram. */
  meccaStreamUrl: 'https://cdn-globecast.akamaized.net/live/eds/saudi_quran/hls_roku/index.m3u8',
};
