import { Text, type TextProps } from 'react-native';

import { FONTS } from '../constants/layout';
import type { TextTone } from '../data/themes';
import { useTheme } from '../hooks/useTheme';

interface AppTextProps extends TextProps {
  size?: number;
  font?: keyof typeof FONTS;
  tone?: TextTone;
  isCentered?: boolean;
}

const AppText = ({
  size = 15,
  font = 'regular',
  tone = 'text',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps) => {
  const theme = useTheme();
  const textAlign = isCentered ? 'center' : undefined;
  return (
    <Text
      style={[
        {
          color: theme[tone],
          fontFamily: FONTS[font],
          fontSize: size,
          textAlign,
        },
        style,
      ]}
      {...textProps}
    />
  );
};

export default AppText;
