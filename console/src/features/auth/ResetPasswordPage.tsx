import { Anchor } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useTranslation } from 'react-i18next';
import { Link, useLocation } from 'react-router';
import { api } from '../../api/client';
import { AuthForm } from './AuthForm';
import { AuthLayout } from './AuthLayout';
import { NewPasswordField, useAuthValidators } from './fields';
import { useEnterConsole } from './useEnterConsole';

export function ResetPasswordPage() {
  const { t } = useTranslation('auth');
  const token = useLocation().hash.slice(1);
  const { validateNewPassword } = useAuthValidators();
  const enterConsole = useEnterConsole();
  const form = useForm({
    initialValues: { password: '' },
    validate: { password: validateNewPassword },
  });
  return (
    <AuthLayout
      title={t('reset.title')}
      subtitle={t('reset.subtitle')}
      footer={
        <Anchor component={Link} to="/forgot-password">
          {t('reset.requestNewLink')}
        </Anchor>
      }
    >
      <AuthForm
        form={form}
        submitLabel={t('reset.submit')}
        onSubmit={({ password }) =>
          api.post('/auth/password-reset/confirm', { body: { token, password } }).then(enterConsole)
        }
      >
        <NewPasswordField label={t('newPassword')} autoFocus {...form.getInputProps('password')} />
      </AuthForm>
    </AuthLayout>
  );
}
