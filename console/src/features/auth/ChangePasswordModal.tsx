import { useForm } from '@mantine/form';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client';
import { FormModal } from '../../components/FormModal';
import { notifySuccess } from '../../components/notifications';
import { NewPasswordField, PasswordField, useAuthValidators } from './fields';

export default function ChangePasswordModal({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(['auth', 'common']);
  const { validateRequired, validateNewPassword } = useAuthValidators();
  const form = useForm({
    initialValues: { currentPassword: '', newPassword: '' },
    validate: { currentPassword: validateRequired, newPassword: validateNewPassword },
  });

  async function changePassword(body: typeof form.values) {
    await api.post('/auth/password', { body });
    notifySuccess(t('passwordChanged'));
  }

  return (
    <FormModal
      title={t('common:account.changePassword')}
      size={440}
      form={form}
      namespace="auth"
      onSubmit={changePassword}
      onClose={onClose}
    >
      <PasswordField
        label={t('currentPassword')}
        data-autofocus
        {...form.getInputProps('currentPassword')}
      />
      <NewPasswordField label={t('newPassword')} {...form.getInputProps('newPassword')} />
    </FormModal>
  );
}
