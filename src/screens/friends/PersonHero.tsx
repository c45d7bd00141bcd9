import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {HeroCard, Text} from '../../components/ui';
import {SPACING} from '../../theme';
import {Avatar} from './Avatar';

interface PersonHeroProps {
  name: string;
  caption: string;
  title: string;
}

export function PersonHero({name, caption, title}: PersonHeroProps): ReactElement {
  return (
    <HeroCard style={styles.hero}>
      <Avatar name={name} size={60} />
      <View style={styles.textColumn}>
        <Text variant="small" color="onHeroMuted">
          {caption}
        </Text>
        <Text variant="title" size={22} color="onHero">
          {title}
        </Text>
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  hero: {flexDirection: 'row', alignItems: 'center', gap: SPACING.lg},
  textColumn: {flex: 1},
});
