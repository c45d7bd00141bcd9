import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Artwork} from '../../../../components/artwork/Artwork';
import {DIAL_VIEW_BOX} from './dialGeometry';

/** An SVG canvas that covers the dial and uses its units. */
export function DialLayer({size, children}: {size: number; children: ReactNode}): ReactElement {
  return (
    <Artwork width={size} viewBox={DIAL_VIEW_BOX} style={StyleSheet.absoluteFill}>
      {children}
    </Artwork>
  );
}
