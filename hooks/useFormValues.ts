import { type FieldValues, type UseFormReturn, useWatch } from "react-hook-form";

/** The current values of `form`, and a function for the controls that are not text fields. */
export function useFormValues<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
) {
  const values = useWatch({
    control: form.control,
    compute: (currentValues: Values) => currentValues,
  });

  function updateValues(changes: Partial<Values>): void {
    form.setValues(changes, { shouldDirty: true });
    if (form.formState.isSubmitted) void form.trigger();
  }

  return [values, updateValues] as const;
}
