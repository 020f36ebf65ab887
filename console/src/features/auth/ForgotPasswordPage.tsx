import { useForm } from '@mantine/form';
import { MailCheck } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client';
import { Notice } from '../../components/Notice';
import { useLanguage } from '../../i18n/i18n';
import { AuthForm } from './AuthForm';
import { AuthLayout } from './AuthLayout';
import { EmailField, useAuthValidators } from './fields';
import { SignInLink } from './SignInLink';

export function ForgotPasswordPage() {
  const { t } = useTranslation('auth');
  const language = useLanguage();
  const { validateRequired } = useAuthValidators();
  const [sentToEmail, setSentToEmail] = useState<string | null>(null);
  const form = useForm({ initialValues: { email: '' }, validate: { email: validateRequired } });

  async function requestReset({ email }: { email: string }) {
    setSentToEmail(null);
    await api.post('/auth/password-reset', { body: { email, language } });
    setSentToEmail(email);
  }

  return (
    <AuthLayout title={t('forgot.title')} subtitle={t('forgot.subtitle')} footer={<SignInLink />}>
      <AuthForm form={form} submitLabel={t('forgot.submit')} onSubmit={requestReset}>
        <EmailField autoFocus {...form.getInputProps('email')} />
        {sentToEmail && (
          <Notice tone="done" icon={MailCheck}>
            {t('forgot.sent', { email: sentToEmail })}
          </Notice>
        )}
      </AuthForm>
    </AuthLayout>
  );
}
