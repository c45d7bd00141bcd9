import type {ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';

/** A view that never mirrors, for digits, codes and the compass. */
export function LeftToRight({style, ...viewProps}: ViewProps): ReactElement {
  return <View style={[{direction: 'ltr'}, style]} {...viewProps} />;
}
