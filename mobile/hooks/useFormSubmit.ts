import { useTranslation } from 'react-i18next';

import { type AppErrorCode, getErrorCode } from '@/app/services/app-error';

import { type Action, useAction } from './useAction';
import type { Form } from './useForm';

/**
 * The one action that a form's button and return key share. A failure whose code is in `errorFields`
 * appears beside that field; any other is a toast.
 */
export function useFormSubmit<Values>(
  form: Form<Values>,
  onSubmit: (values: Values) => Promise<void>,
  errorFields: Partial<Record<AppErrorCode, keyof Values>> = {},
): Action {
  const { t } = useTranslation();

  function showFieldError(error: unknown): void {
    const code = getErrorCode(error);
    const fieldName = errorFields[code];
    if (!fieldName) throw error;
    form.setError(fieldName, t(`errors.${code}`));
  }

  return useAction(() => form.submitForm(onSubmit).catch(showFieldError));
}
