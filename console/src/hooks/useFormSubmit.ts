import type { UseFormReturnType } from '@mantine/form';
import { useState, type SyntheticEvent } from 'react';
import { useErrorText } from '../api/useErrorText';
import type { Namespace } from '../i18n/namespaces';

export type SubmittableForm<Values> = Pick<
  UseFormReturnType<Values>,
  'getValues' | 'validate' | 'setErrors' | 'isDirty'
>;

export type FormSubmitOptions<Values> = {
  form: SubmittableForm<Values>;
  /** Holds the feature's `errors.<code>` and `causes.<cause>` translations. */
  namespace?: Namespace;
  /** Rejects with the API's error when the save fails. */
  onSubmit: (values: Values) => Promise<unknown>;
  /** Maps a field path of the API to the form's, where they differ. */
  mapFieldPath?: (apiPath: string) => string;
};

function findField(formElement: HTMLFormElement, path: string): HTMLElement | null {
  return formElement.querySelector(`[data-path="${path}"]`);
}

function focusFirstField(formElement: HTMLFormElement, paths: string[]) {
  const fields = [...formElement.querySelectorAll<HTMLElement>('[data-path]')];
  fields.find(field => paths.includes(field.dataset.path ?? ''))?.focus();
}

/** Makes each ParsedInput with unparsable text show its error, and returns the first one. */
function reportUnparsedInputs(formElement: HTMLFormElement): HTMLInputElement | undefined {
  const inputs = [...formElement.querySelectorAll('input')];
  return inputs.filter(input => input.validity.customError && !input.checkValidity())[0];
}

/** Validates and submits `form`. A failure keeps the input and puts each cause at its field. */
export function useFormSubmit<Values>(options: FormSubmitOptions<Values>) {
  const { form, namespace, onSubmit, mapFieldPath = path => path } = options;
  const { getErrorMessage, getFieldErrors } = useErrorText(namespace);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function showFailure(formElement: HTMLFormElement, error: unknown) {
    const fieldErrors = Object.entries(getFieldErrors(error)).map(
      ([path, cause]) => [mapFieldPath(path), cause] as const,
    );
    const causesWithoutField = fieldErrors
      .filter(([path]) => !findField(formElement, path))
      .map(([, cause]) => cause);
    const errors = Object.fromEntries(fieldErrors);
    form.setErrors(errors);
    focusFirstField(formElement, Object.keys(errors));
    setErrorMessage([getErrorMessage(error), ...new Set(causesWithoutField)].join(' '));
  }

  async function handleSubmit(event: SyntheticEvent<HTMLFormElement>) {
    event.preventDefault();
    // React bubbles the event through portals, to the form of an enclosing dialog.
    event.stopPropagation();
    if (isSubmitting) return;
    const formElement = event.currentTarget;
    setErrorMessage(null);

    const unparsedInput = reportUnparsedInputs(formElement);
    if (unparsedInput) return unparsedInput.focus();
    const { hasErrors, errors } = await form.validate();
    if (hasErrors) return focusFirstField(formElement, Object.keys(errors));

    setIsSubmitting(true);
    try {
      await onSubmit(form.getValues());
    } catch (error) {
      showFailure(formElement, error);
    } finally {
      setIsSubmitting(false);
    }
  }

  return { formProps: { onSubmit: handleSubmit, noValidate: true }, isSubmitting, errorMessage };
}
