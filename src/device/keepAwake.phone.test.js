import { double } from "../../test/doubles/expo-keep-awake";
import { keepAwake } from "./keepAwake";

beforeEach(double.reset);

test("the last of several quick calls wins", async () => {
  await Promise.all([keepAwake.activate(), keepAwake.deactivate(), keepAwake.activate()]);
  expect(double.isAwake).toBe(true);
  await Promise.all([keepAwake.activate(), keepAwake.deactivate()]);
  expect(double.isAwake).toBe(false);
});

test("a refusal is dropped, and later calls still work", async () => {
  double.hasActivity = false;
  await Promise.all([keepAwake.activate(), keepAwake.deactivate()]);
  double.hasActivity = true;
  await keepAwake.activate();
  expect(double.isAwake).toBe(true);
});
