import { addDays, expect, getCompanyDate, getWeekStart, toInstant } from '../fixtures';
import { test } from './fixtures';

test("acceptance check 8: moving tomorrow's assignment to 14:00 reaches the phone", async ({
  phone,
  company,
  employee,
  site,
  secondConsolePage: consolePage,
}) => {
  const date = getCompanyDate(1);
  const plan = { date, plannedStart: '08:00', plannedEnd: '10:00' };
  await company.createAssignment({ employeeId: employee.id, siteId: site.id, ...plan });
  await phone.signIn(employee.code);
  await phone.openTab('Week');
  if (getWeekStart(date) === date) await phone.tap('Next week');
  const phoneRow = phone.page.getByRole('button', { name: 'Praxis am Park' });
  await expect(phoneRow).toContainText('08:00');

  await consolePage.goto(`/plan?week=${date}`);
  await consolePage.getByRole('button', { name: /08:00–10:00 Praxis am Park/ }).click();
  const dialog = consolePage.getByRole('dialog');
  await dialog.getByLabel('Start', { exact: true }).fill('14:00');
  await dialog.getByLabel('End', { exact: true }).fill('16:00');
  await dialog.getByRole('button', { name: 'Save' }).click();

  await expect(phoneRow).toContainText(/14:00.*16:00/);
});

test('a Week that stays in memory opens on the new day', async ({
  phone,
  company,
  employee,
  site,
}) => {
  const monday = getWeekStart(getCompanyDate());
  for (let dayIndex = 0; dayIndex < 7; dayIndex++) {
    const plan = { date: addDays(monday, dayIndex), plannedStart: '08:00', plannedEnd: '10:00' };
    await company.createAssignment({ employeeId: employee.id, siteId: site.id, ...plan });
  }
  await phone.page.clock.setFixedTime(toInstant(monday, '07:00'));
  await phone.signIn(employee.code);
  await phone.openTab('Week');
  await phone.openTab('Today');
  await phone.updateDevice({ isForeground: false });

  await phone.page.clock.setFixedTime(toInstant(addDays(monday, 6), '07:00'));
  await phone.updateDevice({ isForeground: true });
  await phone.openTab('Week');

  await expect(phone.page.getByRole('heading', { name: /^Today · / })).toBeInViewport();
});

test('a recorded absence reaches an open phone', async ({
  signedInPhone: phone,
  company,
  employee,
}) => {
  const dates = { firstDate: getCompanyDate(-1), lastDate: getCompanyDate(1) };

  await company.api.post('/absences', {
    body: { employeeId: employee.id, kind: 'sick', ...dates },
  });

  await expect(phone.hero).toContainText('You do not need to work today.');
});
