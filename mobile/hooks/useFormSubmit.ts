import type { FieldPath, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type AppErrorCode, getErrorCode } from '@/app/services/app-error';
import { type Action, useAction } from '@/hooks/useAction';

/**
 * The one action that a form's button and return key share. A failure whose code is in `errorFields`
 * appears beside that field; any other is a toast.
 */
export function useFormSubmit<Inputs extends Record<string, string>, Values>(
  form: UseFormReturn<Inputs, unknown, Values>,
  onSubmit: (values: Values) => Promise<void>,
  errorFields: Partial<Record<AppErrorCode, FieldPath<Inputs>>> = {},
): Action {
  const { t } = useTranslation();

  function showFieldError(error: unknown): void {
    const code = getErrorCode(error);
    const fieldName = errorFields[code];
    if (!fieldName) throw error;
    form.setError(fieldName, { type: code, message: t(`errors.${code}`) }, { shouldFocus: true });
  }

  return useAction(form.handleSubmit((values) => onSubmit(values).catch(showFieldError)));
}
