import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics'

const HAPTICS = {
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  selection: () => selectionAsync()
}

export function playHaptic(kind: keyof typeof HAPTICS): void {
  void HAPTICS[kind]()
}
