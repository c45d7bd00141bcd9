import type {ReactElement, ReactNode} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import Svg from 'react-native-svg';

interface ArtworkProps {
  width: number;
  height?: number;
  viewBox: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A decorative SVG canvas, hidden from screen readers. */
export function Artwork({
  width,
  height = width,
  viewBox,
  style,
  children,
}: ArtworkProps): ReactElement {
  return (
    <View aria-hidden style={[{width, height}, style]}>
      <Svg width={width} height={height} viewBox={viewBox}>
        {children}
      </Svg>
    </View>
  );
}
