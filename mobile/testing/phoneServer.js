import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { runInThisContext } from 'node:vm';

/**
 * One real server for a test file, to hand to backend/testing/people.js.
 * Its calls to the server's process are awaited one at a time.
 */
export const serverForTests = () => {
  let child;
  const call = (name) => async (input) => {
    child.send({ name, input });
    return (await once(child, 'message'))[0].result;
  };
  const server = {
    // Node's own, from outside the test's sandbox.
    fetch: runInThisContext('fetch'),
    setClock: call('setClock'),
    sweep: call('sweep'),
    restart: call('restart'),
    fillTour: call('fillTour'),
    pushesTo: ({ id }) => call('pushesTo')({ id }),
  };

  beforeAll(async () => {
    child = fork(join(__dirname, 'serverProcess.mjs'), { execArgv: [] });
    Object.assign(server, (await once(child, 'message'))[0]);
  });
  beforeEach(() => server.setClock());
  afterAll(async () => {
    child.disconnect();
    await once(child, 'exit');
  });
  return server;
};
