import type {View} from 'react-native';

export interface ImageSize {
  widthPx: number;
  heightPx: number;
}

export interface ViewCapture {
  /** Resolves with a URI for `ShareSheet.shareFile`. The image is `size` at any screen density. */
  capturePng: (view: View, size: ImageSize) => Promise<string>;
}
