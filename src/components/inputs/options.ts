export interface Option<Value> {
  value: Value;
  label: string;
}

/** The props of every control that selects one of several options. */
export interface ChoiceProps<Value> {
  /** The name of the choice, for screen readers and sheet titles. */
  label: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
}
