import { useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import { FormModal } from '../../../components/FormModal';
import { useValidators } from '../../../hooks/useValidators';
import { ReasonField } from './ReasonField';

type ReasonModalProps = {
  title: string;
  submitLabel: string;
  initialReason?: string;
  destructive?: boolean;
  onSubmit: (reason: string) => Promise<unknown>;
  onClose: () => void;
  children: ReactNode;
};

/** Asks for the mandatory reason of a decision that `children` describe. */
export function ReasonModal({
  initialReason = '',
  onSubmit,
  children,
  ...props
}: ReasonModalProps) {
  const { validateRequired } = useValidators();
  const form = useForm({
    initialValues: { reason: initialReason },
    validate: { reason: validateRequired },
  });
  return (
    <FormModal
      {...props}
      size={460}
      form={form}
      namespace="timeEntries"
      onSubmit={({ reason }) => onSubmit(reason.trim())}
    >
      {children}
      <ReasonField data-autofocus {...form.getInputProps('reason')} />
    </FormModal>
  );
}
