import type { ReactElement, Ref } from 'react';

import { StyleSheet, View } from 'react-native';

import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';

import { spacing } from '@/constants/theme';

import { useBottomInset } from './insets';

function CardSeparator(): ReactElement {
  return <View style={styles.cardSeparator} />;
}

function OptionSeparator(): ReactElement {
  return <View style={styles.optionSeparator} />;
}

const SEPARATORS = {
  cards: CardSeparator,
  options: OptionSeparator,
  rows: undefined,
};

interface ItemListProps<Item> extends FlashListProps<Item> {
  /** Selects the gap between items. */
  variant?: keyof typeof SEPARATORS;
  ref?: Ref<FlashListRef<Item>>;
}

/** A `FlashList` with the screen gutters and bottom inset. */
export function ItemList<Item>({
  variant = 'cards',
  ...listProps
}: ItemListProps<Item>): ReactElement {
  const paddingBottom = useBottomInset();

  return (
    <FlashList
      ItemSeparatorComponent={SEPARATORS[variant]}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponentStyle={styles.footer}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // The default anchors the first visible item, which hides items inserted above it.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingHorizontal: spacing.gutter,
        paddingBottom,
      }}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  cardSeparator: { height: spacing.md },
  optionSeparator: { height: spacing.sm },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  footer: { gap: spacing.md, paddingTop: spacing.md },
});
