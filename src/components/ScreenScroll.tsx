import { ScrollView, type ScrollViewProps } from 'react-native';

import { SCROLL_VIEW_PROPS } from '../constants/layout';
import { useContentPadding } from '../hooks/useContentPadding';

interface ScreenScrollProps
  extends Pick<ScrollViewProps, 'children' | 'contentContainerStyle'> {
  /** Space between the children. */
  gap?: number;
}

const ScreenScroll = ({
  gap = 12,
  contentContainerStyle,
  children,
}: ScreenScrollProps) => {
  const padding = useContentPadding();
  return (
    <ScrollView
      {...SCROLL_VIEW_PROPS}
      contentContainerStyle={[padding, { gap }, contentContainerStyle]}
    >
      {children}
    </ScrollView>
  );
};

export default ScreenScroll;
