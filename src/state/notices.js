import { create } from "zustand";
import { UserError } from "../utils/userError";

const MENDED_IN_SETTINGS = ["galleryDenied", "galleryExportDenied"];

/** A toast is `{ key, values }` of a translation. A refusal is the code of a permission that was denied. */
export const useNotices = create(() => ({ toast: null, refusal: null }));

export const showToast = (key, values) => useNotices.setState({ toast: { key, values } });

export const dismissToast = () => useNotices.setState({ toast: null });

export const dismissRefusal = () => useNotices.setState({ refusal: null });

/** Tells the artist about a failure. One with no words of its own gets those of `fallback`. */
export function report(error, fallback = "saveFailed") {
  const { code, values } = error instanceof UserError ? error : { code: fallback };
  if (MENDED_IN_SETTINGS.includes(code)) useNotices.setState({ refusal: code });
  else showToast(`errors.${code}`, values);
}
