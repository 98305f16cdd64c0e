import { expect, type Page } from '@playwright/test';
import { TEST_PASSWORD } from '../../api/support/http-client';

/** Welcome, the sign-in and sign-up forms, Profile, and the list in Build. */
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

  async saveExample(title: string) {
    await this.openTab('Build');
    await this.getButton(`Open example ${title}`).click();
    await this.getButton('Save').click();
    await expect(this.page.getByText('Saved', { exact: true })).toBeVisible();
    await this.page.goBack();
  }

  async chooseCircuitAction(title: string, action: string) {
    await this.openTab('Build');
    await this.getButton(`More actions for ${title}`).click();
    await this.getButton(action).click();
  }

  async renameCircuit(title: string, newTitle: string) {
    await this.chooseCircuitAction(title, 'Rename');
    await this.getField('Name').fill(newTitle);
    await this.getField('Name').press('Enter');
    await expect(this.getButton(`Open ${newTitle}`)).toBeVisible();
  }

  async expectCircuitTitles(expectedTitles: string[]) {
    await this.openTab('Build');
    for (const title of expectedTitles) await expect(this.getButton(`Open ${title}`)).toBeVisible();
    await expect(this.getButton(/^More actions for/)).toHaveCount(expectedTitles.length);
  }

  listStorageKeys(userId: string) {
    return this.page.evaluate((id) => Object.keys(localStorage).filter((key) => key.includes(id)), userId);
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
