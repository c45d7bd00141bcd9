import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from './Text';

/** Headers do not scroll, so they grow less than the content below them. */
const MAX_HEADER_SCALE = 1.3;

const LAYOUTS = {
  tab: {titleVariant: 'title', subtitleVariant: 'small', isCentered: false},
  screen: {titleVariant: 'headline', subtitleVariant: 'caption', isCentered: true},
  sheet: {titleVariant: 'headline', subtitleVariant: 'small', isCentered: false},
} as const;

interface HeaderTitlesProps {
  title: string;
  subtitle?: string;
  layout: keyof typeof LAYOUTS;
}

export function HeaderTitles({title, subtitle, layout}: HeaderTitlesProps): ReactElement {
  const {titleVariant, subtitleVariant, isCentered} = LAYOUTS[layout];
  return (
    <View style={styles.titles}>
      <Text
        role="heading"
        variant={titleVariant}
        maxScale={MAX_HEADER_SCALE}
        isCentered={isCentered}>
        {title}
      </Text>
      {subtitle !== undefined && (
        <Text
          variant={subtitleVariant}
          color="textMuted"
          maxScale={MAX_HEADER_SCALE}
          isCentered={isCentered}>
          {subtitle}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  titles: {flex: 1},
});
