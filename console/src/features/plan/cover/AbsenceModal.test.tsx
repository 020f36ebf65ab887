import { fireEvent, screen, waitFor } from '@testing-library/react';
import { expect, test, vi } from 'vitest';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { Refusal, stubApi } from '../../../testing/stubApi';
import { AbsenceModal } from './AbsenceModal';

function getLastDayAfterEdits(firstDayTexts: string[]): string {
  stubApi({ 'GET /employees': { items: [] } });
  renderWithProviders(
    <AbsenceModal defaults={{ date: '2027-01-10' }} openDialog={vi.fn()} onClose={vi.fn()} />,
  );
  for (const value of firstDayTexts) {
    fireEvent.change(screen.getByLabelText('First day'), { target: { value } });
  }
  return screen.getByLabelText<HTMLInputElement>('Last day').value;
}

test('the last day follows a later first day', () => {
  expect(getLastDayAfterEdits(['15.01.2027'])).toBe('15.01.2027');
});

test('an intermediate first day does not extend the absence', () => {
  expect(getLastDayAfterEdits(['31.01.2027', '13.01.2027'])).toBe('13.01.2027');
});

const absence = {
  id: 'absence',
  employeeId: 'ayse',
  kind: 'sick',
  firstDate: '2027-01-11',
  lastDate: '2027-01-12',
  version: 1,
};
const newerAbsence = { ...absence, lastDate: '2027-01-15', version: 2 };

/** Saves a stale edit, picks `choice` in the conflict notice, and returns the second save's body. */
async function resolveConflict(choice: string) {
  const requests = stubApi({
    'GET /employees': { items: [] },
    'GET /absences/absence': newerAbsence,
    'PUT /absences/absence': ({ body }) =>
      body.version === 1 ? new Refusal(409, { code: 'stale_version' }) : newerAbsence,
  });
  const onClose = vi.fn();
  const { user } = renderWithProviders(
    <AbsenceModal absence={absence} openDialog={vi.fn()} onClose={onClose} />,
  );
  await user.click(screen.getByText('Holiday'));
  await user.click(screen.getByText('Save'));
  await user.click(await screen.findByText(choice));
  await user.click(screen.getByText('Save'));
  await waitFor(() => expect(onClose).toHaveBeenCalled());
  return requests.findLast(request => request.body).body;
}

test('a stale edit can be saved over the newer version', async () => {
  const expected = { kind: 'holiday', lastDate: '2027-01-12', version: 2 };

  expect(await resolveConflict('Keep my input')).toMatchObject(expected);
});

test('a stale edit can be replaced by the newer version', async () => {
  const expected = { kind: 'sick', lastDate: '2027-01-15', version: 2 };

  expect(await resolveConflict('Use their version')).toMatchObject(expected);
});
