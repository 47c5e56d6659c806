import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { type ComponentType, createContext, type Ref, useContext } from "react";
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from "react-native";

import { defineStyles, useTheme } from "@/hooks/useTheme";

import { MAX_FONT_SCALE } from "./Text";

/** True inside a bottom sheet, which rises with the keyboard only for its own input component. */
export const IsInSheetContext = createContext(false);

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

/** An unstyled, themed input. Screens use TextField or SearchField. */
export function TextInput({ style, ...props }: TextInputProps) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const isInSheet = useContext(IsInSheetContext);
  const Input = (
    isInSheet ? BottomSheetTextInput : NativeTextInput
  ) as ComponentType<TextInputProps>;
  return (
    <Input
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.onSurfaceVariant}
      cursorColor={colors.brand}
      keyboardAppearance={scheme}
      {...props}
      style={[styles.input, style]}
    />
  );
}

const useStyles = defineStyles(({ colors }) => ({
  // The surrounding field draws the focus outline.
  input: {
    flex: 1,
    minWidth: 0,
    padding: 0,
    color: colors.onSurface,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
}));
