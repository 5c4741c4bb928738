import type { Locator, Page } from '@playwright/test';

/** A small phone with its keyboard up. */
export const KEYBOARD_UP = { width: 360, height: 380 };

/** The texts and controls in these parts that are scrolled away, cut off or under something else. */
export function outOfSight(parts: Locator): Promise<string[]> {
  return parts.evaluateAll((elements) => {
    const PIECES = '[dir=auto], [role=button], input, textarea';
    const isHidden = (piece: Element): boolean => {
      const { left, right, top, bottom, width } = piece.getBoundingClientRect();
      // A strip of chips runs off the side on purpose.
      if (width === 0 || left < 0 || right > innerWidth) return false;
      const control = piece.closest('[role=button]') ?? piece;
      return [top + 2, bottom - 2].some(
        (y) => !control.contains(document.elementFromPoint((left + right) / 2, y)),
      );
    };
    return elements
      .flatMap((part) => (part.matches(PIECES) ? [part] : [...part.querySelectorAll(PIECES)]))
      .filter(
        (piece) => !piece.closest('[aria-hidden=true], [aria-disabled=true]') && isHidden(piece),
      )
      .map((piece) => piece.getAttribute('aria-label') ?? piece.textContent);
  });
}

/** What is hidden of a focused field, its error and chips, the total and the button that saves. */
async function hiddenAround(page: Page): Promise<string[]> {
  const pinned = page.locator(':not([tabindex="0"] *)');
  const needed = page
    .locator(':focus, [data-testid=in-sight]:has(:focus):not(:has([data-testid=in-sight] :focus))')
    .or(page.getByRole('group', { name: /^Estimated total/ }).and(pinned))
    .or(page.getByRole('button', { name: /^Save/ }).and(pinned));
  // The scroll that follows a focus takes a frame or two, and a tap's shield half a second.
  let hidden: string[] = [];
  for (let tries = 0; tries < 8; tries += 1) {
    await page.clock.runFor(100);
    hidden = await outOfSight(needed);
    if (hidden.length === 0) break;
  }
  return hidden;
}

/** Goes into every field of the screen or dialog, and gives each number field an error to show. */
export async function keyboardFaults(page: Page, visited: Set<string>): Promise<string[]> {
  const faults: string[] = [];
  const title = await page.getByRole('heading').first().textContent();
  const fields = page.getByRole('textbox').and(page.locator(':not([type=date], [type=time])'));
  const labels = await fields.evaluateAll((boxes) => boxes.map((box) => box.ariaLabel ?? ''));

  for (const label of labels.reverse()) {
    const field = page.getByRole('textbox', { name: label, exact: true }).first();
    const typed = await field.inputValue();
    const visit = [title, label, typed === '', await field.getAttribute('aria-invalid')].join();
    if (visited.has(visit)) continue;
    visited.add(visit);

    const check = async (state: string): Promise<void> => {
      await field.blur();
      // Playwright's own focus would scroll the field into view.
      await field.evaluate((box) => box.focus({ preventScroll: true }));
      const hidden = await hiddenAround(page);
      if (hidden.length > 0) faults.push(`${label}${state} hides: ${hidden.join(' | ')}`);
    };
    await check('');
    if (/decimal|tel/.test((await field.getAttribute('inputmode')) ?? '')) {
      await field.fill('x');
      await check(' with an error');
      await field.fill(typed);
    }
  }
  return faults;
}
