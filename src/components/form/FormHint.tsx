import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';

import IconLine from '../IconLine';

interface FormHintProps {
  text: string;
  Icon?: LucideIcon;
}

const FormHint = ({ text, Icon = Info }: FormHintProps) => (
  <IconLine Icon={Icon} size={14} tone="muted">
    {text}
  </IconLine>
);

export default FormHint;
