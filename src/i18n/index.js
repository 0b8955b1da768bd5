import "intl-pluralrules";
import { getLocales } from "expo-localization";
import i18next from "i18next";
import { initReactI18next } from "react-i18next";
import { matchLanguage } from "./languages";
import en from "./locales/en.json";
import es from "./locales/es.json";
import hi from "./locales/hi.json";
import id from "./locales/id.json";
import ja from "./locales/ja.json";
import pt from "./locales/pt.json";
import ru from "./locales/ru.json";
import vi from "./locales/vi.json";

const translations = Object.entries({ en, es, hi, id, ja, pt, ru, vi });

const systemLanguage = () => matchLanguage(getLocales().map((locale) => locale.languageTag));

i18next.use(initReactI18next).init({
  resources: Object.fromEntries(translations.map(([code, translation]) => [code, { translation }])),
  lng: systemLanguage(),
  fallbackLng: "en",
  initAsync: false,
  // React shows text as text, so escaping would show its codes.
  interpolation: { escapeValue: false },
});

/** Null follows the system. */
export function applyLanguage(language) {
  const code = language ?? systemLanguage();
  if (code !== i18next.language) i18next.changeLanguage(code);
}
