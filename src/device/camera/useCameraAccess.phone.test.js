import { act, renderHookAsync } from "@testing-library/react-native";
import { AppState } from "react-native";
import { double } from "../../../test/doubles/react-native-vision-camera";
import { useCameraAccess } from "./useCameraAccess";

beforeEach(double.reset);

test.each([
  ["authorized", "granted"],
  ["denied", "blocked"],
  ["restricted", "blocked"],
])("%s is %s with no prompt", async (permission, status) => {
  double.permission = permission;
  const { result } = await renderHookAsync(useCameraAccess);
  expect([result.current.status, double.prompts]).toEqual([status, 0]);
});

test("asks on mount, and is checking until the answer", async () => {
  let answer;
  Object.assign(double, { permission: "not-determined", answer: new Promise((resolve) => (answer = resolve)) });
  const { result } = await renderHookAsync(useCameraAccess);
  expect(result.current.status).toBe("checking");
  await act(async () => answer("authorized"));
  expect([result.current.status, double.prompts]).toEqual(["granted", 1]);
});

test("after a refusal that may be asked about again, waits for a request", async () => {
  Object.assign(double, { permission: "not-determined", answer: "not-determined" });
  const { result } = await renderHookAsync(useCameraAccess);
  expect([result.current.status, double.prompts]).toEqual(["askable", 1]);
  double.answer = "denied";
  await act(result.current.request);
  expect([result.current.status, double.prompts]).toEqual(["blocked", 2]);
});

test("follows a change made in the system's settings", async () => {
  double.permission = "denied";
  const { result } = await renderHookAsync(useCameraAccess);
  double.permission = "authorized";
  const [, onAppState] = AppState.addEventListener.mock.lastCall;
  act(() => onAppState("active"));
  expect(result.current.status).toBe("granted");
});
