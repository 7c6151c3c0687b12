import type { ReactElement } from 'react';
import { Chip } from './Chip';
import type { ChoiceProps } from './choice';
import { Labelled } from './Labelled';
import { Inline } from './Layout';

type Props<Value> = ChoiceProps<Value> & { hint?: string; error?: string; hideLabel?: boolean };

export function ChipGroup<Value>({ options, value, onChange, ...caption }: Props<Value>): ReactElement {
  return (
    <Labelled {...caption}>
      <Inline wrap role="radiogroup" aria-label={caption.label}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            icon={option.icon}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Inline>
    </Labelled>
  );
}
