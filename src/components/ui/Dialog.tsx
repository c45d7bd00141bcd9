import type {ReactElement, ReactNode} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {useLocale} from '../../hooks/useLocale';
import {createThemedStyles, RADIUS, SPACING} from '../../theme';
import {Button} from './Button';
import {Overlay} from './Overlay';
import {Text} from './Text';

const MIN_HEIGHT_FOR_ILLUSTRATION = 660;

interface DialogProps {
  title: string;
  message: string;
  illustration?: ReactNode;
  /** Label of the closing button; "Cancel" by default. */
  closeLabel?: string;
  onClose: () => void;
  /** The buttons above the closing button. */
  children?: ReactNode;
}

/** A question or confirmation, open while mounted. See `Overlay` for the rule on nesting. */
export function Dialog({
  title,
  message,
  illustration,
  closeLabel,
  onClose,
  children,
}: DialogProps): ReactElement {
  const styles = useStyles();
  const {t} = useLocale();
  const hasRoomForIllustration = useWindowDimensions().height >= MIN_HEIGHT_FOR_ILLUSTRATION;
  return (
    <Overlay alignment="center" onClose={onClose}>
      <View style={styles.dialog}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          {hasRoomForIllustration && illustration}
          <Text role="heading" variant="headline" isCentered>
            {title}
          </Text>
          <Text color="textMuted" isCentered>
            {message}
          </Text>
          <View style={styles.actions}>
            {children}
            <Button variant="text" label={closeLabel ?? t('common.cancel')} onPress={onClose} />
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles(colors => ({
  dialog: {
    flexShrink: 1,
    width: '88%',
    maxWidth: 360,
    alignSelf: 'center',
    marginBottom: 48,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  content: {gap: SPACING.sm, padding: SPACING.xxl, paddingBottom: SPACING.md},
  actions: {gap: SPACING.sm, marginTop: SPACING.md},
}));
