import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { use, type ReactElement, type Ref } from 'react';
import { View } from 'react-native';

import { contentColumn, GUTTER, spacing } from '@/theme/tokens';

import { ScreenContext } from './ScreenContext';
import { FieldAwareScrollView } from './ScreenScrollView';

interface ScreenListProps<Item> extends FlashListProps<Item> {
  /** Set when the list's header holds form fields, which must stay above the keyboard. */
  hasFields?: boolean;
  ref?: Ref<FlashListRef<Item>>;
}

/** FlashList would otherwise keep the old first row in view when a new one is added above it. */
const NO_SCROLL_ANCHORING = { disabled: true };

/** Rows mounted beyond the screen cost every filter tap; this is about one card. */
const DRAW_DISTANCE = 120;

/** A virtualised list that fills a Screen. */
export function ScreenList<Item>({ hasFields, ...props }: ScreenListProps<Item>): ReactElement {
  const { onScroll, bottomPadding } = use(ScreenContext);
  return (
    <View style={[contentColumn, { flex: 1 }]}>
      <FlashList
        onScroll={onScroll}
        drawDistance={DRAW_DISTANCE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={hasFields ? 'interactive' : 'on-drag'}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        renderScrollComponent={hasFields ? FieldAwareScrollView : undefined}
        contentContainerStyle={{
          paddingHorizontal: GUTTER,
          paddingTop: spacing.xs,
          paddingBottom: bottomPadding,
        }}
        {...props}
      />
    </View>
  );
}
