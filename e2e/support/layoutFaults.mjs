/** Runs in the page. Lists what a finger, an eye or a screen reader could not use on the screen in front. */
export function findLayoutFaults() {
  const LEAST_TARGET = 44;
  const HANGING_SPACE = 6;
  const CONTROLS = "button, input, [tabindex='0'], [role=button], [role=switch], [role=radio], [role=slider]";
  const front = [...document.querySelectorAll("[aria-modal=true]")].at(-1) ?? document.body;
  const faults = [];

  const box = (element) => element.getBoundingClientRect();
  const nameOf = (element) => element.ariaLabel ?? element.textContent;
  const shown = (selector) => [...front.querySelectorAll(selector)].filter((element) => box(element).height > 0);
  const overhang = (inner, outer) => Math.max(outer.left - inner.left, inner.right - outer.right);
  const overlap = (a, b) =>
    Math.min(
      Math.min(a.right, b.right) - Math.max(a.left, b.left),
      Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top),
    );
  const scrolls = (element) =>
    element !== null && (getComputedStyle(element).overflowY === "auto" || scrolls(element.parentElement));
  const isOffScreen = (element) =>
    overhang(box(element), { left: 0, right: innerWidth }) > 1 ||
    (!scrolls(element) && (box(element).top < -1 || box(element).bottom > innerHeight + 1));

  const controls = shown(CONTROLS).filter((element) => !element.closest("[aria-hidden=true]"));
  for (const control of controls) {
    const name = nameOf(control);
    if (!control.ariaLabel) faults.push(`"${name}" has no label`);
    if (!control.matches("input, [role]")) faults.push(`"${name}" has no role`);
    if (Math.min(box(control).width, box(control).height) < LEAST_TARGET - 0.5) faults.push(`"${name}" is too small`);
  }

  // Handles lie wherever the paper does, and what scrolls can be moved clear.
  const placed = controls.filter((control) => !control.matches("[data-testid^=corner-]"));
  faults.push(...placed.filter(isOffScreen).map((control) => `"${nameOf(control)}" is off the screen`));
  const fixed = placed.filter((control) => !scrolls(control));
  for (const [index, control] of fixed.entries()) {
    const covered = fixed.slice(0, index).find((other) => overlap(box(control), box(other)) > 1);
    if (covered) faults.push(`"${nameOf(control)}" covers "${nameOf(covered)}"`);
  }

  for (const text of shown("[dir=auto]").filter((element) => element.firstChild instanceof Text)) {
    if (getComputedStyle(text).textOverflow === "ellipsis") continue;
    const range = document.createRange();
    range.selectNodeContents(text);
    const room = box(text.closest(CONTROLS) ?? text.parentElement);
    if (isOffScreen(text) || overhang(range.getBoundingClientRect(), room) > HANGING_SPACE) {
      faults.push(`"${text.textContent}" overflows`);
    }
    // Japanese may break anywhere.
    for (const { 0: word, index } of text.firstChild.data.matchAll(/[^\s\-/\u3000-\uffef]+/g)) {
      range.setStart(text.firstChild, index);
      range.setEnd(text.firstChild, index + word.length);
      if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1) faults.push(`"${word}" is split`);
    }
  }

  const clipped = shown("input[readonly]").filter((number) => number.scrollWidth > number.clientWidth);
  return [...faults, ...clipped.map((number) => `"${number.value}" is clipped`)];
}
