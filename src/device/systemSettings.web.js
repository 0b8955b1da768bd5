import i18next from "i18next";

// A page cannot open the browser's settings, so it says where they are.
export const openSettings = () => window.alert(i18next.t("common.browserSettings"));
