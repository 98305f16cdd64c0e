import { expect, type Page } from '@playwright/test';
import { TEST_PASSWORD } from '../../api/support/http-client';

/** Welcome, the sign-in and sign-up forms, and Profile. */
export class AccountPage {
  constructor(readonly page: Page) {}

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(name: string) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  openTab(name: string) {
    return this.page.getByRole('tab', { name }).click();
  }

  /** Starts on Welcome or on a guest's Profile. */
  async fillSignInForm(email: string, password = TEST_PASSWORD) {
    await this.getButton('Sign in').click();
    await this.getField('E-mail').fill(email);
    await this.getField('Password').fill(password);
  }

  async signIn(email: string, password = TEST_PASSWORD) {
    await this.fillSignInForm(email, password);
    await this.submitForm('Sign in');
  }

  async signUp(displayName: string, email: string) {
    await this.getButton('Create account').click();
    await this.getField('Display name').fill(displayName);
    await this.getField('E-mail').fill(email);
    await this.getField('Password').fill(TEST_PASSWORD);
    await this.submitForm('Create account');
  }

  /** Submits the sign-in or sign-up form, and waits for Home. */
  async submitForm(buttonName: string) {
    await this.getButton(buttonName).click();
    await expect(this.page.getByRole('tab', { name: 'Learn', selected: true })).toBeVisible();
  }

  /** Presses the Profile row `name`, and then the dialog's button. */
  async confirmProfileAction(name: string, confirmName = name) {
    await this.openTab('Profile');
    await this.getButton(name).click();
    await this.page.getByRole('dialog').getByRole('button', { name: confirmName, exact: true }).click();
  }

  async expectSyncStatus(status: string) {
    await this.openTab('Profile');
    await expect(this.getButton(`Sync status: ${status}`)).toBeVisible();
  }

  async syncNow() {
    await this.openTab('Profile');
    await this.getButton(/^Sync status/).click();
    await this.getButton('Sync now').click();
    await expect(this.getButton('Sync now')).toBeEnabled();
    await this.page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  }
}
