import type {ReactElement} from 'react';
import {TextField} from '../../components/ui';

interface SearchFieldProps {
  label: string;
  placeholder?: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  return (
    <TextField
      icon="magnify"
      autoComplete="off"
      autoCorrect={false}
      clearButtonMode="while-editing"
      enterKeyHint="search"
      {...props}
    />
  );
}
