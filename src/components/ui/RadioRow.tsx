import type {ReactElement} from 'react';
import {Icon} from './Icon';
import {ListRow, type RowContent} from './ListRow';

interface RadioRowProps extends RowContent {
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({isSelected, ...rowProps}: RadioRowProps): ReactElement {
  const indicator = isSelected ? (
    <Icon name="check-circle" size={26} color="primary" />
  ) : (
    <Icon name="circle-outline" size={26} color="outline" />
  );
  return <ListRow role="radio" aria-checked={isSelected} trailing={indicator} {...rowProps} />;
}
