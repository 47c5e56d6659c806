import type { FlashListRef } from "@shopify/flash-list";
import { createContext, type RefObject, useContext, useRef } from "react";
import type { NativeScrollEvent, NativeSyntheticEvent } from "react-native";

/** Lists that replace each other under one header share their scroll offset through this context. */
export const ScrollOffsetContext = createContext<RefObject<number> | null>(null);

/** The props that keep a new list at the offset of the previous one while its rows load. */
export function useSharedScrollOffset<Item>() {
  const sharedOffsetRef = useContext(ScrollOffsetContext);
  const listRef = useRef<FlashListRef<Item>>(null);
  const isRestoringRef = useRef(true);
  if (!sharedOffsetRef) return {};

  return {
    ref: listRef,
    onContentSizeChange() {
      if (isRestoringRef.current && sharedOffsetRef.current > 0) {
        listRef.current?.scrollToOffset({ offset: sharedOffsetRef.current, animated: false });
      }
    },
    onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
      const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
      const isAtEnd =
        Math.ceil(contentOffset.y + layoutMeasurement.height) >= Math.floor(contentSize.height);
      // A list that is still too short stops at its end, and is scrolled again once it has grown.
      isRestoringRef.current &&= isAtEnd && contentOffset.y < sharedOffsetRef.current;
      if (!isRestoringRef.current) sharedOffsetRef.current = contentOffset.y;
    },
  };
}
