import { act, fireEvent, screen } from '@testing-library/react';
import { expect, test, vi } from 'vitest';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { Refusal, stubApi, type StubRequest } from '../../../testing/stubApi';
import { BatchIssueDialog } from './BatchIssueDialog';

function createDraft(id: string) {
  return {
    id,
    kind: 'invoice',
    number: null,
    version: 3,
    clientName: id,
    periodFrom: '2026-12-01',
    periodTo: '2026-12-31',
    lines: [{ rateCents: 2500 }],
    grossCents: 10_000,
  };
}

function createReview(findings = {}) {
  const draftCheck = { missingDetails: [], hasIban: true, openEntryIds: [], ...findings };
  return { entries: [], draftCheck };
}

/** Lists the ready drafts of Roth and Weber, each on a page of its own. */
async function openDialog(replies: Record<string, unknown> = {}) {
  const requests = stubApi({
    'GET /invoices': ({ query }) =>
      query.cursor
        ? { items: [createDraft('Weber')] }
        : { items: [createDraft('Roth')], nextCursor: 'page-2' },
    'GET /invoices/Roth/review': createReview(),
    'GET /invoices/Weber/review': createReview(),
    'POST /invoices/Roth/issue': { ...createDraft('Roth'), number: '1' },
    'POST /invoices/Weber/issue': { ...createDraft('Weber'), number: '2' },
    ...replies,
  });
  const { user, router } = renderWithProviders(<BatchIssueDialog onClose={vi.fn()} />);
  const issueButton = await screen.findByRole('button', { name: /^Issue/ });
  return { user, router, requests, issueButton };
}

function listPosts(requests: StubRequest[]) {
  return requests.filter(({ route }) => route.startsWith('POST'));
}

function getRowText(clientName: string) {
  return screen.getByRole('row', { name: new RegExp(clientName) }).textContent;
}

test('issues the listed version of each draft, in the order of the list', async () => {
  const { user, requests, issueButton } = await openDialog();

  await user.click(issueButton);

  await screen.findByText('Issued: 2 of 2');
  expect(listPosts(requests)).toMatchObject([
    { route: 'POST /invoices/Roth/issue', query: { version: 3 } },
    { route: 'POST /invoices/Weber/issue', query: { version: 3 } },
  ]);
});

test('a draft with a warning is left out until it is selected', async () => {
  const { user, issueButton } = await openDialog({
    'GET /invoices/Roth/review': createReview({ openEntryIds: ['entry-1'] }),
  });
  expect(getRowText('Roth')).toContain('Entries not stopped yet');
  expect(issueButton.textContent).toBe('Issue (1) · €100.00');

  await user.click(screen.getByRole('checkbox', { name: 'Roth' }));

  expect(issueButton.textContent).toBe('Issue (2) · €200.00');
});

test.each([{ missingDetails: ['client.email'] }, { currentGrossCents: 12_000 }])(
  'a draft with %o cannot be selected',
  async findings => {
    await openDialog({ 'GET /invoices/Roth/review': createReview(findings) });

    const { checked, disabled } = screen.getByRole<HTMLInputElement>('checkbox', { name: 'Roth' });

    expect({ checked, disabled }).toEqual({ checked: false, disabled: true });
  },
);

test('a refused draft names its cause, and the next one is issued', async () => {
  const { user, issueButton } = await openDialog({
    'POST /invoices/Roth/issue': new Refusal(409, { code: 'draft_changed' }),
  });

  await user.click(issueButton);

  await screen.findByText('Issued: 1 of 2');
  expect(getRowText('Roth')).toContain('times, rates or VAT had changed');
  expect(getRowText('Weber')).toContain('Invoice 2');
});

test('a server failure ends the batch', async () => {
  const { user, requests, issueButton } = await openDialog({
    'POST /invoices/Roth/issue': new Refusal(502, { code: 'internal' }),
  });

  await user.click(issueButton);

  await vi.waitFor(() => expect(screen.queryByRole('button', { name: /^Issue/ })).toBeNull());
  expect(listPosts(requests)).toHaveLength(1);
});

test('an invoice whose mail is refused counts as issued', async () => {
  const { user, issueButton } = await openDialog({
    'POST /invoices/Roth/send': new Refusal(409, { code: 'mail_not_configured' }),
  });
  await user.click(screen.getByRole('checkbox', { name: 'Weber' }));
  await user.click(screen.getByRole('checkbox', { name: /by e-mail/ }));

  await user.click(issueButton);

  await screen.findByText('Issued: 1 of 1');
  expect(getRowText('Roth')).toMatch(/Invoice 1.*cannot send e-mail/);
});

test('a draft without a reply is not reported as failed', async () => {
  const { user, issueButton } = await openDialog({
    'POST /invoices/Roth/issue': new Refusal(504, { code: 'internal' }),
  });

  await user.click(issueButton);

  await vi.waitFor(() => expect(getRowText('Roth')).toContain('whether it was issued'));
});

/** Starts a batch on /invoices whose first request never ends. */
async function startPendingBatch() {
  const { user, router, issueButton } = await openDialog({
    'POST /invoices/Roth/issue': () => new Promise(() => {}),
  });
  await act(() => router.navigate('/invoices'));
  await user.click(issueButton);
  await screen.findByText('Issued: 0 of 2');
  return router;
}

test("the browser's Back does not leave a running batch", async () => {
  const router = await startPendingBatch();

  await act(() => router.navigate(-1));

  expect(router.state.location.pathname).toBe('/invoices');
});

test('a reload asks while the batch is running', async () => {
  await startPendingBatch();
  const event = new Event('beforeunload', { cancelable: true });

  fireEvent(window, event);

  expect(event.defaultPrevented).toBe(true);
});

test("the browser's Back leaves a finished batch", async () => {
  const { user, router, issueButton } = await openDialog();
  await act(() => router.navigate('/invoices'));
  await user.click(issueButton);
  await vi.waitFor(() => expect(screen.queryByRole('button', { name: /^Issue/ })).toBeNull());

  await act(() => router.navigate(-1));

  expect(router.state.location.pathname).toBe('/');
});
