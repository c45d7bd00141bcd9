import type {SavedLocation} from '../../src/domain/savedLocation';

export const LONDON: SavedLocation = {
  latitude: 51.5074,
  longitude: -0.1278,
  timeZone: 'Europe/London',
  cityLabel: 'London',
  cityLabelAr: 'لندن',
  countryCode: 'GB',
  source: 'manual',
};

export const OSLO: SavedLocation = {
  latitude: 59.9139,
  longitude: 10.7522,
  timeZone: 'Europe/Oslo',
  cityLabel: 'Oslo',
  cityLabelAr: 'أوسلو',
  countryCode: 'NO',
  source: 'manual',
};

export const TROMSO: SavedLocation = {
  ...OSLO,
  latitude: 69.6492,
  longitude: 18.9553,
  cityLabel: 'Tromsø',
  cityLabelAr: 'ترومسو',
};

export const JAKARTA: SavedLocation = {
  latitude: -6.2088,
  longitude: 106.8456,
  timeZone: 'Asia/Jakarta',
  cityLabel: 'Jakarta',
  cityLabelAr: 'جاكرتا',
  countryCode: 'ID',
  source: 'manual',
};
