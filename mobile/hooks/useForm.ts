import type { InputParser } from '@hongdee/contract/input';
import { formatQuantity } from '@hongdee/contract/money';
import { useState } from 'react';
import type { TextInput } from 'react-native';
import { createStore, type StoreApi, useStore } from 'zustand';

import { i18n } from '@/locales/i18n';

type Parsers<Values> = { [Name in keyof Values]: InputParser<Values[Name]> };
type FieldTexts<Values> = Record<keyof Values, string>;

export interface Form<Values> {
  inputs: FieldTexts<Values>;
  errorMessages: Partial<FieldTexts<Values>>;
  isDirty: boolean;
  /** True once the `onValid` of `submitForm` has resolved. */
  isSubmitted: boolean;
  /** Also clears the field's error. */
  setInput: (name: keyof Values, text: string) => void;
  /** Also focuses the field. */
  setError: (name: keyof Values, message: string) => void;
  focusField: (name: keyof Values) => void;
  registerField: (name: keyof Values, textInput: TextInput | null) => void;
  submitForm: (onValid: (values: Values) => Promise<void>, onInvalid?: () => void) => Promise<void>;
}

interface ParsedInputs<Values> {
  values: Partial<Values>;
  errorMessages: Partial<FieldTexts<Values>>;
}

function parseInputs<Values>(parsers: Parsers<Values>, inputs: FieldTexts<Values>): ParsedInputs<Values> {
  const values: Partial<Values> = {};
  const errorMessages: Partial<FieldTexts<Values>> = {};
  for (const name in parsers) {
    const { value, error } = parsers[name](inputs[name]);
    values[name] = value;
    if (error)
      errorMessages[name] = i18n.t(`inputErrors.${error.code}`, {
        limit: formatQuantity(String(error.limit ?? 0)),
      });
  }
  return { values, errorMessages };
}

function createFormStore<Values>(
  parsers: Parsers<Values>,
  initialInputs: FieldTexts<Values>,
): StoreApi<Form<Values>> {
  const fieldNames = Object.keys(parsers) as (keyof Values)[];
  const textInputs = new Map<keyof Values, TextInput | null>();

  return createStore<Form<Values>>((set, get) => ({
    inputs: initialInputs,
    errorMessages: {},
    isDirty: false,
    isSubmitted: false,

    setInput(name, text) {
      const inputs = { ...get().inputs, [name]: text };
      const isDirty = fieldNames.some((fieldName) => inputs[fieldName] !== initialInputs[fieldName]);
      set({ inputs, isDirty, errorMessages: { ...get().errorMessages, [name]: undefined } });
    },

    setError(name, message) {
      set({ errorMessages: { ...get().errorMessages, [name]: message } });
      get().focusField(name);
    },

    focusField(name) {
      textInputs.get(name)?.focus();
    },

    registerField(name, textInput) {
      textInputs.set(name, textInput);
    },

    async submitForm(onValid, onInvalid) {
      const { values, errorMessages } = parseInputs(parsers, get().inputs);
      set({ errorMessages });
      const invalidName = fieldNames.find((name) => name in errorMessages);
      if (invalidName !== undefined) {
        get().focusField(invalidName);
        onInvalid?.();
        return;
      }

      await onValid(values as Values);
      set({ isSubmitted: true });
    },
  }));
}

/** A form of text fields, checked by the same `parsers` that the server uses. */
export function useForm<Values>(
  parsers: Parsers<Values>,
  initialInputs: NoInfer<FieldTexts<Values>>,
): Form<Values> {
  const [formStore] = useState(() => createFormStore(parsers, initialInputs));
  return useStore(formStore);
}
