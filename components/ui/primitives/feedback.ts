import * as Haptics from "expo-haptics";
import { toast } from "sonner-native";

const HAPTICS = {
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  medium: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

export type Haptic = keyof typeof HAPTICS;

export function playHaptic(haptic: Haptic): void {
  void HAPTICS[haptic]();
}

export function showSuccessToast(message: string): void {
  playHaptic("success");
  toast.success(message);
}
