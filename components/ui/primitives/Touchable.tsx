import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { type Haptic, playHaptic } from "./feedback";

export interface TouchableProps extends Omit<PressableProps, "style" | "onPress"> {
  style?: StyleProp<ViewStyle>;
  haptic?: Haptic;
  onPress?: () => void;
}

/** The base of every control: press feedback, haptics, and the button role by default. */
export function Touchable({
  style,
  haptic,
  onPress,
  disabled,
  role = "button",
  ...props
}: TouchableProps) {
  const isMotionReduced = useReducedMotion();
  return (
    <Pressable
      {...props}
      role={role}
      disabled={disabled}
      onPress={() => {
        if (haptic) playHaptic(haptic);
        onPress?.();
      }}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        pressed && !isMotionReduced && styles.scaled,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.8 },
  scaled: { transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.45 },
});
