/** Uses the app as a person does: by the names of the controls that are in view. */
import type { Locator, Page } from '@playwright/test';

type Name = string | RegExp;

export const button = (page: Page, name: Name) => page.getByRole('button', { name, exact: true });
export const choice = (page: Page, name: Name) => page.getByRole('radio', { name, exact: true });
export const field = (page: Page, name: Name) => page.getByRole('textbox', { name, exact: true });

/** Waits only if the control lies under the last tap. A click would wait too, but in longer steps. */
const waitUntilUnguarded = (control: Locator) =>
  control.evaluate(async (element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    while (document.elementFromPoint(x + width / 2, y + height / 2)?.matches('[data-testid=tap-shield]'))
      await new Promise(requestAnimationFrame);
  });

/** Presses buttons and choices in turn. */
export async function press(page: Page, ...names: Name[]): Promise<void> {
  for (const name of names) {
    const control = button(page, name).or(choice(page, name)).last();
    await waitUntilUnguarded(control);
    await control.click();
  }
}

export async function enter(page: Page, name: Name, text: string): Promise<void> {
  await field(page, name).fill(text);
  await field(page, name).blur();
}

export async function pickScale(page: Page, key: string, scale: string): Promise<void> {
  await press(page, /^Key: /, key, /^Scale: /);
  await field(page, 'Search scales').fill(scale);
  await press(page, new RegExp(`^${scale},`));
}
