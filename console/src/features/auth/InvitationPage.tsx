import { useForm } from '@mantine/form';
import { useTranslation } from 'react-i18next';
import { useLocation } from 'react-router';
import { api } from '../../api/client';
import { AuthForm } from './AuthForm';
import { AuthLayout } from './AuthLayout';
import { DisplayNameField, NewPasswordField, useAuthValidators } from './fields';
import { SignInLink } from './SignInLink';
import { useEnterConsole } from './useEnterConsole';

export function InvitationPage() {
  const { t } = useTranslation('auth');
  const token = useLocation().hash.slice(1);
  const { validateRequired, validateNewPassword } = useAuthValidators();
  const enterConsole = useEnterConsole();
  const form = useForm({
    initialValues: { displayName: '', password: '' },
    validate: { displayName: validateRequired, password: validateNewPassword },
  });
  return (
    <AuthLayout
      title={t('invitation.title')}
      subtitle={t('invitation.subtitle')}
      footer={<SignInLink />}
    >
      <AuthForm
        form={form}
        submitLabel={t('invitation.submit')}
        onSubmit={values =>
          api.post('/auth/invitation/accept', { body: { ...values, token } }).then(enterConsole)
        }
      >
        <DisplayNameField autoFocus {...form.getInputProps('displayName')} />
        <NewPasswordField {...form.getInputProps('password')} />
      </AuthForm>
    </AuthLayout>
  );
}
