import { fillDemo } from '../backend/src/demo/fillDemo.js';
import { serverForTests } from '../backend/testing/testServer.js';
import { browserForTests, DESKTOP } from './support/browser.js';
const server = serverForTests();
const open = browserForTests();
test('shots', async () => {
  const demo = await fillDemo(server.runtime);
  const admin = { url: server.url, token: demo.admin.token };
  const ana = { url: server.url, token: demo.provider('Ana').token };
  const get = async (who, p) =>
    (await fetch(server.url + p, { headers: { Authorization: 'Bearer ' + who.token } })).json();
  const q = (await get(admin, '/compliance/queue')).items;
  const mine = (await get(ana, '/credentials')).items;
  const c = demo.clients.court.id;
  const A = {
    dash: '',
    queue: `credentials?selected=${q[0].id}`,
    one: `credentials/credential/${q[0].id}?from=queue`,
    comp: `credentials/compliance?clientId=${c}`,
    report: `credentials/credential-report?clientId=${c}`,
    rules: 'credentials/credential-rules',
    profile: `providers/provider/${demo.provider('Ana').id}`,
    job: `assignments/job/${q[0].unblocks.next.id}`,
  };
  const P = {
    wallet: `credentials?selected=${mine[2].id}`,
    own: `credentials/credential/${mine[3].id}`,
    edit: `credentials/edit-credential?id=${mine[0].id}`,
    add: 'credentials/edit-credential',
  };
  const only = process.env.ONLY?.split(',');
  for (const [who, pages] of [
    [admin, A],
    [ana, P],
  ])
    for (const [w, viewport] of [
      ['d', DESKTOP],
      ['p', { width: Number(process.env.W ?? 390), height: 844 }],
    ]) {
      const d = await open(who, { viewport });
      for (const [name, path] of Object.entries(pages)) {
        if (only && !only.includes(name)) continue;
        await d.go(path);
        await d.page.waitForTimeout(2500);
        await d.screenshot(`${w}-${name}`);
        const v = await d.violations();
        if (v.length) process.stdout.write(`${w}-${name} ${v.slice(0, 3).join('\n')}\n`);
        if (name === 'report' && w === 'd') {
          await d.press('View PDF');
          await d.page.waitForTimeout(1000);
          await d.screenshot('d-pdf');
        }
      }
    }
}, 500000);
