import { PasswordInput, TextInput, type PasswordInputProps } from '@mantine/core';
import type { TextInputProps } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useValidators } from '../../hooks/useValidators';

const minPasswordLength = 8;
const maxPasswordBytes = 72;

export function useAuthValidators() {
  const { t } = useTranslation('auth');
  return {
    ...useValidators(),
    validateNewPassword(password: string): string | null {
      if ([...password].length < minPasswordLength) return t('passwordTooShort');
      const byteCount = new TextEncoder().encode(password).length;
      return byteCount > maxPasswordBytes ? t('passwordTooLong') : null;
    },
  };
}

export function EmailField(props: TextInputProps) {
  const { t } = useTranslation('auth');
  return <TextInput type="email" label={t('email')} autoComplete="username" {...props} />;
}

export function DisplayNameField(props: TextInputProps) {
  const { t } = useTranslation('auth');
  return <TextInput label={t('displayName')} autoComplete="name" maxLength={120} {...props} />;
}

export function PasswordField(props: PasswordInputProps) {
  const { t } = useTranslation('auth');
  return (
    <PasswordInput
      label={t('password')}
      autoComplete="current-password"
      visibilityToggleButtonProps={{ 'aria-label': t('toggleVisibility'), tabIndex: 0 }}
      {...props}
    />
  );
}

export function NewPasswordField(props: PasswordInputProps) {
  const { t } = useTranslation('auth');
  return (
    <PasswordField
      autoComplete="new-password"
      description={!props.error && t('passwordHint')}
      {...props}
    />
  );
}
