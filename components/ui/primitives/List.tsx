import { useIsFocused } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { memo, type ReactElement, type ReactNode } from "react";
import { type ScrollViewProps, StyleSheet, useWindowDimensions } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { spacing } from "@/constants/theme";
import { useSharedScrollOffset } from "@/hooks/useSharedScrollOffset";

import { Column } from "./Layout";
import { useContentPadding } from "./Screen";

// New rows arrive at the top, where the user expects to see them.
const VISIBLE_POSITION = { disabled: true };

/** The share of the window that stays visible between a focused search field and the keyboard. */
const RESULTS_HEIGHT_RATIO = 0.3;

function ListScrollView(props: ScrollViewProps) {
  const { height } = useWindowDimensions();
  return <KeyboardAwareScrollView {...props} bottomOffset={height * RESULTS_HEIGHT_RATIO} />;
}

const renderScrollView = (props: ScrollViewProps) => <ListScrollView {...props} />;

export interface ListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactNode;
  /** Blocks that scroll with the rows. */
  header?: ReactNode;
  /** Shown instead of the rows when there are none. */
  empty?: ReactElement;
  onEndReached?: () => void;
}

function VirtualizedList<Item>({
  items,
  getKey,
  renderItem,
  header,
  empty,
  onEndReached,
}: ListProps<Item> & { isFocused: boolean }) {
  return (
    <FlashList
      {...useSharedScrollOffset<Item>()}
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <Column gap="sm" style={styles.item}>
          {renderItem(item, index)}
        </Column>
      )}
      ListHeaderComponent={
        header ? (
          <Column gap="md" style={styles.header}>
            {header}
          </Column>
        ) : null
      }
      ListEmptyComponent={empty}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={VISIBLE_POSITION}
      renderScrollComponent={renderScrollView}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={useContentPadding()}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
  item: { paddingBottom: spacing.sm },
});

// Losing focus renders a screen again, and rendering its rows too would delay the next screen.
const FocusedList = memo(
  VirtualizedList,
  (_previous, next) => !next.isFocused,
) as typeof VirtualizedList;

/** The virtualized body of a screen. Rows are recycled, so they must not hold state. */
export function List<Item>(props: ListProps<Item>) {
  return <FocusedList {...props} isFocused={useIsFocused()} />;
}
