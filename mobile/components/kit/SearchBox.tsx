import { Search } from '@icons/Search';
import { X } from '@icons/X';
import { t } from '@lorrybook/domain/language/translate';
import { type ReactNode, useState } from 'react';
import { Input } from './Input';
import { Row } from './layout';
import { Pill } from './Pill';

interface SearchBoxProps {
  /** Its spoken name, and its placeholder unless one is given. */
  label: string;
  placeholder?: string;
  value: string;
  onChange: (text: string) => void;
  onSubmit?: () => void;
  autoFocus?: boolean;
}

export function SearchBox({
  label,
  placeholder = label,
  value,
  onChange,
  onSubmit,
  autoFocus,
}: SearchBoxProps): ReactNode {
  const [focused, setFocused] = useState(false);
  return (
    <Row gap="$near" paddingLeft="$inset" borderRadius="$block" backgroundColor="$raised">
      <Search size="$iconSmall" color={focused ? '$marigold' : '$inkSoft'} />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoFocus={autoFocus}
        autoCapitalize="none"
        enterKeyHint="search"
        maxLength={100}
        style={{ flex: 1 }}
      />
      {value ? (
        <Pill kind="plain" icon={X} label={t('Clear')} onPress={() => onChange('')} />
      ) : null}
    </Row>
  );
}
