import { create } from "zustand";
import { applyLanguage } from "../i18n";
import { repository } from "../storage/repository";
import { inTurn } from "./drawingsStore";
import { report } from "./notices";

export const useSettings = create(() => ({}));

function adopt(settings) {
  applyLanguage(settings.language);
  useSettings.setState(settings);
}

export const loadSettings = async () => adopt(await repository.getSettings());

/** Resolves to whether the change was saved. */
export const saveSettings = (changes) =>
  inTurn(async () => {
    const settings = { ...useSettings.getState(), ...changes };
    await repository.saveSettings(settings);
    adopt(settings);
    return true;
  }).catch((error) => {
    report(error);
    return false;
  });
