import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card, Text, Touchable} from '../../components/ui';
import {useIsLargeText} from '../../hooks/useFontScale';
import {SPACING} from '../../theme';

export const TOOL_ARTWORK_SIZE = 114;

interface ToolCardProps {
  title: string;
  summary: string;
  artwork: ReactNode;
  onPress: () => void;
}

export function ToolCard({title, summary, artwork, onPress}: ToolCardProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      aria-label={`${title}, ${summary}`}
      onPress={onPress}
      style={!isLargeText && styles.column}>
      <Card style={styles.card}>
        <View style={styles.artwork}>{artwork}</View>
        <Text variant="heading" isCentered={isLargeText}>
          {title}
        </Text>
        <Text variant="small" color="textMuted" isCentered={isLargeText}>
          {summary}
        </Text>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  column: {flex: 1},
  card: {flexGrow: 1},
  artwork: {alignSelf: 'center', marginBottom: SPACING.lg},
});
