import { useEffect, useState } from "react";
import { AppState } from "react-native";

// iOS is "inactive" under a notification or Control Centre, with the app still in view.
const isInView = (appState) => appState !== "background";

export function useForeground() {
  const [foreground, setForeground] = useState(isInView(AppState.currentState));

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (appState) => setForeground(isInView(appState)));
    return () => subscription.remove();
  }, []);

  return foreground;
}
