import type { ReactElement } from 'react';

import { TextField, type TextFieldProps } from './TextField';

export function SearchField(props: TextFieldProps): ReactElement {
  return (
    <TextField
      isLabelHidden
      role="searchbox"
      icon="magnify"
      placeholder={props.label}
      autoCorrect={false}
      returnKeyType="search"
      clearButtonMode="while-editing"
      maxLength={100}
      {...props}
    />
  );
}
