import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";

/**
 * Makes a screen of a component that holds a camera or large images: it exists only while the screen is in front.
 * The component gets the drawing's `id`, and `onRetry`, which starts it afresh.
 */
export function whileFocused(Content) {
  return function FocusedScreen({ route }) {
    const isFocused = useIsFocused();
    const [attempt, setAttempt] = useState(0);
    return isFocused && <Content key={attempt} id={route.params.id} onRetry={() => setAttempt(attempt + 1)} />;
  };
}
