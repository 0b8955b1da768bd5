import { LANGUAGE_NAMES, matchLanguage } from "./languages";
import en from "./locales/en.json";

const PLURAL_KEY = "timelapse.frames";
const MAY_MATCH_ENGLISH = [
  "common.appName",
  "home.edited",
  "lessons.step",
  "timelapse.length",
  "paper.letter",
  "paper.measured",
  "timelapse.title",
  "trace.timelapse",
  "edit.title",
];

/** Nested messages as [dotted key, text] pairs. */
function flatten(messages, prefix = "") {
  return Object.entries(messages).flatMap(([key, value]) =>
    value && typeof value === "object" ? flatten(value, `${prefix}${key}.`) : [[prefix + key, value]],
  );
}

const english = Object.fromEntries(flatten(en));
const isPlural = (key) => key.startsWith(`${PLURAL_KEY}_`);
const plainKeys = (keys) => keys.filter((key) => !isPlural(key)).sort();
const placeholders = (text) => (text.match(/{{.*?}}/g) ?? []).sort();
/** Plural forms that English lacks are compared with its "other" form. */
const englishFor = (key) => english[key] ?? (isPlural(key) ? english[`${PLURAL_KEY}_other`] : "");

describe.each(Object.keys(LANGUAGE_NAMES).filter((language) => language !== "en"))("%s.json", (language) => {
  const entries = flatten(require(`./locales/${language}.json`));
  const keys = entries.map(([key]) => key);

  test("has no missing or extra keys", () => {
    expect(plainKeys(keys)).toEqual(plainKeys(Object.keys(english)));
  });

  test("has exactly the language's plural forms", () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    expect(keys.filter(isPlural).sort()).toEqual(pluralCategories.map((form) => `${PLURAL_KEY}_${form}`).sort());
  });

  test("leaves nothing blank or untranslated", () => {
    const untranslated = entries.filter(
      ([key, text]) => !text.trim() || (text === englishFor(key) && !MAY_MATCH_ENGLISH.includes(key)),
    );
    expect(untranslated).toEqual([]);
  });

  test("keeps every placeholder", () => {
    expect(entries.map(([key, text]) => [key, placeholders(text)])).toEqual(
      keys.map((key) => [key, placeholders(englishFor(key))]),
    );
  });
});

describe("matchLanguage", () => {
  test.each([
    ["pt-BR", "pt"],
    ["es-419", "es"],
    ["in-ID", "id"],
    ["xx-YY", "en"],
  ])("matches %s to %s", (tag, language) => {
    expect(matchLanguage([tag])).toBe(language);
  });
});
