import AxeBuilder from '@axe-core/playwright';
import { createSearch } from '@lineup/core/engine/search';
import { planGame } from '@lineup/core/game/setup';
import { DEMO_PLAYERS, DEMO_TEAM } from '@lineup/core/team/demo';
import { button, expect, heading, shown, test } from './support/test';

const WORKER = /\/search-\w+\.js$/;
const rows = (page, name) => page.getByRole('list', { name }).getByRole('listitem');

async function openOptimize(page, sitting) {
  await page.goto('/');
  await button(page, /Riverside Herons/).click();
  await button(page, 'Optimize').click();
  for (const { name } of DEMO_PLAYERS.slice(12 - sitting)) await page.getByRole('checkbox', { name }).click();
}

test('acceptance 1: a fresh install lists only the demo team', async ({ page }) => {
  await page.goto('/');
  await expect(button(page, /players/)).toHaveText([/Riverside Herons.*Baseball · 12 players.*Demo/]);
  await expect(heading(page, 'Create your first team')).toBeVisible();
});

test('acceptance 2: nine demo players get the best of 362,880 orders', async ({ page }) => {
  const selected = DEMO_PLAYERS.slice(0, 9).map(({ id }) => id);
  const { problem } = planGame({ selected, size: 9, pickBest: false, locks: [] }, DEMO_PLAYERS, DEMO_TEAM);
  const [best] = createSearch(problem).advance(() => false).best;

  await openOptimize(page, 3);
  await expect(shown(page, '362,880 orders · Exhaustive')).toBeVisible();
  await button(page, 'Optimize').click();
  await expect(shown(page, '362,880 orders evaluated')).toBeVisible();
  await expect(shown(page, /^Exhaustive$/)).toBeVisible();
  await expect(page.getByTestId('runs')).toHaveText(best.runs.toFixed(2));
  await expect(rows(page, 'Batting order')).toContainText(best.order.map((at) => DEMO_PLAYERS[at].name));
  await expect(rows(page, 'Next best orders')).toHaveCount(5);
});

test('acceptance 7: eleven players cannot fill nine slots', async ({ page }) => {
  await openOptimize(page, 1);
  await expect(shown(page, '11 selected')).toBeVisible();
  await expect(button(page, 'Optimize')).toBeDisabled();
  await expect(shown(page, 'Select exactly 9 players')).toBeVisible();
});

test('acceptance 8: Cancel gives a Partial result with its count', async ({ page, context }) => {
  // The worker's timers stop after its first slice, which holds the search part-way.
  const hold =
    'const timer = setTimeout; self.setTimeout = (run) => { self.setTimeout = () => 0; return timer(run); };';
  await context.route(WORKER, async (route) =>
    route.fulfill({ contentType: 'text/javascript', body: hold + (await (await route.fetch()).text()) }),
  );
  await openOptimize(page, 2);
  await button(page, 'Increase Batters').click();
  await button(page, 'Optimize').click();
  await expect(page.getByTestId('evaluated')).toHaveText(/^[1-9]/);
  const count = await page.getByTestId('evaluated').textContent();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await button(page, 'Cancel').click();
  await expect(shown(page, /^Partial$/)).toBeVisible();
  await expect(shown(page, new RegExp(`^${count} orders? evaluated$`))).toBeVisible();
  await expect(rows(page, 'Batting order')).toHaveCount(10);
});

test('Cancel answers before the worker has even started', async ({ page, context }) => {
  await context.route(WORKER, (route) => route.fulfill({ contentType: 'text/javascript', body: '' }));
  await openOptimize(page, 3);
  await button(page, 'Optimize').click();
  await button(page, 'Cancel').click();
  await expect(shown(page, /^Partial$/)).toBeVisible();
  await expect(rows(page, 'Batting order')).toHaveCount(9);
});

test('the best nine of twelve keep a lock, and go on a card', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openOptimize(page, 0);
  await page.getByRole('switch', { name: 'Pick my best 9' }).click();
  await button(page, 'Lock Eli Foster to a slot').click();
  await page.getByRole('radio', { name: '4' }).click();
  await button(page, 'Optimize').click();
  await expect(shown(page, /^Search$/)).toBeVisible();
  await expect(rows(page, 'Batting order').nth(3)).toContainText(/Eli Foster.*Locked/);
  await button(page, 'Lineup card').click();
  await page.getByLabel('Opponent').fill('Otters');
  await button(page, 'Share as text').click();
  await expect(shown(page, /Copied/)).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
    /Herons vs Otters[^]*4\. Eli Foster/,
  );
});

test('the roster sorts by a column, both ways', async ({ page }) => {
  await page.goto('/team/demo');
  const first = page.getByTestId('roster-name').first();
  await button(page, /Sort by SLG/).click();
  await expect(first).toContainText('Andre Okafor');
  await button(page, /Sort by SLG/).click();
  await expect(first).toContainText('Eli Foster');
  await button(page, /Sort by Name/).click();
  await expect(first).toContainText('Andre Okafor');
});

for (const colorScheme of ['light', 'dark']) {
  test(`axe finds nothing on any screen, ${colorScheme}`, async ({ page }) => {
    const check = async (title) => {
      await expect(heading(page, title)).toBeVisible();
      expect(
        (await new AxeBuilder({ page }).analyze()).violations.map(({ id, nodes }) => [
          title,
          id,
          nodes[0].html,
        ]),
      ).toEqual([]);
    };
    await page.emulateMedia({ colorScheme });
    const titles = {
      '/': 'Lineup Optimizer',
      '/team/demo': 'Riverside Herons',
      '/team/gone': 'Not found',
      '/team/demo/results': 'No order yet',
    };
    for (const [path, title] of Object.entries(titles)) {
      await page.goto(path);
      await check(title);
    }
    await openOptimize(page, 3);
    await check('Optimize');
    await button(page, 'Optimize').click();
    await check('Results');
  });
}

test.describe('once visited', () => {
  test.use({ serviceWorkers: 'allow' });

  test('the app starts and optimizes with no network', async ({ page, context }) => {
    await page.goto('/');
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await context.setOffline(true);
    await openOptimize(page, 3);
    await button(page, 'Optimize').click();
    await expect(shown(page, '362,880 orders evaluated')).toBeVisible();
  });
});
