// Each function runs in the page, so it can use nothing from outside its own body.

/** Returns the controls that are under 56 pt, or that lack a role, a label or their state. */
export function findInaccessibleControls(): string[] {
  const controls = [...document.querySelectorAll('input, textarea, button, [tabindex="0"]')].filter(
    (element) =>
      element.checkVisibility() &&
      !element.closest('[aria-hidden="true"]') &&
      !element.matches('[role="presentation"], [role="none"]'),
  );

  return controls.flatMap((control) => {
    const { height, width } = control.getBoundingClientRect();
    const problems = {
      "is under 56 pt": Math.round(Math.min(height, width)) < 56,
      "has no role": !control.matches("[role], input, textarea"),
      "has no label": !control.getAttribute("aria-label"),
      "has no checked state": control.matches(
        ":is([role=radio], [role=checkbox], [role=switch]):not([aria-checked])",
      ),
    };
    return Object.entries(problems)
      .filter(([, isPresent]) => isPresent)
      .map(([problem]) => `"${control.textContent}" ${problem}`);
  });
}

/** Returns the text whose WCAG contrast ratio against its background is under 4.5. */
export function findLowContrastText(): string[] {
  function getLuminance(color: string): number {
    const [red, green, blue] = (color.match(/[\d.]+/g) ?? []).map((channel) => {
      const value = Number(channel) / 255;
      return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
    });
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
  }

  function getBackgroundColor(element: Element): string {
    const { backgroundColor } = getComputedStyle(element);
    const isTransparent = backgroundColor.startsWith("rgba");
    return isTransparent && element.parentElement
      ? getBackgroundColor(element.parentElement)
      : backgroundColor;
  }

  return [...document.querySelectorAll('[dir="auto"], [dir="auto"] span')]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
    .filter((element) => {
      const luminances = [getComputedStyle(element).color, getBackgroundColor(element)].map(
        getLuminance,
      );
      return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05) < 4.5;
    })
    .map((element) => `"${element.textContent}" has low contrast`);
}

/** Returns the text that is cut off by its own box or that extends past the window's right edge. */
export function findTruncatedText(): string[] {
  return [...document.querySelectorAll('[dir="auto"]:not(input, textarea)')]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
    .filter((element) => {
      const isClamped =
        getComputedStyle(element).overflowY !== "visible" &&
        element.scrollHeight > element.clientHeight + 1;
      return (
        isClamped ||
        element.scrollWidth > element.clientWidth + 1 ||
        element.getBoundingClientRect().right > innerWidth
      );
    })
    .map((element) => `"${element.textContent}" is truncated`);
}
