import { TextInput, type TextInputProps } from '@mantine/core';
import { useEffect, useRef, useState, type FocusEvent } from 'react';

export type ValueInputProps<Value> = Omit<TextInputProps, 'value' | 'defaultValue' | 'onChange'> & {
  value?: Value;
  onChange: (value: Value) => void;
};

type ParsedInputProps<Value> = ValueInputProps<Value> & {
  /** The value of empty or unparsable text. */
  emptyValue: Value;
  parseText: (text: string) => Value | null;
  formatValue: (value: NonNullable<Value>) => string;
  parseErrorMessage: string;
};

/**
 * A text input for a typed value. Unparsable text stays in the input and sets its custom validity,
 * on which useFormSubmit refuses to submit.
 */
export function ParsedInput<Value>(props: ParsedInputProps<Value>) {
  const { emptyValue, parseText, formatValue, parseErrorMessage, ...valueProps } = props;
  const { value = emptyValue, onChange, onBlur, error, ...inputProps } = valueProps;
  const inputRef = useRef<HTMLInputElement>(null);
  const [draft, setDraft] = useState<{ text: string; value: Value } | null>(null);
  const [showsParseError, setShowsParseError] = useState(false);

  const isEmpty = value === emptyValue || value == null;
  const formattedValue = isEmpty ? '' : formatValue(value);
  // A value that was set from outside replaces the typed text.
  const text = draft?.value === value ? draft.text : formattedValue;
  const isUnparsable = isEmpty && text.trim() !== '';

  useEffect(() => {
    inputRef.current?.setCustomValidity(isUnparsable ? parseErrorMessage : '');
  }, [isUnparsable, parseErrorMessage]);

  function handleTextChange(nextText: string) {
    const nextValue = parseText(nextText) ?? emptyValue;
    setDraft({ text: nextText, value: nextValue });
    setShowsParseError(false);
    onChange(nextValue);
  }

  function handleBlur(event: FocusEvent<HTMLInputElement>) {
    if (isUnparsable) setShowsParseError(true);
    else setDraft(null);
    onBlur?.(event);
  }

  return (
    <TextInput
      autoComplete="off"
      {...inputProps}
      ref={inputRef}
      value={text}
      error={isUnparsable && showsParseError ? parseErrorMessage : error}
      onChange={event => handleTextChange(event.currentTarget.value)}
      onBlur={handleBlur}
      onInvalid={() => setShowsParseError(true)}
    />
  );
}
