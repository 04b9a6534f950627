import type { InputParser } from '@hongdee/contract/input';
import { formatQuantity } from '@hongdee/contract/money';
import type { TFunction } from 'i18next';
import {
  type DefaultValues,
  type FieldError,
  type FieldErrors,
  type ResolverResult,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

type Parsers<Values> = { [Name in keyof Values]: InputParser<Values[Name]> };
type Inputs<Values> = { [Name in keyof Values]: string };

function parseInputs<Values>(
  parsers: Parsers<Values>,
  inputs: Inputs<Values>,
  t: TFunction,
): ResolverResult<Inputs<Values>, Values> {
  const values: Partial<Values> = {};
  const errors: Record<string, FieldError> = {};
  for (const name in parsers) {
    const { value, error } = parsers[name](inputs[name]);
    if (error) {
      const limit = formatQuantity(String(error.limit ?? 0));
      errors[name] = { type: error.code, message: t(`inputErrors.${error.code}`, { limit }) };
    }
    values[name] = value;
  }
  return Object.keys(errors).length > 0
    ? { values: {}, errors: errors as FieldErrors<Inputs<Values>> }
    : { values: values as Values, errors: {} };
}

/** A form of text fields. `handleSubmit` passes on the values of `parsers`, which the server also uses. */
export function useParsedForm<Values>(
  parsers: Parsers<Values>,
  defaultValues: NoInfer<Inputs<Values>>,
): UseFormReturn<Inputs<Values>, unknown, Values> {
  const { t } = useTranslation();
  return useForm<Inputs<Values>, unknown, Values>({
    defaultValues: defaultValues as DefaultValues<Inputs<Values>>,
    resolver: (inputs) => parseInputs(parsers, inputs, t),
  });
}
