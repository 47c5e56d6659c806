import { Keyboard, View } from "react-native";
import { CodeField } from "react-native-confirmation-code-field";

import { Text } from "@/components/ui/primitives";
import { radii, spacing } from "@/constants/theme";
import { useLocalization } from "@/hooks/useLocalization";
import { defineStyles, useTheme } from "@/hooks/useTheme";
import { extractCodeDigits, ROOM_CODE_LENGTH } from "@/lib/intercom/roomCode";

/** The input accepts a pasted message, such as "Our room is 482 915", and keeps its digits. */
const MAX_TEXT_LENGTH = 200;

interface RoomCodeFieldProps {
  value: string;
  onChange: (digits: string) => void;
}

export function RoomCodeField({ value, onChange }: RoomCodeFieldProps) {
  const styles = useStyles();
  const { translate } = useLocalization();
  const { scheme } = useTheme();

  function handleTextChange(text: string): void {
    const digits = extractCodeDigits(text);
    if (digits === value) return;
    if (digits.length === ROOM_CODE_LENGTH) Keyboard.dismiss();
    onChange(digits);
  }

  return (
    <CodeField
      aria-label={translate("intercom.room.code")}
      value={value}
      onChangeText={handleTextChange}
      cellCount={ROOM_CODE_LENGTH}
      maxLength={MAX_TEXT_LENGTH}
      keyboardType="number-pad"
      keyboardAppearance={scheme}
      returnKeyType="done"
      autoComplete="off"
      onSubmitEditing={Keyboard.dismiss}
      rootStyle={styles.field}
      textInputStyle={styles.input}
      renderCell={({ index, symbol, isFocused }) => (
        <View key={index} aria-hidden style={[styles.cell, isFocused && styles.focusedCell]}>
          {symbol ? <Text variant="title">{symbol}</Text> : <View style={styles.placeholder} />}
        </View>
      )}
    />
  );
}

const useStyles = defineStyles(({ colors }) => ({
  field: { gap: spacing.sm },
  // The input lies over the cells, which draw its digits.
  input: { color: "transparent" },
  cell: {
    flex: 1,
    minHeight: 60,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1.5,
    borderRadius: radii.field,
    borderColor: colors.controlBackground,
    backgroundColor: colors.controlBackground,
  },
  placeholder: {
    width: 8,
    height: 8,
    opacity: 0.4,
    borderRadius: radii.full,
    backgroundColor: colors.onSurfaceVariant,
  },
  focusedCell: { borderColor: colors.brand },
}));
