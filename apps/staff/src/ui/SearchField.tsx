import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { commonText } from '../text/common';
import { Field } from './Field';
import { IconButton } from './IconButton';

/** A list this long is quicker to search than to read. */
export const SEARCH_FROM = 12;

interface Props {
  label: string;
  value: string;
  onChange: (search: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChange, autoFocus }: Props): ReactElement {
  return (
    <Field
      hideLabel
      icon={Search}
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      autoFocus={autoFocus}
      autoCorrect={false}
      autoComplete="off"
      returnKeyType="search"
      trailing={value ? <IconButton icon={X} label={commonText.clearSearch} onPress={() => onChange('')} /> : null}
    />
  );
}
