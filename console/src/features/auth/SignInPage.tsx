import { Anchor } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { api } from '../../api/client';
import { AuthForm } from './AuthForm';
import { AuthLayout } from './AuthLayout';
import { EmailField, PasswordField, useAuthValidators } from './fields';
import { useEnterConsole } from './useEnterConsole';

export function SignInPage() {
  const { t } = useTranslation('auth');
  const { validateRequired } = useAuthValidators();
  const enterConsole = useEnterConsole();
  const form = useForm({
    initialValues: { email: '', password: '' },
    validate: { email: validateRequired, password: validateRequired },
  });
  return (
    <AuthLayout
      title={t('signIn.title')}
      subtitle={t('signIn.subtitle')}
      footer={
        <>
          {t('signIn.noAccount')}{' '}
          <Anchor component={Link} to="/register" underline="always">
            {t('register.title')}
          </Anchor>
        </>
      }
    >
      <AuthForm
        form={form}
        submitLabel={t('signIn.submit')}
        onSubmit={body => api.post('/auth/login', { body }).then(enterConsole)}
      >
        <EmailField autoFocus {...form.getInputProps('email')} />
        <PasswordField {...form.getInputProps('password')} />
        <Anchor component={Link} to="/forgot-password" ms="auto" mt={-6}>
          {t('forgot.title')}
        </Anchor>
      </AuthForm>
    </AuthLayout>
  );
}
