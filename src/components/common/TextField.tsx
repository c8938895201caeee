import type { ReactNode } from 'react';
import { Field } from './Field';
import { Input, type InputProps } from './Input';

export function TextField(props: InputProps): ReactNode {
  return (
    <Field label={props.label} error={props.error} warning={props.warning}>
      <Input {...props} />
    </Field>
  );
}
