import { AppState } from "react-native";

export const isAway = (appState) => appState === "inactive" || appState === "background";

/** Resolves once the app is in front. iOS refuses GPU work in the background, and "inactive" is its only warning. */
export async function whenActive() {
  if (!isAway(AppState.currentState)) return;
  await new Promise((resolve) => {
    const subscription = AppState.addEventListener("change", (appState) => {
      if (isAway(appState)) return;
      subscription.remove();
      resolve();
    });
  });
}
