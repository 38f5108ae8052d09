import { capitalizeText } from '../rules/text';
import Chip from './Chip';
import ChipRow from './ChipRow';

interface ChipGroupProps<Value> {
  label: string;
  options: readonly Value[];
  value: Value;
  /** Defaults to the capitalised option. */
  getTitle?(option: Value): string;
  onChange(value: NoInfer<Value>): void;
}

const ChipGroup = <Value extends string | number>({
  label,
  options,
  value,
  getTitle,
  onChange,
}: ChipGroupProps<Value>) => (
  <ChipRow role="radiogroup" aria-label={label}>
    {options.map(option => (
      <Chip
        key={option}
        title={getTitle?.(option) ?? capitalizeText(String(option))}
        isSelected={option === value}
        onPress={() => onChange(option)}
      />
    ))}
  </ChipRow>
);

export default ChipGroup;
