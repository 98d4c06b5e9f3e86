import * as Haptics from 'expo-haptics';

import { ignoreRejection } from './ignoreRejection';

const FEEDBACK_BY_EVENT = {
  longPress: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () =>
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () =>
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

/** Plays the haptic for event. A phone without a vibrator rejects, which is ignored. */
export function playHaptic(event: keyof typeof FEEDBACK_BY_EVENT): void {
  ignoreRejection(FEEDBACK_BY_EVENT[event]());
}
