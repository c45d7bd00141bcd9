import type {ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';
import {CARD_SHADOW, createThemedStyles, RADIUS, SPACING} from '../../theme';

export function Card({style, ...viewProps}: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

const useStyles = createThemedStyles(colors => ({
  card: {
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: CARD_SHADOW,
  },
}));
