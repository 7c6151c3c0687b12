import type { IconName } from './Icon';

export type Option<Value> = { value: Value; label: string; icon?: IconName };

/** The props of a control that picks one of a few options. */
export type ChoiceProps<Value> = {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
};
