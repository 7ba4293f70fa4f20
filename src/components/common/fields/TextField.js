import { useFormField } from '../../../hooks/useFormField';
import { Field } from './Field';
import { FormInput } from './FormInput';

/** A labelled text or number field of `form`. Other props go to FormInput. */
export function TextField({ form, name, label, isOptional, style, ...inputProps }) {
  const field = useFormField(form, name);
  return (
    <Field label={label} isOptional={isOptional} errorMessage={field.errorMessage} style={style}>
      <FormInput field={field} label={label} {...inputProps} />
    </Field>
  );
}
