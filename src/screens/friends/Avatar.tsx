import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/ui';
import {useControlAppearance} from '../../components/ui/controlVariants';
import {getInitial} from '../../domain/community/displayName';
import {RADIUS} from '../../theme';

const INITIAL_SIZE_RATIO = 0.4;

/** The color follows from the name, so one person has the same color in every list. */
export function Avatar({name, size = 44}: {name: string; size?: number}): ReactElement {
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const {contentColor, containerStyle} = useControlAppearance(
    checksum % 2 === 0 ? 'accentTonal' : 'tonal',
  );
  return (
    <View aria-hidden style={[styles.avatar, containerStyle, {width: size, height: size}]}>
      <Text font="bold" size={size * INITIAL_SIZE_RATIO} maxScale={1} color={contentColor}>
        {getInitial(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill},
});
