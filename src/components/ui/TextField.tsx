import {useContext, useState, type ReactElement, type Ref} from 'react';
import {TextInput, View, type TextInputProps, type TextStyle} from 'react-native';
import {useFontScale} from '../../hooks/useFontScale';
import {useLocale} from '../../hooks/useLocale';
import {
  BASELINE_SHIFT_EM,
  ColorSchemeContext,
  createThemedStyles,
  FONT_FAMILIES,
  SIZE,
  TEXT_VARIANTS,
  useColors,
} from '../../theme';
import {FieldFrame} from './FieldFrame';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {useFieldBoxStyles} from './useFieldBoxStyles';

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
  const boxStyles = useFieldBoxStyles();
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

  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <View
        style={[
          boxStyles.box,
          isFocused && boxStyles.focusedBox,
          hasError && boxStyles.invalidBox,
        ]}>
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
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(colors => ({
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
