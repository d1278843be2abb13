export interface Option<Value extends string> {
  value: Value;
  label: string;
}

/** Props of a control that selects one of several options. */
export interface SelectionProps<Value extends string, Extra = unknown> {
  options: readonly (Option<Value> & Extra)[];
  value: Value;
  onChange: (value: Value) => void;
}
