import {useContext, useEffect, useState, type ReactElement, type Ref} from 'react';
import {
  AccessibilityInfo,
  TextInput,
  View,
  type TextInputProps,
  type TextStyle,
} from 'react-native';
import {useFontScale} from '../../hooks/useFontScale';
import {useLocale} from '../../hooks/useLocale';
import {
  BASELINE_SHIFT_EM,
  ColorSchemeContext,
  createThemedStyles,
  FONT_FAMILIES,
  RADIUS,
  SIZE,
  SPACING,
  TEXT_VARIANTS,
  useColors,
} from '../../theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus'> {
  label: string;
  error?: string;
  hint?: string;
  icon?: IconName;
  /** A unit shown after the value. */
  suffix?: string;
  /** Overrides the interface's direction, for numbers and codes. */
  direction?: 'ltr' | 'rtl';
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  icon,
  suffix,
  direction,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const colorScheme = useContext(ColorSchemeContext);
  const locale = useLocale();
  const [isFocused, setIsFocused] = useState(false);
  const fontSize = TEXT_VARIANTS.body.size * Math.min(useFontScale(), TEXT_VARIANTS.body.maxScale);
  const inputStyle: TextStyle = {
    fontSize,
    paddingTop: 2 * fontSize * BASELINE_SHIFT_EM.medium,
    textAlign: locale.direction === 'rtl' ? 'right' : 'left',
    writingDirection: direction ?? locale.direction,
  };
  const hasError = error !== undefined;
  const note = error ?? hint;

  // A live region would reach only Android's screen reader.
  useEffect(() => {
    if (error !== undefined) {
      AccessibilityInfo.announceForAccessibility(error);
    }
  }, [error]);

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="small" font="medium" color="textMuted">
        {label}
      </Text>
      <View style={[styles.box, isFocused && styles.focusedBox, hasError && styles.invalidBox]}>
        {icon && <Icon name={icon} color="textMuted" />}
        <TextInput
          aria-label={label}
          allowFontScaling={false}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          keyboardAppearance={colorScheme}
          onFocus={() => setIsFocused(true)}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputStyle]}
          {...inputProps}
        />
        {suffix !== undefined && (
          <Text variant="small" color="textMuted">
            {suffix}
          </Text>
        )}
      </View>
      {note !== undefined && (
        <Text variant="small" color={hasError ? 'error' : 'textMuted'}>
          {note}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: {gap: 6},
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    borderRadius: RADIUS.row,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focusedBox: {borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}`},
  invalidBox: {borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}`},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.button - 2,
    paddingHorizontal: 0,
    paddingBottom: 0,
    color: colors.text,
    fontFamily: FONT_FAMILIES.medium,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
