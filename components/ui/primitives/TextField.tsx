import { type Ref, useImperativeHandle, useRef, useState } from "react";
import {
  type TextInput as NativeTextInput,
  Pressable,
  type StyleProp,
  type ViewStyle,
} from "react-native";

import { fontFamilies, radii, spacing, typography } from "@/constants/theme";
import { defineStyles } from "@/hooks/useTheme";
import { joinDetails } from "@/lib/text/joinDetails";

import { Column, Row } from "./Layout";
import { Text } from "./Text";
import { TextInput, type TextInputProps } from "./TextInput";

export interface TextFieldProps extends Omit<
  TextInputProps,
  "ref" | "style" | "onFocus" | "onBlur"
> {
  ref?: Ref<{ focus: () => void }>;
  label: string;
  /** Follows the label, such as "calculated". */
  status?: string;
  unit?: string;
  hint?: string;
  error?: string;
  /** The number kinds have a decimal keypad and larger type. */
  kind?: "text" | "number" | "largeNumber";
  /** "muted" marks a calculated value, and "highlighted" one that the user should check. */
  variant?: "outlined" | "muted" | "highlighted";
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  ref,
  label,
  status,
  unit,
  hint,
  error,
  kind = "text",
  variant = "outlined",
  style,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const inputRef = useRef<NativeTextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const focusInput = () => inputRef.current?.focus();
  useImperativeHandle(ref, () => ({ focus: focusInput }));
  const isNumber = kind !== "text";

  return (
    <Column gap="xs" style={style}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={focusInput}
        style={[
          styles.box,
          styles[variant],
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
        ]}
      >
        <Text aria-hidden variant="caption" color="onSurfaceVariant" numberOfLines={1}>
          {joinDetails(label, status)}
        </Text>
        <Row gap="xs" align="baseline">
          <TextInput
            ref={inputRef}
            aria-label={label}
            accessibilityHint={joinDetails(status, unit, error ?? hint)}
            inputMode={isNumber ? "decimal" : "text"}
            returnKeyType={inputProps.multiline ? "default" : "done"}
            selectTextOnFocus={isNumber}
            {...inputProps}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={[
              styles[kind],
              !inputProps.value && styles.placeholder,
              inputProps.multiline && styles.multiline,
            ]}
          />
          {unit ? (
            <Text aria-hidden variant="caption" color="onSurfaceVariant" style={styles.unit}>
              {unit}
            </Text>
          ) : null}
        </Row>
      </Pressable>
      {error !== undefined && (
        <Text
          role="alert"
          aria-live="polite"
          variant="caption"
          color="danger"
          style={styles.message}
        >
          {error}
        </Text>
      )}
      {error === undefined && hint ? (
        <Text variant="caption" color="onSurfaceVariant" style={styles.message}>
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  box: {
    minHeight: 60,
    justifyContent: "center",
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.field,
  },
  outlined: { borderColor: colors.outline, backgroundColor: colors.cardBackground },
  muted: { borderColor: colors.controlBackground, backgroundColor: colors.controlBackground },
  highlighted: { borderColor: colors.warningOutline, backgroundColor: colors.warningContainer },
  focused: { borderColor: colors.brand },
  invalid: { borderColor: colors.danger },
  // No line height: iOS misplaces the text of a single-line input that has one.
  text: { fontSize: typography.value.fontSize, fontFamily: fontFamilies.bold, minHeight: 26 },
  number: { fontSize: typography.heading.fontSize, fontFamily: fontFamilies.extraBold },
  largeNumber: { fontSize: 30, fontFamily: fontFamilies.extraBold },
  placeholder: { fontFamily: fontFamilies.medium },
  multiline: { minHeight: 44, fontFamily: fontFamilies.medium, verticalAlign: "top" },
  unit: { flexShrink: 0 },
  message: { paddingHorizontal: spacing.md },
}));
