// Uses a page as a person would: by what things are called. A name is exact text or a pattern.
import { AxeBuilder } from '@axe-core/playwright';

const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

// Legacy mode spares a second page for each run.
const axeFor = (page) =>
  new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .withTags(WCAG_AA)
    .setLegacyMode();

const actionsWithin = (page, scope) => {
  const byRole = (role, name) => scope.getByRole(role, { name, exact: true });
  const text = (words) => scope.getByText(words, { exact: true }).filter({ visible: true });
  const field = (label) =>
    scope.getByLabel(label, { exact: true }).filter({ visible: true }).last();
  // An open dialog comes last in the page, and covers the rest.
  const press = async (name, role = 'button') => {
    await byRole(role, name).first().waitFor();
    const dialog = page.getByRole('dialog').last().getByRole(role, { name, exact: true });
    await ((await dialog.count()) ? dialog : byRole(role, name)).first().click();
  };
  return {
    byRole,
    text,
    field,
    press,
    tab: (name) => press(name, 'tab'),
    tick: (name) => press(name, 'checkbox'),
    pick: (name) => press(name, 'radio'),
    fill: (label, value) => field(label).fill(value),
    /** Opens the Select with this label, and picks one option. */
    select: async (label, option) => {
      await press(new RegExp(`^${label}(:|$)`));
      const dialog = page.getByRole('dialog', { name: label });
      await dialog.waitFor();
      if (await dialog.getByLabel('Search').count()) await dialog.getByLabel('Search').fill(option);
      await dialog.getByLabel(option, { exact: true }).click();
      const done = dialog.getByRole('button', { name: 'Done' });
      if (await done.count()) await done.click();
    },
    sees: (words) => text(words).first().waitFor(),
    seesNo: (words) => text(words).first().waitFor({ state: 'detached' }),
    /** The same actions inside the group, or other role, of this name. */
    within: (name, role = 'group') => actionsWithin(page, byRole(role, name).first()),
  };
};

const QUIET_MS = 60;
const SETTLES_WITHIN_MS = 20_000;

/** Gives a wait for the page to have drawn, with no call under way and no spinner. */
const watchCalls = (page) => {
  const calls = new Set();
  let begun = 0;
  page.on('request', (call) => {
    // These are held open, or their replies never read.
    if (/\/(socket\.io|health)\b/.test(call.url())) return;
    calls.add(call);
    begun += 1;
  });
  page.on('domcontentloaded', () => calls.clear());
  for (const end of ['requestfinished', 'requestfailed'])
    page.on(end, (call) => calls.delete(call));
  return async () => {
    await page.locator('main:visible').first().waitFor();
    const deadline = Date.now() + SETTLES_WITHIN_MS;
    for (let before; before !== begun || calls.size;) {
      if (Date.now() > deadline)
        throw new Error(`Still calling ${[...calls].map((call) => call.url())}`);
      before = calls.size ? undefined : begun;
      await page.locator('[aria-label=Loading]:visible').first().waitFor({ state: 'hidden' });
      await page.evaluate((ms) => new Promise((done) => setTimeout(done, ms)), QUIET_MS);
    }
  };
};

export const deviceOf = (page, url) => {
  const errors = [];
  const actions = actionsWithin(page, page);
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  return {
    page,
    errors,
    ...actions,
    settle: watchCalls(page),
    upload: async (button, content, name = 'sample.csv') => {
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        actions.press(button),
      ]);
      await chooser.setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
    },
    go: (path) => page.goto(`${url}/app/${path}`),
    setOffline: (offline) => page.context().setOffline(offline),
    screenshot: (name) => page.screenshot({ path: `screenshots/${name}.png` }),
    /** What axe finds against WCAG 2.2 AA, a line each. */
    violations: async () =>
      (await axeFor(page).analyze()).violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
      ),
  };
};
