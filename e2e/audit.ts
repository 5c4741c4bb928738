import type { Page } from '@playwright/test';
import axe from 'axe-core';

export async function seriousAxeFindings(page: Page): Promise<string[]> {
  if (await page.evaluate(() => !('axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    (window as unknown as { axe: typeof axe }).axe.run({ resultTypes: ['violations'] }),
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.html.replace(/ class="[^"]*"/g, '')}`);
}

/** From the next load on, makes all text larger as a phone's setting does. Icons keep their size. */
export async function enlargeText(page: Page, factor: number): Promise<void> {
  await page.addInitScript((times) => {
    // A screen's styles are added when it is first shown, so each rule is changed on its way in.
    const { insertRule } = CSSStyleSheet.prototype;
    CSSStyleSheet.prototype.insertRule = function (rule, position) {
      const larger = rule.replace(
        /(font-size|line-height):([\d.]+)px/g,
        (_, property, pixels) => `${property}:${pixels * times}px`,
      );
      return insertRule.call(this, larger, position);
    };
  }, factor);
}

/** Text or controls that are cut off on any side or too small, for the eye or for a thumb. */
export function layoutFaults(page: Page, smallestText: number): Promise<string[]> {
  return page.evaluate((leastPixels) => {
    const CONTROLS = '[role=button], [role=switch], input, textarea';
    const around = (element: Element): Element[] =>
      element.parentElement ? [element.parentElement, ...around(element.parentElement)] : [];
    const faults: string[] = [];

    /** Sticks out of a box that hides the rest, with no way to scroll to it. */
    function isClippedVertically(element: Element): boolean {
      const { top, bottom } = element.getBoundingClientRect();
      for (const box of around(element)) {
        const { overflowY } = getComputedStyle(box);
        // Pinned parts can leave a scrolling body too little room to be of use.
        if (overflowY === 'auto') return box.clientHeight < Math.min(box.scrollHeight, 88);
        const edges = box.getBoundingClientRect();
        const confines = overflowY === 'hidden' || box.matches('[role=dialog], [role=main]');
        if (confines && (top < edges.top - 1 || bottom > edges.bottom + 1)) return true;
      }
      return top < -1 || bottom > innerHeight + 1;
    }

    function breaksAWord({ firstChild: text }: Element): boolean {
      const words = text?.nodeValue ?? '';
      // A very long name has to break somewhere.
      if (/[a-z]{16}/i.test(words)) return false;
      const range = document.createRange();
      return [...words.matchAll(/[a-z]+/gi)].some((word) => {
        range.setStart(text!, word.index);
        range.setEnd(text!, word.index + word[0].length);
        return range.getClientRects().length > 1;
      });
    }

    const layer = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
    for (const element of layer.querySelectorAll<HTMLElement>(`[dir=auto], ${CONTROLS}`)) {
      const { left, right, width, height } = element.getBoundingClientRect();
      if (width === 0 || element.closest('[aria-hidden=true]')) continue;
      const name = element.getAttribute('aria-label') ?? element.textContent;
      const fault = (kind: string) => faults.push(`${kind}: ${name}`);
      const { textOverflow, webkitLineClamp, fontSize } = getComputedStyle(element);
      const scrollsSideways = around(element).some(
        (box) => getComputedStyle(box).overflowX === 'auto',
      );

      if (!scrollsSideways && (left < -0.5 || right > innerWidth + 0.5)) fault('Off the side');
      if (isClippedVertically(element)) fault('Clipped above or below');
      if (element.matches(CONTROLS)) {
        if (Math.min(width, height) < 43.5) fault('Too small to tap');
        continue;
      }
      if (parseFloat(fontSize) < leastPixels) fault(`Text of only ${fontSize}`);
      if (textOverflow === 'ellipsis' || webkitLineClamp !== 'none') continue;
      if (element.scrollWidth > element.clientWidth + 1) fault('Cut off');
      if (element.scrollHeight > element.clientHeight + 4) fault('Squashed');
      if (breaksAWord(element)) fault('Broken inside a word');
    }
    return faults;
  }, smallestText);
}
