import * as Haptics from 'expo-haptics';

const EFFECTS = {
  chosen: () => Haptics.selectionAsync(),
  switched: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  saved: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  refused: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

/** Lets the hand know what happened. */
export async function feel(meaning: keyof typeof EFFECTS) {
  try {
    await EFFECTS[meaning]();
  } catch {
    // A phone with no motor still shows the result on screen.
  }
}
