import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from "react-hook-form";

import { Field, type FieldProps } from "./Field";

type Props<F extends FieldValues, Out> = Omit<FieldProps, "flaw"> & {
  control: Control<F, unknown, Out>;
  name: FieldPathByValue<F, string>;
};

export function FormField<F extends FieldValues, Out>({ control, name, ...rest }: Props<F, Out>) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return <Field {...rest} ref={ref} value={value} onChangeText={onChange} flaw={error?.message} />;
}
