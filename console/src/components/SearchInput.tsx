import { TextInput, type TextInputProps } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { Search } from 'lucide-react';
import { useState } from 'react';

const debounceDelayMs = 150;

type SearchInputProps = Omit<TextInputProps, 'value' | 'onChange' | 'placeholder'> & {
  /** Also the accessible name. */
  placeholder: string;
  value: string;
  onChange: (search: string) => void;
};

/** Shows typed text at once and reports it debounced, so `value` can live in the URL. */
export function SearchInput({ value, onChange, ...inputProps }: SearchInputProps) {
  const [draft, setDraft] = useState<string | null>(null);
  const reportChange = useDebouncedCallback(onChange, debounceDelayMs);
  if (draft === value) setDraft(null);
  return (
    <TextInput
      type="search"
      aria-label={inputProps.placeholder}
      leftSection={<Search />}
      {...inputProps}
      value={draft ?? value}
      onChange={({ currentTarget }) => {
        setDraft(currentTarget.value);
        reportChange(currentTarget.value);
      }}
    />
  );
}
