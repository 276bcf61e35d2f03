interface SegmentedControlProps<Value> {
  label: string;
  options: [Value, string][];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>(props: SegmentedControlProps<Value>) {
  return (
    <div className="segmented-control" role="group" aria-label={props.label}>
      {props.options.map(([value, label]) => (
        <button
          key={label}
          aria-pressed={value === props.value}
          onClick={() => props.onChange(value)}
        >
          {label}
        </button>
      ))}
    </div>
  );
}
