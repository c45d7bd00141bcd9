import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon, Text, Touchable} from '../../components/ui';
import {ALERT_MODES, type AlertMode} from '../../domain/alerts/alertSettings';
import {useIsLargeText} from '../../hooks/useFontScale';
import {useLocale} from '../../hooks/useLocale';
import {createThemedStyles, RADIUS, SPACING} from '../../theme';
import {MODE_ICONS} from './modeIcons';

interface AlertModePickerProps {
  selectedMode: AlertMode;
  onChange: (mode: AlertMode) => void;
}

export function AlertModePicker({selectedMode, onChange}: AlertModePickerProps): ReactElement {
  const styles = useStyles();
  const {t} = useLocale();
  const isLargeText = useIsLargeText();
  return (
    <View role="radiogroup" aria-label={t('alerts.sheet.mode')} style={styles.group}>
      {ALERT_MODES.map(mode => {
        const isSelected = mode === selectedMode;
        return (
          <Touchable
            key={mode}
            role="radio"
            aria-checked={isSelected}
            aria-label={t(`alerts.modes.${mode}`)}
            onPress={() => onChange(mode)}
            style={[
              styles.tile,
              isLargeText && styles.wideTile,
              isSelected && styles.selectedTile,
            ]}>
            <Icon name={MODE_ICONS[mode]} size={26} color={isSelected ? 'primary' : 'textMuted'} />
            <Text
              variant="small"
              font={isSelected ? 'bold' : 'medium'}
              color={isSelected ? 'primary' : 'textMuted'}>
              {t(`alerts.modes.${mode}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  group: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  tile: {
    flexGrow: 1,
    flexBasis: '20%',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: 10,
    borderRadius: RADIUS.row,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.background,
  },
  wideTile: {flexBasis: '40%'},
  selectedTile: {borderColor: colors.primary, backgroundColor: colors.primaryTint},
}));
