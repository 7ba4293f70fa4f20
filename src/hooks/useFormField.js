import { useController } from 'react-hook-form';

/** Binds one field of a `useParsedForm` form. Editing the field clears its error. */
export function useFormField(form, name) {
  const { field, fieldState } = useController({ control: form.control, name });

  function setValue(value) {
    form.clearErrors(name);
    field.onChange(value);
  }

  return {
    value: field.value,
    setValue,
    registerInput: field.ref,
    errorMessage: fieldState.error?.message,
  };
}
