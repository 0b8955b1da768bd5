import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useDrawings } from "../state/drawingsStore";

/**
 * Makes a screen of a component that holds a camera or large images: it exists only while the screen is in front.
 * The component gets the drawing's `id`, and `onRetry`, which starts it afresh.
 */
export function whileFocused(Content) {
  return function FocusedScreen({ route, navigation }) {
    const { id } = route.params;
    const isFocused = useIsFocused();
    const exists = useDrawings(({ records }) => id in records);
    const [attempt, setAttempt] = useState(0);

    useEffect(() => {
      if (isFocused && !exists) navigation.popToTop();
    }, [isFocused, exists, navigation]);

    // A quick tap on a second drawing changes `id` in place.
    return isFocused && exists && <Content key={`${id} ${attempt}`} id={id} onRetry={() => setAttempt(attempt + 1)} />;
  };
}
