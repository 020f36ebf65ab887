import type { Schemas } from '@klarzeit/common';
import { TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client';
import { useApiMutation } from '../../api/useApiMutation';
import { FormModal } from '../../components/FormModal';
import { notifySuccess } from '../../components/notifications';
import { useValidators } from '../../hooks/useValidators';
import { useLanguage } from '../../i18n/i18n';

export function InviteManagerModal({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('company');
  const language = useLanguage();
  const { validateRequired } = useValidators();
  const form = useForm({ initialValues: { email: '' }, validate: { email: validateRequired } });
  const invitation = useApiMutation('company_changed', (body: Schemas['MailRequest']) =>
    api.post('/invitations', { body }),
  );

  async function inviteManager({ email }: { email: string }) {
    await invitation.mutateAsync({ email, language });
    notifySuccess(t('managers.invited', { email }));
  }

  return (
    <FormModal
      title={t('managers.invite')}
      size={440}
      form={form}
      namespace="company"
      submitLabel={t('managers.send')}
      onSubmit={inviteManager}
      onClose={onClose}
    >
      <TextInput
        type="email"
        label={t('contact.email')}
        description={t('managers.inviteHint')}
        data-autofocus
        {...form.getInputProps('email')}
      />
    </FormModal>
  );
}
