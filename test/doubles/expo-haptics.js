export const ImpactFeedbackStyle = { Light: "light", Medium: "medium", Heavy: "heavy", Soft: "soft", Rigid: "rigid" };
export const NotificationFeedbackType = { Success: "success", Warning: "warning", Error: "error" };

export const double = {
  isAvailable: true,
  played: [],
  reset: () => void Object.assign(double, { isAvailable: true, played: [] }),
};

async function play(kinds, kind) {
  if (!double.isAvailable) throw new Error("Haptics are not available");
  if (!Object.values(kinds).includes(kind)) throw new Error(`'${kind}' is not a kind of feedback`);
  double.played.push(kind);
}

export const impactAsync = (style = ImpactFeedbackStyle.Medium) => play(ImpactFeedbackStyle, style);
export const notificationAsync = (type = NotificationFeedbackType.Success) => play(NotificationFeedbackType, type);
