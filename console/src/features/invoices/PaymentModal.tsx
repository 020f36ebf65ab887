import { useForm } from '@mantine/form';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client';
import { useApiMutation } from '../../api/useApiMutation';
import { DateInput } from '../../components/DateInput';
import { FormModal } from '../../components/FormModal';
import { notifySuccess } from '../../components/notifications';
import { useToday } from '../../hooks/useNow';
import { useValidators } from '../../hooks/useValidators';
import { AmountCard } from './AmountCard';
import type { Invoice } from './queries';

export function PaymentModal({ invoice, onClose }: { invoice: Invoice; onClose: () => void }) {
  const { t } = useTranslation('invoices');
  const { validateRequired } = useValidators();
  const form = useForm({
    initialValues: { paidOn: useToday() },
    validate: { paidOn: validateRequired },
  });
  const payment = useApiMutation('invoices_changed', async (body: typeof form.values) => {
    await api.put('/invoices/{id}/payment', { path: { id: invoice.id }, body });
    notifySuccess(t('payment.paid'));
  });

  return (
    <FormModal
      title={t('payment.markPaid')}
      size={400}
      form={form}
      namespace="invoices"
      onSubmit={payment.mutateAsync}
      onClose={onClose}
    >
      <AmountCard invoice={invoice} />
      <DateInput
        expectedDirection="past"
        label={t('fields.paidOn')}
        data-autofocus
        {...form.getInputProps('paidOn')}
      />
    </FormModal>
  );
}
