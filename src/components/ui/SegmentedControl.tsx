import type {ReactElement} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {createThemedStyles, RADIUS, SIZE, SPACING} from '../../theme';
import {useControlAppearance, type ControlVariant} from './controlVariants';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface SegmentOption<Value> {
  value: Value;
  label: string;
  selectedVariant?: ControlVariant;
}

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: SegmentOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A single choice among a few short options, for use on a card or sheet. */
export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isDisabled = false,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map(option => (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          aria-label={`${label}, ${option.label}`}
          disabled={isDisabled}
          onPress={() => onChange(option.value)}
          style={styles.touchTarget}>
          <Segment
            label={option.label}
            variant={option.value === value ? (option.selectedVariant ?? 'primary') : 'muted'}
          />
        </Touchable>
      ))}
    </View>
  );
}

function Segment({label, variant}: {label: string; variant: ControlVariant}): ReactElement {
  const styles = useStyles();
  const {contentColor, containerStyle} = useControlAppearance(variant);
  return (
    <View style={[styles.segment, containerStyle]}>
      <Text variant="small" font="medium" color={contentColor} maxScale={1.4} isCentered>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.background,
  },
  touchTarget: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: SIZE.touchTarget,
    minHeight: SIZE.touchTarget,
    paddingVertical: SPACING.xs,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: RADIUS.sheet,
  },
}));
