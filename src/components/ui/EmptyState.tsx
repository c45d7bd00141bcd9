import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme';
import {Button, type ButtonAction} from './Button';
import {Text} from './Text';

interface EmptyStateProps {
  illustration: ReactNode;
  title: string;
  message: string;
  action?: ButtonAction;
}

export function EmptyState({illustration, title, message, action}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      {illustration}
      <View style={styles.textColumn}>
        <Text role="heading" variant="headline" isCentered>
          {title}
        </Text>
        <Text color="textMuted" isCentered>
          {message}
        </Text>
      </View>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    padding: SPACING.lg,
  },
  textColumn: {alignSelf: 'stretch', gap: SPACING.xs},
  action: {minWidth: 180, maxWidth: '100%'},
});
