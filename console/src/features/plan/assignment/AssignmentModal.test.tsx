import { screen, waitFor } from '@testing-library/react';
import { t } from 'i18next';
import { expect, test, vi } from 'vitest';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { Refusal, stubApi } from '../../../testing/stubApi';
import { AssignmentModal } from './AssignmentModal';

const employee = { id: 'ayse', name: 'Ayşe Demir', active: true };
const site = { id: 'hotel', name: 'Hotel Domblick' };

const series = {
  id: 'series',
  employeeIds: [employee.id],
  siteId: site.id,
  firstDate: '2027-01-11',
  weekdays: [3],
  intervalWeeks: 1,
  skipHolidays: false,
  plannedStart: '08:00',
  plannedEnd: '10:00',
  notes: '',
};

/** An occurrence whose start and notes differ from those of its series. */
const assignment = {
  id: 'occurrence',
  employee,
  site,
  employeeId: employee.id,
  siteId: site.id,
  seriesId: series.id,
  seriesDate: '2027-01-13',
  date: '2027-01-13',
  plannedStart: '06:00',
  plannedEnd: '10:00',
  notes: 'Bring the ladder',
  status: 'planned',
};

function renderModal(overrides = {}, replies = {}) {
  const requests = stubApi({
    'GET /employees': { items: [employee] },
    'GET /sites': { items: [site] },
    'GET /assignment-series/series': series,
    'PUT /assignment-series/series': series,
    'PATCH /assignments/occurrence': assignment,
    ...replies,
  });
  const onClose = vi.fn();
  const openDialog = vi.fn();
  const { user, router } = renderWithProviders(
    <AssignmentModal
      defaults={assignment}
      assignment={{ ...assignment, ...overrides }}
      openDialog={openDialog}
      onClose={onClose}
    />,
  );

  async function selectFollowing() {
    await user.click(screen.getByText('This and following'));
    await screen.findByText('How often');
  }

  async function submitForm() {
    await user.click(screen.getByText('Save'));
    await waitFor(() => expect(onClose).toHaveBeenCalled());
    return requests.findLast(request => request.body)?.body;
  }

  async function editEnd() {
    await user.clear(screen.getByLabelText('End'));
    await user.paste('11');
  }

  return { user, router, openDialog, editEnd, selectFollowing, submitForm };
}

test("an occurrence's own values do not spread to the following ones", async () => {
  const { selectFollowing, submitForm } = renderModal();

  await selectFollowing();

  expect(await submitForm()).toMatchObject({ plannedStart: '08:00', notes: '' });
});

test('a value typed before choosing the following ones applies to them', async () => {
  const { editEnd, selectFollowing, submitForm } = renderModal();
  await editEnd();

  await selectFollowing();

  expect(await submitForm()).toMatchObject({ plannedEnd: '11:00' });
});

test("returning to this one restores the occurrence's own values", async () => {
  const { user, selectFollowing, submitForm } = renderModal();
  await selectFollowing();

  await user.click(screen.getByRole('radio', { checked: false }));

  expect(await submitForm()).toMatchObject({ plannedStart: '06:00', notes: 'Bring the ladder' });
});

test('Find cover opens at once without edits', async () => {
  const { user, openDialog } = renderModal({ needsCover: true });

  await user.click(screen.getByText('Find cover'));

  expect(openDialog).toHaveBeenCalledOnce();
});

test('Find cover asks before dropping edits', async () => {
  const { user, openDialog, editEnd } = renderModal({ needsCover: true });
  await editEnd();

  await user.click(screen.getByText('Find cover'));
  expect(openDialog).not.toHaveBeenCalled();

  await user.click(await screen.findByText(t('discard.confirm')));
  expect(openDialog).toHaveBeenCalledOnce();
});

test('the entry link asks before dropping edits', async () => {
  const { user, router, editEnd } = renderModal({ status: 'missed' });
  await editEnd();

  await user.click(screen.getByText(t('plan:addEntry')));
  expect(router.state.location.pathname).toBe('/');

  await user.click(await screen.findByText(t('discard.confirm')));
  expect(router.state.location.pathname).not.toBe('/');
});

/** Saves the end 11:00 after another manager has set 12:00 from 25 January on. */
async function saveStaleSeriesEdit() {
  let stored = { ...series, version: 1 };
  const replies = {
    'GET /assignment-series/series': () => stored,
    'PUT /assignment-series/series': ({ body }) =>
      body.version === stored.version ? stored : new Refusal(409, { code: 'stale_version' }),
  };
  const modal = renderModal({}, replies);
  await modal.selectFollowing();
  await modal.editEnd();
  stored = { ...series, firstDate: '2027-01-25', plannedEnd: '12:00', version: 2 };
  await modal.user.click(screen.getByText('Save'));
  await screen.findByText('Keep my input');
  return modal;
}

test.each([
  ['Keep my input', '11:00'],
  ['Use their version', '12:00'],
])('after a stale series edit, "%s" saves the end %s', async (choice, plannedEnd) => {
  const { user, submitForm } = await saveStaleSeriesEdit();

  await user.click(screen.getByText(choice));

  expect(await submitForm()).toMatchObject({ plannedEnd, version: 2 });
});

test('a series conflict names the date from which the other edit applies', async () => {
  await saveStaleSeriesEdit();

  expect(screen.getByText(/First day: 25 Jan 2027/)).toBeTruthy();
});

test('settling a conflict removes the failure message', async () => {
  const { user } = await saveStaleSeriesEdit();
  const failure = screen.getByText(t('plan:errors.stale_version'));

  await user.click(screen.getByText('Keep my input'));

  await waitFor(() => expect(failure.isConnected).toBe(false));
});
