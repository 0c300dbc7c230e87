import { getButton, getSheet, getText, signIn } from '../support/actions.ts';
import { captureSharedFile } from '../support/downloads.ts';
import { expect, test } from '../support/fixtures.ts';
import { restartOffline } from '../support/network.ts';

test('runs a roll call of 200 visits offline after a restart', async ({
  page,
  hrApi,
}) => {
  test.slow();
  const names = Array.from(
    { length: 200 },
    (_, index) => `Visitor ${100 + index}`,
  );
  let signaturePath: string | undefined;
  for (const [index, name] of names.entries()) {
    const visitor = await hrApi.createVisitor({
      name,
      phone: `${5550000 + index}`,
    });
    ({ signaturePath } = await hrApi.createVisit({
      visitorId: visitor.id,
      ...(signaturePath && { signaturePath }),
    }));
  }
  await signIn(page, 'hr');
  await restartOffline(page, 'getRollCall');

  await getButton(page, 'Roll call').click();
  await expect(getText(page, '0 of 200 safe')).toBeVisible();
  for (const name of names) {
    await getButton(page, `Mark ${name} safe`).click();
  }

  await expect(getText(page, '200 of 200 safe')).toBeVisible();
});

test.describe('with a party of three marked safe', () => {
  test.beforeEach(async ({ page, hrApi }) => {
    await hrApi.createVisit({ partySize: 3 });
    await signIn(page, 'hr');
    await getButton(page, 'Roll call').click();
    await getButton(page, 'Mark Meera Iyer +2 safe').click();
    await expect(getText(page, '3 of 3 safe')).toBeVisible();
  });

  test('keeps the mark after a restart', async ({ page }) => {
    await restartOffline(page, 'markedAtMs');
    await getButton(page, 'Roll call').click();

    await expect(getText(page, '3 of 3 safe')).toBeVisible();
  });

  test('undoes the mark', async ({ page }) => {
    await getButton(page, 'Undo mark for Meera Iyer +2').click();

    await expect(getText(page, '0 of 3 safe')).toBeVisible();
  });

  test('shares the result as text', async ({ page }) => {
    const { content } = await captureSharedFile(page, 'Share roll call');

    expect(content.toString()).toContain(
      'Safe (3)\n- Meera Iyer +2 · +44 7700 900123 · with Sara Lind',
    );
  });

  test('clears the mark when the roll call ends', async ({ page }) => {
    await getButton(page, 'End roll call').click();
    await getButton(getSheet(page), 'End roll call').click();
    await getButton(page, 'Roll call').click();

    await expect(getText(page, '0 of 3 safe')).toBeVisible();
  });
});
