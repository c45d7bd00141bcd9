import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ButtonAction} from './Button';
import {IconButton} from './IconButton';
import {Text} from './Text';

interface PageAction extends ButtonAction {
  isDisabled?: boolean;
}

interface PagerProps {
  title: string;
  previous: PageAction;
  next: PageAction;
}

/** Steps through periods, such as weeks or months. */
export function Pager({title, previous, next}: PagerProps): ReactElement {
  return (
    <View style={styles.pager}>
      <IconButton icon="chevron-left" variant="muted" color="text" {...previous} />
      <Text
        aria-live="polite"
        variant="small"
        font="medium"
        color="textMuted"
        isCentered
        style={styles.title}>
        {title}
      </Text>
      <IconButton icon="chevron-right" variant="muted" color="text" {...next} />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  title: {flexShrink: 1},
});
