import { beforeAll, expect, it } from 'vitest';
import { signUpAccount, type TestAccount } from '../support/http-client';
import { PUBLISHED_IDS, TEST_CONTENT, UNPUBLISHED_IDS } from '../support/test-content';

export function defineContentTests(server: { url: string }) {
  let sendRequest: TestAccount['sendRequest'];
  beforeAll(async () => void ({ sendRequest } = await signUpAccount(server.url)));

  it.each([
    ['', TEST_CONTENT.en],
    ['?locale=es', TEST_CONTENT.es],
    ['?locale=es-MX', TEST_CONTENT.es],
    ['?locale=fr', TEST_CONTENT.en],
  ])('serves the published content for the query "%s"', async (query, { courses, lessons, challenges }) => {
    expect((await sendRequest('GET', `/courses${query}`)).body).toEqual([courses[0]]);
    expect((await sendRequest('GET', `/lessons/${PUBLISHED_IDS.lessonId}${query}`)).body).toEqual(lessons[0]);
    expect((await sendRequest('GET', `/challenges${query}`)).body).toEqual(challenges);
  });

  it('does not serve the lesson of an unpublished course', async () => {
    expect((await sendRequest('GET', `/lessons/${UNPUBLISHED_IDS.lessonId}`)).status).toBe(404);
    expect(await sendRequest('GET', '/lessons/blink')).toMatchObject({ status: 400, body: { field: 'id' } });
  });

  it('answers 304 to a current ETag', async () => {
    const headers = { 'if-none-match': (await sendRequest('GET', '/courses')).headers.get('etag') ?? '' };
    expect((await sendRequest('GET', '/courses', undefined, headers)).status).toBe(304);
    expect((await sendRequest('GET', '/courses?locale=es', undefined, headers)).status).toBe(200);
  });
}
