import * as Haptics from 'expo-haptics';

// A phone without a vibrator has nothing to report.
function ignore() {}

export const tick = (): void => void Haptics.selectionAsync().catch(ignore);
export const buzz = (): void => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning).catch(ignore);
