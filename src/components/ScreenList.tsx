import type { Ref } from 'react';

import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';

import { SCROLL_VIEW_PROPS } from '../constants/layout';
import { useContentPadding } from '../hooks/useContentPadding';

interface ScreenListProps<Item> extends FlashListProps<Item> {
  gutter?: number;
  ref?: Ref<FlashListRef<Item>>;
}

// FlashList's default anchors the first visible row, which would hide a new row above it.
const NO_SCROLL_ANCHOR = { disabled: true };

/** A virtualised list that fills the rest of a screen. */
const ScreenList = <Item,>({ gutter, ...listProps }: ScreenListProps<Item>) => {
  const padding = useContentPadding(gutter);
  return (
    <FlashList
      {...SCROLL_VIEW_PROPS}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      contentContainerStyle={padding}
      {...listProps}
    />
  );
};

export default ScreenList;
