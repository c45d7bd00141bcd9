import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Text} from '../../../components/ui';

interface CardLabelProps {
  label: string;
  isOnHero?: boolean;
}

export function CardLabel({label, isOnHero = false}: CardLabelProps): ReactElement {
  return (
    <Text
      role="heading"
      variant="small"
      font="bold"
      size={13}
      color={isOnHero ? 'onHeroAccent' : 'accentText'}
      style={styles.label}>
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: {flexShrink: 1},
});
