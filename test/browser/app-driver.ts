import type { Page } from '@playwright/test';

export type AppDriver = ReturnType<typeof createAppDriver>;

type Name = string | RegExp;

/** Operates the app by the roles and labels that a screen reader would see. */
export function createAppDriver(page: Page) {
  const getButton = (name: Name) => page.getByRole('button', { name }).last();
  const getField = (name: Name) => page.getByRole('textbox', { name, exact: true });

  return {
    getButton,
    getField,
    getText: (text: Name) => page.getByText(text, { exact: true }).filter({ visible: true }).last(),
    tapButton: (name: Name) => getButton(name).click(),
    selectOption: (name: Name) => page.getByRole('radio', { name }).last().click(),
    openTab: (name: Name) => page.getByRole('tab', { name }).click(),
    fillField: (name: Name, value: string) => getField(name).fill(value),

    async openApp(appUrl: string, storage: { serverUrl: string; controlUrl: string }) {
      await page.addInitScript(`Object.assign(localStorage, ${JSON.stringify(storage)})`);
      await page.goto(appUrl);
    },

    async signIn({ email, password }: { email: string; password: string }) {
      await getButton(/Sign in|Logga in/).click();
      await getField(/E-mail|E-post/).fill(email);
      await getField(/Password|Lösenord/).fill(password);
      await getButton(/Sign in|Logga in/).click();
      await page.getByRole('tablist').waitFor();
    },
  };
}
