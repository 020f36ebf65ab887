import { TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client';
import { TimeZoneSelect } from '../../components/TimeZoneSelect';
import { AuthForm } from './AuthForm';
import { AuthLayout } from './AuthLayout';
import { DisplayNameField, EmailField, NewPasswordField, useAuthValidators } from './fields';
import { SignInLink } from './SignInLink';
import { useEnterConsole } from './useEnterConsole';

export function RegisterPage() {
  const { t } = useTranslation('auth');
  const { validateRequired, validateNewPassword } = useAuthValidators();
  const enterConsole = useEnterConsole();
  const form = useForm({
    initialValues: {
      company: { name: '', timeZone: 'Europe/Berlin' },
      displayName: '',
      email: '',
      password: '',
    },
    validate: {
      company: { name: validateRequired },
      displayName: validateRequired,
      email: validateRequired,
      password: validateNewPassword,
    },
  });
  return (
    <AuthLayout
      title={t('register.title')}
      subtitle={t('register.subtitle')}
      footer={<SignInLink />}
    >
      <AuthForm
        form={form}
        submitLabel={t('register.submit')}
        onSubmit={body => api.post('/auth/register', { body }).then(enterConsole)}
      >
        <TextInput
          label={t('register.companyName')}
          autoComplete="organization"
          autoFocus
          maxLength={120}
          {...form.getInputProps('company.name')}
        />
        <TimeZoneSelect {...form.getInputProps('company.timeZone')} />
        <DisplayNameField {...form.getInputProps('displayName')} />
        <EmailField {...form.getInputProps('email')} />
        <NewPasswordField {...form.getInputProps('password')} />
      </AuthForm>
    </AuthLayout>
  );
}
