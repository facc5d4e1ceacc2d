import type { IconName } from './Icon';

/** A labelled command that a component renders as a button. */
export interface Action {
  label: string;
  icon?: IconName;
  onPress: () => void;
}

/** One choice of a selection control. */
export interface Option<Value> {
  value: Value;
  label: string;
}

/** The props of a control that selects one of `options`. */
export interface SelectionProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: NoInfer<Value> | null;
  onChange: (value: NoInfer<Value>) => void;
}
