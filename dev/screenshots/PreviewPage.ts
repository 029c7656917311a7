import type { Locator, Page } from 'playwright-core';

const CONTROL_ROLES = ['button', 'tab', 'radio', 'checkbox', 'switch', 'link'] as const;

/** Drives the preview as a user would, always on the top screen. */
export class PreviewPage {
  constructor(readonly page: Page) {}

  get topEntry(): Locator {
    return this.page.locator('[data-top-entry="true"]');
  }

  /** Presses the control whose label, or else a text inside it, is `name`. */
  async pressControl(name: string | RegExp): Promise<void> {
    const labelledControls = CONTROL_ROLES.map((role) =>
      this.topEntry.getByRole(role, { name, exact: true }),
    );
    const labelledControl = labelledControls.reduce((all, locator) => all.or(locator));
    const containingControl = this.topEntry
      .getByRole('button')
      .filter({ has: this.page.getByText(name, { exact: true }) });
    await labelledControl.or(containingControl).first().waitFor();
    await ((await labelledControl.count()) > 0 ? labelledControl : containingControl)
      .first()
      .click();
  }

  async pressControls(...names: (string | RegExp)[]): Promise<void> {
    for (const name of names) await this.pressControl(name);
  }

  async typeText(label: string, text: string): Promise<void> {
    await this.topEntry.getByRole('textbox', { name: label, exact: true }).fill(text);
  }

  /** Picks `value`, as `YYYY-MM-DD` or `HH:mm`, in the date or time field with `label`. */
  async pickDate(label: string, value: string): Promise<void> {
    await this.pressControl(label);
    const picker = this.topEntry.getByLabel(`${label} picker`);
    await picker.fill(value);
    await picker.press('Enter');
  }

  async pressDialogButton(label: string): Promise<void> {
    await this.page
      .getByRole('alertdialog')
      .getByRole('button', { name: label, exact: true })
      .click();
  }

  async waitForText(text: string | RegExp): Promise<void> {
    await this.topEntry.getByText(text).first().waitFor();
  }

  async openPet(petName: string): Promise<void> {
    await this.pressControl(new RegExp(`^${petName}`));
  }

  /** Goes from Home to a claim of the sample data. */
  async openClaim({
    petName = 'Biscuit',
    claimTitle = 'Upset stomach',
    tab = '',
  }: { petName?: string; claimTitle?: string | RegExp; tab?: string } = {}): Promise<void> {
    await this.openPet(petName);
    await this.pressControl(claimTitle);
    if (tab !== '') await this.pressControl(tab);
  }
}
