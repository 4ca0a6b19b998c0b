import { newAgency } from '../../../../backend/testing/people.js';
import { serverForTests } from '../../../testing/phoneServer';
import { api, connectApi } from '../api';

const server = serverForTests();

test('a refused download says why, and not that the server is unreachable', async () => {
  const { url, token } = await newAgency(server);
  connectApi({ serverUrl: url, token });
  await expect(api.get('/assignments/none', { responseType: 'arraybuffer' })).rejects.toMatchObject(
    {
      status: 404,
    },
  );
});
