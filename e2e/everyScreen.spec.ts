import AxeBuilder from '@axe-core/playwright';

import { sampleHome } from '../scripts/sampleHome';
import { expect, test } from './app';
import { tourEmptyHome, tourFullHome, withLongestNames } from './tour';

test.describe.configure({ timeout: 400_000 });

const axeOn = (page) => async (screen) => {
  // Lets a toast finish fading in, since its contrast is lower meanwhile.
  await page.waitForTimeout(400);
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect
    .soft(
      serious.map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`),
      screen,
    )
    .toEqual([]);
};

test('axe finds nothing serious in a lived-in home', ({ app, page }) => tourFullHome(app, sampleHome(), axeOn(page)));

test('axe finds nothing serious in an empty home', ({ app, page }) => tourEmptyHome(app, axeOn(page)));

test('with the longest names at 320 points, nothing runs off the screen and every control is 44 points', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await tourFullHome(app, withLongestNames(sampleHome()), async (screen) => {
    await page.waitForTimeout(200);
    const faults = await page.evaluate(() => {
      const scrollsSideways = (node) =>
        node && (getComputedStyle(node).overflowX === 'auto' || scrollsSideways(node.parentElement));
      const controls = 'button, a, input, select, textarea, [role=checkbox], [role=radio]';
      return [...document.querySelectorAll(`${controls}, div[dir]`)].flatMap((node) => {
        const { left, right, width, height } = node.getBoundingClientRect();
        if (width === 0) return [];
        const outside = (left < 0 || right > innerWidth + 0.5) && !scrollsSideways(node);
        // Seven days share a row, which leaves each 40 points at this width.
        const narrowest = node.dataset.testid?.startsWith('day-') ? 40 : 44;
        const small = node.matches(controls) && (width < narrowest - 0.5 || height < 43.5);
        return outside || small ? [`${node.ariaLabel ?? node.textContent}: ${left}–${right}, ${height} high`] : [];
      });
    });
    expect.soft(faults, screen).toEqual([]);
  });
});

test('a toast stays clear of the main button', async ({ app }) => {
  await app.open(sampleHome());
  await app.tile('Kitchen').tap();
  await app.tap('+ Item');
  for (const [save, button] of [
    ['Save and add another', 'Save'],
    ['Save', '+ Container'],
  ]) {
    await app.field('Name').fill('Whisk');
    await app.tap(save);
    await app.page.waitForTimeout(600);
    const [toast, main] = [await app.byId('toast').boundingBox(), await app.button(button).boundingBox()];
    expect(toast.y + toast.height).toBeLessThan(main.y);
  }
});

test('the last row can be scrolled clear of a tall offer to undo', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open(withLongestNames(sampleHome()));
  await app.tap(/^Entrance/, 'Select');
  await app.byId('item-row').first().tap();
  await app.tap('Move', /^TV cabinet/);
  await app.button('Undo').tap({ trial: true });
  await page.mouse.move(160, 180);
  await page.mouse.wheel(0, 2000);
  const toast = await app.byId('toast').boundingBox();
  expect(toast.height).toBeGreaterThan(120);
  await expect
    .poll(() =>
      app
        .byId('item-row')
        .last()
        .boundingBox()
        .then(({ y, height }) => y + height),
    )
    .toBeLessThan(toast.y);
});
