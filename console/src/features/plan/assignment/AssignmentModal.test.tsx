import { screen, waitFor } from '@testing-library/react';
import { expect, test, vi } from 'vitest';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { stubApi } from '../../../testing/stubApi';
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

function renderModal() {
  const requests = stubApi({
    'GET /employees': { items: [employee] },
    'GET /sites': { items: [site] },
    'GET /assignment-series/series': series,
    'PUT /assignment-series/series': series,
    'PATCH /assignments/occurrence': assignment,
  });
  const onClose = vi.fn();
  const { user } = renderWithProviders(
    <AssignmentModal
      defaults={assignment}
      assignment={assignment}
      openDialog={vi.fn()}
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
    return requests.find(request => request.body)?.body;
  }

  return { user, selectFollowing, submitForm };
}

test("an occurrence's own values do not spread to the following ones", async () => {
  const { selectFollowing, submitForm } = renderModal();

  await selectFollowing();

  expect(await submitForm()).toMatchObject({ plannedStart: '08:00', notes: '' });
});

test('a value typed before choosing the following ones applies to them', async () => {
  const { user, selectFollowing, submitForm } = renderModal();
  await user.clear(screen.getByLabelText('End'));
  await user.paste('11');

  await selectFollowing();

  expect(await submitForm()).toMatchObject({ plannedEnd: '11:00' });
});

test("returning to this one restores the occurrence's own values", async () => {
  const { user, selectFollowing, submitForm } = renderModal();
  await selectFollowing();

  await user.click(screen.getByRole('radio', { checked: false }));

  expect(await submitForm()).toMatchObject({ plannedStart: '06:00', notes: 'Bring the ladder' });
});
