import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon, Text} from '../../../components/ui';
import type {LessonStep} from '../../../domain/grow/lessonPath';
import {createThemedStyles, RADIUS} from '../../../theme';

/** A lesson's status as a shape. Its parent carries the accessible name. */
export function LessonNode({step, size}: {step: LessonStep; size: number}): ReactElement {
  const styles = useStyles();
  const {status, lessonNumber} = step;
  const glyphSize = size / 2;
  return (
    <View aria-hidden style={[styles.node, styles[status], {width: size, height: size}]}>
      {status === 'finished' && <Icon name="check-bold" size={glyphSize} color="onPrimary" />}
      {status === 'locked' && <Icon name="lock-outline" size={glyphSize} color="textMuted" />}
      {status === 'open' && (
        <Text variant="small" font="bold" color="primary" maxScale={1} isCentered>
          {lessonNumber}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  node: {alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill},
  finished: {backgroundColor: colors.primary},
  open: {borderWidth: 2, borderColor: colors.primary, backgroundColor: colors.surface},
  locked: {backgroundColor: colors.border},
}));
