import { double } from "../../test/doubles/expo-haptics";
import { haptics } from "./haptics";

const playAll = () => Promise.all([haptics.toggle(), haptics.grab(), haptics.success(), haptics.refusal()]);

beforeEach(double.reset);

test("each event has its own feel", async () => {
  await playAll();
  expect(double.played).toEqual(["light", "medium", "success", "error"]);
});

test("a phone that cannot buzz raises no error", async () => {
  double.isAvailable = false;
  await expect(playAll()).resolves.toHaveLength(4);
});
