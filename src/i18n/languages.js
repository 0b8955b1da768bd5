/** Each language under its own name, so that it can be found from any other. */
export const LANGUAGE_NAMES = {
  en: "English",
  es: "Español",
  pt: "Português",
  id: "Bahasa Indonesia",
  vi: "Tiếng Việt",
  hi: "हिन्दी",
  ru: "Русский",
  ja: "日本語",
};

/** The first of the system's language tags that the app speaks. Android may give Indonesian as "in". */
export function matchLanguage(languageTags) {
  const codes = languageTags.map((tag) => tag.toLowerCase().split(/[-_]/)[0].replace(/^in$/, "id"));
  return codes.find((code) => code in LANGUAGE_NAMES) ?? "en";
}
