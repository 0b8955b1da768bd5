import { fireEvent, render, screen } from "@testing-library/react-native";
import { double as picker } from "expo-image-picker";
import { openSettings } from "expo-linking";
import "react-native-gesture-handler/jestSetup";
import { App } from "../App";
import { repository } from "../src/storage/repository";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);
jest.mock("expo-linking", () => ({ openSettings: jest.fn() }));

const SOON = { timeout: 30_000 };

test("check 2: gallery denied", async () => {
  picker.access = "none";
  render(<App />);
  fireEvent.press(await screen.findByRole("button", { name: "New from gallery" }, SOON));
  fireEvent.press(await screen.findByRole("button", { name: "Open settings" }, SOON));
  expect(openSettings).toHaveBeenCalled();
  expect((await repository.listDrawings()).records).toEqual([]);
  expect(await repository.listFolders()).toEqual([]);
});
