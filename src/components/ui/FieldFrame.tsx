import {useEffect, type ReactElement, type ReactNode} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {Text} from './Text';

interface FieldFrameProps {
  /** Hidden from screen readers: the control in `children` must carry it. */
  label: string;
  error?: string;
  hint?: string;
  children: ReactNode;
}

/** A form control between its label and its error or hint. */
export function FieldFrame({label, error, hint, children}: FieldFrameProps): ReactElement {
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
      {children}
      {note !== undefined && (
        <Text variant="small" color={hasError ? 'error' : 'textMuted'}>
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 6},
});
