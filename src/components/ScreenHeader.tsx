import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';

import { MIN_TOUCH_SIZE } from '../constants/layout';
import AppText from './AppText';
import HeaderBar from './HeaderBar';
import IconButton from './IconButton';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  BackIcon?: LucideIcon;
  action?: ReactNode;
}

const ScreenHeader = ({
  title,
  subtitle,
  BackIcon = ArrowLeft,
  action,
}: ScreenHeaderProps) => {
  const navigation = useNavigation();
  return (
    <HeaderBar>
      <IconButton label="Back" Icon={BackIcon} onPress={navigation.goBack} />
      <View style={styles.titles}>
        <AppText
          role="heading"
          size={18}
          font="bold"
          isCentered
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText
            size={13}
            tone="muted"
            isCentered
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={styles.action}>{action}</View>
    </HeaderBar>
  );
};

export default ScreenHeader;

const styles = StyleSheet.create({
  titles: { flex: 1 },

  action: { width: MIN_TOUCH_SIZE },
});
