import axios, { AxiosError } from 'axios';

import { FakeBackend } from '../../test/fake-server/fake-backend';

export const CREDENTIALS = { email: 'maker@example.com', password: 'blinkbench', displayName: 'Maker' };

/** Answers the app's requests from a backend in memory that has one account. */
export function installBackend(locale = 'en') {
  const backend = new FakeBackend();
  axios.defaults.adapter = async (config) => {
    const { status, body } = backend.computeReply({
      method: String(config.method).toUpperCase(),
      path: String(config.url),
      query: config.params ?? {},
      token: String(config.headers.Authorization).replace('Bearer ', ''),
      body: config.data && JSON.parse(config.data),
    });
    const response = { status, statusText: '', data: JSON.stringify(body), headers: {}, config };
    if (status >= 400) throw new AxiosError('Refused', undefined, config, undefined, response);
    return response;
  };
  return axios.post('/auth/signup', { ...CREDENTIALS, locale }).then(({ data: { token, user } }) => ({
    tokenKey: `blinkbench.token.${user.id}`,
    listCircuits: async () => (await axios.get('/circuits', { headers: { Authorization: token } })).data.records,
  }));
}
