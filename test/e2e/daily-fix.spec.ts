import { AppPage } from './pages/app.page';
import { CircuitEditorPage } from './pages/circuit-editor.page';
import { findLesson } from './support/content';
import { expect, test } from './support/fixtures';
import { seedFinishedLessons } from './support/guest-device';

test.use({ timezoneId: 'America/Lima' });

test('a repaired daily fix starts a streak and earns a badge that outlasts a restart, and midnight brings another', async ({
  page,
  pointer,
}) => {
  const app = new AppPage(page, pointer);
  const editor = new CircuitEditorPage(page, pointer);
  await page.clock.install({ time: '2027-03-04T23:50:00-05:00' });
  await seedFinishedLessons(page, [findLesson('What is a circuit?').id]);
  await page.goto('/learn');
  await app.tapButton(/^Daily fix/);
  await app.getButton('Hint').dblclick();
  await app.tapButton('Answer');
  await expect(page.getByText(/^Add a wire/)).toContainText('5V');
  await editor.startWire(['uno', '5V']);
  await editor.tapPin(['resistor', '1']);
  await app.tapButton('Done');
  const badgeDialog = page.getByRole('dialog', { name: 'Badge earned: Fault finder' });
  await expect(badgeDialog).toBeVisible();
  await page.reload();
  await expect(badgeDialog).toBeVisible();
  await app.tapButton('Keep going');
  await page.reload();
  await expect(page.getByText("Today's fix is done")).toBeVisible();
  await expect(badgeDialog).toBeHidden();

  await page.clock.setSystemTime('2027-03-05T00:01:00-05:00');
  await expect(app.getButton(/^Daily fix/)).toBeVisible();
  await expect(page.getByRole('img', { name: 'Streak: 1 day' })).toBeVisible();
});
