import * as Haptics from 'expo-haptics';

// A device that cannot vibrate is no reason to fail a tap.
const felt = (feedback: Promise<void>): void => void feedback.catch(() => undefined);

export const haptics = {
  select: (): void => felt(Haptics.selectionAsync()),
  tap: (): void => felt(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium)),
  heavy: (): void => felt(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy)),
  success: (): void => felt(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  warning: (): void => felt(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning)),
};
