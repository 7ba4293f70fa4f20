import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useFormatter } from '../context/AppContext';
import { parseFields } from '../domain/parseFields';
import { ValidationError } from '../domain/ValidationError';
import { useAsyncAction } from './useAsyncAction';

/**
 * A react-hook-form form whose fields hold typed text and whose `onSubmit` gets parsed values.
 * A ValidationError with a `fieldName` from `onSubmit` shows under that field; any other failure
 * shows a toast.
 *
 * @param {object} options.parsers Field parsers by field name; see domain/parseFields.js.
 * @returns The form, plus `submit`, `isSubmitting` and `isDirty`.
 */
export function useParsedForm({ defaultValues, parsers = {}, onSubmit, failureMessageKey }) {
  const { t } = useTranslation();
  const { decimalSeparator } = useFormatter().locale;

  function createFieldError({ messageKey, params }) {
    return { type: 'validate', message: t(messageKey, params) };
  }

  function resolveValues(inputValues) {
    const { parsedValues, errors } = parseFields(inputValues, parsers, decimalSeparator);
    const fieldErrors = Object.entries(errors).map(([name, error]) => [
      name,
      createFieldError(error),
    ]);
    return { values: { ...inputValues, ...parsedValues }, errors: Object.fromEntries(fieldErrors) };
  }

  const form = useForm({ defaultValues, resolver: resolveValues, reValidateMode: 'onSubmit' });

  async function submitValues(values) {
    Keyboard.dismiss();
    try {
      await onSubmit(values);
    } catch (error) {
      if (!(error instanceof ValidationError && error.fieldName)) throw error;
      form.setError(error.fieldName, createFieldError(error));
    }
  }

  const [submit, isSubmitting] = useAsyncAction(
    () => form.handleSubmit(submitValues)(),
    failureMessageKey,
  );
  return { ...form, submit, isSubmitting, isDirty: form.formState.isDirty };
}
