import * as ExpoHaptics from 'expo-haptics';
import type { Haptics } from '../../services';

export const haptics: Haptics = {
  playSelection: () => void ExpoHaptics.selectionAsync(),
  playTap: () => void ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Light),
  playSuccess: () =>
    void ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
};
