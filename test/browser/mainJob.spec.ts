import { readFile } from 'node:fs/promises';
import { expect, test, type Page } from '@playwright/test';
import { enterTime, openScene, press, setNow, waitForIdle } from './preview';

async function punchAt(page: Page, time: string, button: string, expectedText: string) {
  await setNow(page, `2027-01-19 ${time}`);
  await press(page, button);
  await expect(page.getByText(expectedText, { exact: true })).toBeVisible();
  await waitForIdle(page);
}

async function expectReportFigures(page: Page) {
  await expect(page.getByRole('group', { name: 'Worked, 8:00', exact: true })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Paid, 7:30', exact: true }).last()).toBeVisible();
  await expect(page.getByText('$150.00').filter({ visible: true }).last()).toBeVisible();
}

test('a new user records a shift, prices and exports it, and finds it after a restart', async ({
  page,
}) => {
  const pageErrors = await openScene(page, { scenario: 'onboarding', now: '2027-01-19 09:00' });

  await test.step('onboard', async () => {
    await press(page, 'Not now');
    await expect(page.getByText('No upcoming shifts — add one')).toBeVisible();
  });

  await test.step('clock in, take a break and clock out', async () => {
    await punchAt(page, '09:12', 'Clock In', 'On the clock');
    await punchAt(page, '12:00', 'Break', 'On break · unpaid');
    await punchAt(page, '12:30', 'End break', 'On the clock');
    await punchAt(page, '17:00', 'Clock Out', 'Review session');
  });

  await test.step('correct the start and save', async () => {
    await enterTime(page, 'Start time', '9');
    await expect(page.getByText('Clocked in at 09:12')).toBeVisible();
    await page.getByRole('textbox', { name: 'Note' }).fill('Forgot to punch in');
    await press(page, 'Save');
  });

  await test.step('set a rate', async () => {
    await press(page, /^Set your hourly rate/);
    await page.getByRole('textbox', { name: 'Hourly rate' }).fill('20');
    await press(page, 'Save');
    await press(page, 'Apply');
  });

  await test.step('read the Report', async () => {
    await press(page, 'Report', 'tab');
    await expectReportFigures(page);
  });

  await test.step('export the CSV', async () => {
    const download = page.waitForEvent('download');
    await press(page, 'Export CSV');
    const csv = await readFile(await (await download).path(), 'utf8');
    expect(csv.trim().split('\r\n')).toEqual([
      'date,workplace,start,end,worked_min,unpaid_break_min,paid_min,overtime_min,est_gross,currency,note',
      '"2027-01-19","My workplace","2027-01-19 09:00","2027-01-19 17:00",480,30,450,0,150.00,"USD","Forgot to punch in"',
    ]);
  });

  await test.step('restart', async () => {
    await page.reload();
    await expectReportFigures(page);
  });

  expect(pageErrors).toEqual([]);
});
