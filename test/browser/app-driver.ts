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

    async openApp(
      appUrl: string,
      storage: { serverUrl: string; controlUrl: string; token?: string },
    ) {
      await page.context().setStorageState({
        cookies: [],
        origins: [
          {
            origin: appUrl,
            localStorage: Object.entries(storage).map(([name, value]) => ({ name, value })),
          },
        ],
      });
      await page.goto(appUrl);
    },

    async submitSignInForm({ email, password }: { email: string; password: string }) {
      await getButton('Sign in').click();
      await getField('E-mail').fill(email);
      await getField('Password').fill(password);
      await getButton('Sign in').click();
    },
  };
}
