import { Button, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { Notice } from '../../components/Notice';
import { useFormSubmit, type FormSubmitOptions } from '../../hooks/useFormSubmit';

type AuthFormProps<Values> = FormSubmitOptions<Values> & {
  submitLabel: string;
  children: ReactNode;
};

export function AuthForm<Values>({ submitLabel, children, ...options }: AuthFormProps<Values>) {
  const { formProps, isSubmitting, errorMessage } = useFormSubmit({
    ...options,
    namespace: 'auth',
  });
  return (
    <form {...formProps}>
      <Stack gap="md">
        {children}
        {errorMessage && <Notice tone="missed">{errorMessage}</Notice>}
        <Button type="submit" h={44} mt={4} loading={isSubmitting}>
          {submitLabel}
        </Button>
      </Stack>
    </form>
  );
}
