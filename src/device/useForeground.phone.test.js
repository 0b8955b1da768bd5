import { act, renderHook } from "@testing-library/react-native";
import { AppState } from "react-native";
import { useForeground } from "./useForeground";

test("only the background is out of the foreground", () => {
  const { result, unmount } = renderHook(useForeground);
  const [, onAppState] = AppState.addEventListener.mock.lastCall;
  const seen = ["inactive", "background", "active"].map((appState) => {
    act(() => onAppState(appState));
    return result.current;
  });
  expect(seen).toEqual([true, false, true]);
  unmount();
  expect(AppState.addEventListener.mock.results.at(-1).value.remove).toHaveBeenCalled();
});
