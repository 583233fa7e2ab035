import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsLargeText } from '@/theme';

import { TextField, type TextFieldProps } from './TextField';

export function SearchField(props: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <TextField
      isLabelHidden
      role="searchbox"
      icon="magnify"
      placeholder={isLargeText ? t('search') : props.label}
      autoCorrect={false}
      returnKeyType="search"
      clearButtonMode="while-editing"
      maxLength={100}
      {...props}
    />
  );
}
