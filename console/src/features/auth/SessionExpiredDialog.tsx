import { Button, Text } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client';
import { useSession } from '../../api/session';
import { Dialog } from '../../components/Dialog';
import { AuthForm } from './AuthForm';
import { EmailField, PasswordField, useAuthValidators } from './fields';
import { loadSignInPage } from './useSignOut';

export default function SessionExpiredDialog({ onSignedIn }: { onSignedIn: () => void }) {
  const { t } = useTranslation(['auth', 'common']);
  const { email } = useSession().manager;
  const { validateRequired } = useAuthValidators();
  const form = useForm({
    initialValues: { password: '' },
    validate: { password: validateRequired },
  });
  return (
    <Dialog title={t('expired.title')} size={420} closable={false} onClose={loadSignInPage}>
      <AuthForm
        form={form}
        submitLabel={t('signIn.submit')}
        onSubmit={({ password }) =>
          api.post('/auth/login', { body: { email, password } }).then(onSignedIn)
        }
      >
        <Text c="dimmed">{t('expired.message')}</Text>
        <EmailField value={email} readOnly />
        <PasswordField data-autofocus {...form.getInputProps('password')} />
      </AuthForm>
      <Button variant="subtle" color="gray" mt="xs" onClick={loadSignInPage}>
        {t('common:account.signOut')}
      </Button>
    </Dialog>
  );
}
