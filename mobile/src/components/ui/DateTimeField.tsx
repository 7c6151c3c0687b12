import type { ReactElement } from 'react';
import { DateInput } from './DateInput';
import type { DateInputProps } from './dateInputProps';
import { Labelled, type Caption } from './Labelled';

export function DateTimeField({ hint, error, hideLabel, ...input }: DateInputProps & Caption): ReactElement {
  return (
    <Labelled label={input.label} hint={hint} error={error} hideLabel={hideLabel}>
      <DateInput {...input} />
    </Labelled>
  );
}
