// A single choice among a few chips.
import { Chip } from "./Chip";
import { Row } from "./Row";

interface ChipGroupProps<Value extends string> {
  /** The group's accessible name. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export const UNIT_OPTIONS = [
  { value: "km", label: "km" },
  { value: "mi", label: "mi" },
] as const;

export function ChipGroup<Value extends string>({ label, options, value, onChange }: ChipGroupProps<Value>) {
  return (
    <Row role="radiogroup" aria-label={label} wrap>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          isChecked={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}
