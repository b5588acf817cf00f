import { expect, test } from '../helpers/browserFixtures';

const DRAG_STEP_COUNT = 12;

test.use({ hasTouch: true, viewport: { width: 390, height: 640 } });

async function dragFinger(page, { x, y }, xDistance, yDistance) {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
  for (let step = 1; step <= DRAG_STEP_COUNT; step += 1) {
    const fraction = step / DRAG_STEP_COUNT;
    const touchPoints = [{ x: x + xDistance * fraction, y: y + yDistance * fraction }];
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('a sideways drag scrubs a chart, a vertical drag scrolls, and the series exports', async ({
  app,
  page,
}) => {
  await app.openTab('Data');
  await app.pressControl(/Tender price indices/);
  await app.pressControl(/Building Services Tender Price Index/);
  const chart = app.findControl('Chart', 'slider');
  const latestYear = Number.parseInt(await chart.getAttribute('aria-valuetext'), 10);

  await chart.hover();
  const { x, y } = await chart.boundingBox();
  const startPoint = { x: x + 250, y: y + 150 };
  const firstPeriodPattern = new RegExp(`^${latestYear - 10} Q`);
  await dragFinger(page, startPoint, -230, 0);
  await expect(chart).toHaveAttribute('aria-valuetext', firstPeriodPattern);

  await dragFinger(page, startPoint, 0, -150);
  await expect.poll(async () => (await chart.boundingBox()).y).toBeLessThan(y - 50);
  await expect(chart).toHaveAttribute('aria-valuetext', firstPeriodPattern);

  const downloadPromise = page.waitForEvent('download');
  await app.pressControl('Export');
  expect((await downloadPromise).suggestedFilename()).toBe('Building Services Tender Price Index.xlsx');
});
