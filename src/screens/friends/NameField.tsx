import type {ComponentProps, ReactElement} from 'react';
import {TextField} from '../../components/ui';
import {useLocale} from '../../hooks/useLocale';

export function NameField(
  fieldProps: Omit<ComponentProps<typeof TextField>, 'label'>,
): ReactElement {
  const {t} = useLocale();
  return (
    <TextField
      label={t('friends.nameLabel')}
      hint={t('friends.nameHint')}
      autoCapitalize="words"
      autoCorrect={false}
      enterKeyHint="done"
      {...fieldProps}
    />
  );
}
