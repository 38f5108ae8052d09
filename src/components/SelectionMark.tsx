import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';

import { useTheme } from '../hooks/useTheme';

const SelectionMark = ({ isSelected }: { isSelected: boolean }) => {
  const theme = useTheme();
  return isSelected ? (
    <CircleCheck size={24} strokeWidth={2.5} color={theme.accent} />
  ) : (
    <Circle size={24} strokeWidth={1.5} color={theme.outline} />
  );
};

export default SelectionMark;
