export interface Choice<Value> {
  value: Value;
  label: string;
}

/** The props of a control that selects one of `choices`. */
export interface ChoiceControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}
