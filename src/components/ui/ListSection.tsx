import {Children, Fragment, isValidElement, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme';
import {Card} from './Card';
import {Divider} from './Divider';
import {Text} from './Text';

interface ListSectionProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

/** A card of rows with a divider between each pair. */
export function ListSection({title, footnote, children}: ListSectionProps): ReactElement {
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <Text
          role="heading"
          variant="small"
          font="bold"
          color="accentText"
          style={[styles.inset, styles.title]}>
          {title}
        </Text>
      )}
      <Card style={styles.card}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <Divider />}
              {row}
            </Fragment>
          ))}
      </Card>
      {footnote !== undefined && (
        <Text variant="small" color="textMuted" style={styles.inset}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: SPACING.sm},
  title: {marginTop: SPACING.xs},
  inset: {paddingHorizontal: SPACING.xs},
  card: {paddingVertical: SPACING.xs},
});
