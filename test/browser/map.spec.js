import { expect, test } from '../helpers/browserFixtures';

const SETTLE_DURATION_MS = 600;

async function dragMouse(page, start, offset) {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x + offset.x, start.y + offset.y, { steps: 12 });
  await page.mouse.up();
}

async function pinchOut(page, { x, y }) {
  const session = await page.context().newCDPSession(page);
  const sendTouches = (type, distance) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [-1, 1].map((side, id) => ({ id, x: x + side * distance, y })),
    });
  await sendTouches('touchStart', 20);
  for (let distance = 25; distance <= 160; distance += 15) await sendTouches('touchMove', distance);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test.use({ hasTouch: true });

test('acceptance 12: a long press adds a location, which keeps its dragged position after a restart', async ({
  app,
  page,
}) => {
  const pin = app.findControl('Pin: Site office');
  await app.openTab('Map');
  await expect(page.getByText('Map tiles unavailable')).toBeVisible();

  await page.mouse.move(120, 260);
  await page.mouse.down();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.mouse.up();
  await app.typeText('Label', 'Site office');
  await app.pressControl('Save');
  await expect(pin).toBeVisible();
  const start = await pin.boundingBox();

  await dragMouse(page, { x: start.x + 22, y: start.y + 22 }, { x: 60, y: 40 });
  await expect(page.getByText('Location moved')).toBeVisible();
  await app.restartApp();
  await app.openTab('Map');
  await expect
    .poll(() => pin.boundingBox())
    .toMatchObject({ x: expect.closeTo(start.x + 60, 0), y: expect.closeTo(start.y + 40, 0) });

  await test.step('a tap opens the sheet, which a pan leaves open', async () => {
    await pin.tap();
    await page.waitForTimeout(SETTLE_DURATION_MS);
    const { x } = await pin.boundingBox();
    await dragMouse(page, { x: 40, y: 220 }, { x: 80, y: 0 });
    await expect.poll(async () => (await pin.boundingBox()).x).toBeGreaterThan(x + 60);
    await expect(app.findControl('Adjust location')).toBeVisible();
  });

  await test.step('a pinch zooms in', async () => {
    await expect(page.getByText('10 km')).toBeVisible();
    await pinchOut(page, { x: 170, y: 480 });
    await expect(page.getByText(/^[25] km$/)).toBeVisible();
  });
});
