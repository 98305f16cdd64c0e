import { expect, it } from 'vitest';
import { TEST_PASSWORD, createHttpClient, signUpAccount } from '../support/http-client';

export function defineAccountTests(server: { url: string }) {
  it('compares e-mail addresses without case or outer spaces', async () => {
    const account = await signUpAccount(server.url, { email: ' Maker@Example.COM ', displayName: ' Maker ' });
    expect(account.user).toEqual({
      id: expect.stringMatching(/^[\da-f-]{36}$/),
      email: 'maker@example.com',
      displayName: 'Maker',
      locale: 'en',
      createdAt: expect.stringMatching(/^\d{4}-.*Z$/),
    });
    expect((await account.logIn('MAKER@example.com\n')).body).toEqual({
      token: expect.any(String),
      user: account.user,
    });

    const duplicate = { email: 'maker@EXAMPLE.com', password: 'another password', displayName: 'Other' };
    expect(await account.sendRequest('POST', '/auth/signup', duplicate)).toMatchObject({
      status: 409,
      body: { code: 'email-taken', field: 'email' },
    });
  });

  it('gives the same response for a wrong password and an unknown e-mail', async () => {
    const account = await signUpAccount(server.url);
    const wrongPassword = await account.logIn(account.user.email, 'wrong');
    const unknownEmail = await account.logIn('nobody@example.com');
    expect([wrongPassword.status, unknownEmail.status]).toEqual([401, 401]);
    expect(wrongPassword.body).toEqual(unknownEmail.body);
  });

  it('revokes only the token that logs out', async () => {
    const first = await signUpAccount(server.url);
    const second = createHttpClient(server.url, (await first.logIn(first.user.email)).body.token);
    expect((await first.sendRequest('POST', '/auth/logout')).status).toBe(204);
    expect((await first.sendRequest('GET', '/account')).status).toBe(401);
    expect((await second.sendRequest('GET', '/account')).body).toEqual(first.user);
  });

  it('updates the profile fields that are sent, and no others', async () => {
    const { sendRequest, user } = await signUpAccount(server.url);
    await sendRequest('PATCH', '/account', { displayName: "Ñ'; -- <b>" });
    await sendRequest('PATCH', '/account', { locale: 'es' });
    const expectedUser = { ...user, displayName: "Ñ'; -- <b>", locale: 'es' };
    expect((await sendRequest('PATCH', '/account', {})).body).toEqual(expectedUser);
    expect((await sendRequest('GET', '/account')).body).toEqual(expectedUser);
  });

  it('changes the password only with the current one, and revokes the other sessions', async () => {
    const { sendRequest, logIn, user } = await signUpAccount(server.url);
    const otherDevice = createHttpClient(server.url, (await logIn(user.email)).body.token);
    const newPassword = 'a new password';
    expect((await sendRequest('PATCH', '/account', { password: newPassword })).status).toBe(400);
    expect((await sendRequest('PATCH', '/account', { newPassword })).status).toBe(400);
    expect((await sendRequest('PATCH', '/account', { newPassword, currentPassword: 'wrong' })).status).toBe(403);
    expect((await sendRequest('PATCH', '/account', { newPassword, currentPassword: TEST_PASSWORD })).status).toBe(200);

    expect((await logIn(user.email)).status).toBe(401);
    expect((await logIn(user.email, newPassword)).status).toBe(200);
    expect((await sendRequest('GET', '/account')).status).toBe(200);
    expect((await otherDevice.sendRequest('GET', '/account')).status).toBe(401);
  });

  it('refuses the password and the token of a deleted account, and frees its e-mail', async () => {
    const { sendRequest, logIn, user } = await signUpAccount(server.url);
    expect((await sendRequest('DELETE', '/account')).status).toBe(204);
    expect((await logIn(user.email)).status).toBe(401);
    expect((await sendRequest('GET', '/circuits')).status).toBe(401);
    expect((await signUpAccount(server.url, { email: user.email })).user.id).not.toBe(user.id);
  });
}
