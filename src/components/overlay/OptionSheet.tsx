import { View } from 'react-native';

import OptionRow, { type OptionRowProps } from '../OptionRow';
import SelectionMark from '../SelectionMark';
import Sheet from './Sheet';

export interface SheetOption<Value>
  extends Pick<OptionRowProps, 'title' | 'hint' | 'Icon' | 'isDestructive'> {
  value: Value;
  /** If given, the option is a radio button. */
  isSelected?: boolean;
}

interface OptionSheetProps<Value> {
  title: string;
  options: SheetOption<Value>[];
  onClose(value?: Value): void;
}

const OptionSheet = <Value,>({
  title,
  options,
  onClose,
}: OptionSheetProps<Value>) => (
  <Sheet title={title} onDismiss={onClose}>
    <View>
      {options.map(({ value, isSelected, ...rowProps }) => (
        <OptionRow
          key={rowProps.title}
          {...rowProps}
          role={isSelected === undefined ? 'button' : 'radio'}
          isChecked={isSelected}
          trailing={
            isSelected === undefined ? null : (
              <SelectionMark isSelected={isSelected} />
            )
          }
          onPress={() => onClose(value)}
        />
      ))}
    </View>
  </Sheet>
);

export default OptionSheet;
