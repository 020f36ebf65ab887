import { Box, Button, Stack } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormSubmit, type FormSubmitOptions } from '../hooks/useFormSubmit';
import { Dialog, DialogFooter } from './Dialog';
import { DiscardDialog } from './DiscardDialog';
import { isHistoryNavigation, LeaveGuard } from './LeaveGuard';
import { Notice } from './Notice';

type FormModalProps<Values> = FormSubmitOptions<Values> & {
  title: string;
  /** Called after a successful submit, and when the user cancels. */
  onClose: () => void;
  submitLabel?: string;
  submitDisabled?: boolean;
  destructive?: boolean;
  size?: number;
  /** Shown at the start of the footer, such as a Delete button. */
  secondaryAction?: ReactNode;
  /** Set when the form holds links, so that they too ask before dropping unsaved input. */
  hasLinks?: boolean;
  /** Hides the message of the last failed submit, as after a conflict has been settled. */
  isFailureResolved?: boolean;
  children: ReactNode;
};

/** A form in a Dialog. Mount it to open it, so that each opening starts from `initialValues`. */
export function FormModal<Values>(props: FormModalProps<Values>) {
  const { form, title, onSubmit, onClose, submitLabel, destructive, secondaryAction } = props;
  const { t } = useTranslation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { formProps, isSubmitting, errorMessage } = useFormSubmit({
    ...props,
    async onSubmit(values: Values) {
      await onSubmit(values);
      onClose();
    },
  });

  function requestClose() {
    if (isSubmitting) return;
    if (form.isDirty()) setIsConfirmingDiscard(true);
    else onClose();
  }

  return (
    <Dialog title={title} onClose={requestClose} size={props.size}>
      <form {...formProps}>
        <Stack gap="md" pb={4}>
          {props.children}
        </Stack>
        <DialogFooter>
          {errorMessage && !props.isFailureResolved && (
            <Notice tone="missed" w="100%" mb={4}>
              {errorMessage}
            </Notice>
          )}
          {secondaryAction && <Box me="auto">{secondaryAction}</Box>}
          <Button variant="default" onClick={requestClose}>
            {t('actions.cancel')}
          </Button>
          <Button
            type="submit"
            color={destructive ? 'red' : undefined}
            loading={isSubmitting}
            disabled={props.submitDisabled}
          >
            {submitLabel ?? t('actions.save')}
          </Button>
        </DialogFooter>
      </form>
      {form.isDirty() && <LeaveGuard shouldBlock={props.hasLinks || isHistoryNavigation} />}
      {isConfirmingDiscard && (
        <DiscardDialog onDiscard={onClose} onClose={() => setIsConfirmingDiscard(false)} />
      )}
    </Dialog>
  );
}
