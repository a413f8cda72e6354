import { notificationAsync, NotificationFeedbackType, selectionAsync } from "expo-haptics";

export function playSelectionHaptic() {
  selectionAsync();
}

export function playResultHaptic(isSuccess) {
  notificationAsync(isSuccess ? NotificationFeedbackType.Success : NotificationFeedbackType.Error);
}
