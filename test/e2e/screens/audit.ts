// Checks the current screen for accessibility violations and clipped text, and saves its screenshots.
import axe from "axe-core";
import { expect, test } from "../support/fixtures";

// 1.35 is the largest text size on iOS outside its accessibility range.
const VARIANTS = [
  { colorScheme: "light", viewport: { width: 320, height: 568 }, fontScale: 1.35 },
  { colorScheme: "dark", viewport: { width: 430, height: 932 }, fontScale: 1 },
];

/** Runs in the page. A browser has no system text size, so this scales what a phone would. */
function applyFontScale(fontScale) {
  document
    .getAnimations()
    .filter(({ id }) => id === "font-scale")
    .forEach((animation) => animation.cancel());
  const scaledStyles = [...document.querySelectorAll("[dir], input")]
    .filter((element) => !element.closest('a[role="tab"], [aria-label="Kilosnap"]'))
    .map((element) => ({ element, style: getComputedStyle(element) }))
    .filter(({ style }) => /Inter|Barlow/.test(style.fontFamily))
    .map(({ element, style }) => ({
      element,
      fontSize: `${parseFloat(style.fontSize) * fontScale}px`,
      lineHeight: style.lineHeight === "normal" ? "normal" : `${parseFloat(style.lineHeight) * fontScale}px`,
    }));
  // An animation overrides inline styles without changing them.
  for (const { element, ...keyframe } of scaledStyles)
    element.animate([keyframe], { id: "font-scale", fill: "forwards" });
}

/** Runs in the page. Lists text that is truncated, or that leaves the window outside a horizontal list. */
function listClippedText() {
  function isInHorizontalList(element) {
    return (
      element !== null &&
      (getComputedStyle(element).overflowX === "auto" || isInHorizontalList(element.parentElement))
    );
  }
  function isClipped(element) {
    const { left, right } = element.getBoundingClientRect();
    const isTruncated =
      getComputedStyle(element).overflow !== "visible" &&
      (element.scrollWidth > element.clientWidth + 1 || element.scrollHeight > element.clientHeight + 4);
    return isTruncated || ((left < -1 || right > innerWidth + 1) && !isInHorizontalList(element));
  }
  return [...document.querySelectorAll('[dir="auto"]')]
    .filter(
      (element) =>
        element.checkVisibility() && !element.closest('[aria-hidden="true"]') && isClipped(element),
    )
    .map((element) => element.textContent);
}

async function listSeriousViolations(page) {
  if (!(await page.evaluate(() => "axe" in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    window.axe.run({ exclude: ".phone-panel-button" }, { resultTypes: ["violations"], preload: false }),
  );
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

const softExpect = expect.configure({ soft: true });

/** Covers layout passes and a sheet's fade, during which contrast is lower. */
const SETTLE_TIME_MS = 400;

export async function auditScreen(page, screenName) {
  await page.waitForTimeout(SETTLE_TIME_MS);
  for (const { colorScheme, viewport, fontScale } of VARIANTS) {
    const label = `${screenName}-${viewport.width}`;
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    await page.evaluate(applyFontScale, fontScale);
    await page.waitForTimeout(SETTLE_TIME_MS);

    await page.screenshot({
      path: test.info().outputPath(`${label}.png`),
      style: ".phone-panel-button { display: none }",
    });
    await softExpect.poll(() => listSeriousViolations(page), { message: label, timeout: 10_000 }).toEqual([]);
    await softExpect
      .poll(() => page.evaluate(listClippedText), { message: label, timeout: 10_000 })
      .toEqual([]);
  }
}
