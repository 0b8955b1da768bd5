import { ImpactFeedbackStyle, NotificationFeedbackType, impactAsync, notificationAsync } from "expo-haptics";

// A phone that cannot buzz has nothing to tell the artist.
const quietly = (buzz, kind) => () => buzz(kind).catch(() => {});

export const haptics = {
  toggle: quietly(impactAsync, ImpactFeedbackStyle.Light),
  grab: quietly(impactAsync, ImpactFeedbackStyle.Medium),
  success: quietly(notificationAsync, NotificationFeedbackType.Success),
  refusal: quietly(notificationAsync, NotificationFeedbackType.Error),
};
