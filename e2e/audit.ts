import type { Page } from '@playwright/test';
import axe from 'axe-core';

export async function seriousAxeFindings(page: Page): Promise<string[]> {
  if (await page.evaluate(() => !('axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    (window as unknown as { axe: typeof axe }).axe.run({ resultTypes: ['violations'] }),
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`);
}

/** Makes all text larger, as a phone's setting does. Icons keep their size there too. */
export async function enlargeText(page: Page, factor: number): Promise<void> {
  await page.evaluate((times) => {
    for (const rule of [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules])) {
      if (!(rule instanceof CSSStyleRule)) continue;
      for (const property of ['font-size', 'line-height']) {
        const value = rule.style.getPropertyValue(property);
        if (value.endsWith('px'))
          rule.style.setProperty(property, `${parseFloat(value) * times}px`);
      }
    }
  }, factor);
}

/** Text or controls that run off the side or out of their box, and controls too small for a thumb. */
export function layoutFaults(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const scrollsSideways = (element: Element | null): boolean =>
      element !== null &&
      (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
    const top = document.querySelector('[role=dialog]') ?? document.body;
    const faults: string[] = [];

    for (const element of top.querySelectorAll<HTMLElement>(
      '[dir=auto], [role=button], [role=switch], input, textarea',
    )) {
      const { left, right, width, height } = element.getBoundingClientRect();
      if (width === 0 || element.closest('[aria-hidden=true]')) continue;
      const name = element.getAttribute('aria-label') ?? element.textContent;
      const isControl = element.matches('[role=button], [role=switch], input, textarea');
      const endsInDots = getComputedStyle(element).textOverflow === 'ellipsis';

      if (!scrollsSideways(element) && (left < -0.5 || right > innerWidth + 0.5))
        faults.push(`Off the side: ${name}`);
      if (isControl && Math.min(width, height) < 43.5) faults.push(`Too small to tap: ${name}`);
      if (!isControl && !endsInDots && element.scrollWidth > element.clientWidth + 1)
        faults.push(`Cut off: ${name}`);
    }
    return faults;
  });
}
