import { TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { act, screen, waitFor } from '@testing-library/react';
import { expect, test, vi } from 'vitest';
import { http } from '../api/client';
import { renderWithProviders } from '../testing/renderWithProviders';
import { Refusal, stubApi } from '../testing/stubApi';
import { FormModal } from './FormModal';
import { MoneyInput } from './MoneyInput';

function SiteModal({ onClose }: { onClose: () => void }) {
  const form = useForm({ initialValues: { name: '', rateCents: null } });
  return (
    <FormModal
      title="Site"
      form={form}
      onSubmit={values => http.post('/sites', values)}
      onClose={onClose}
    >
      <TextInput label="Name" data-autofocus {...form.getInputProps('name')} />
      <MoneyInput label="Rate" {...form.getInputProps('rateCents')} />
    </FormModal>
  );
}

async function fillModal(replies: Record<string, unknown>, rate = '25,50 €') {
  const requests = stubApi(replies);
  const onClose = vi.fn();
  const { user, router } = renderWithProviders(<SiteModal onClose={onClose} />);
  await user.type(screen.getByLabelText('Name'), 'Kita');
  await user.type(screen.getByLabelText('Rate'), rate);
  const clickButton = (name: string) => user.click(screen.getByRole('button', { name }));
  return { requests, onClose, user, router, clickButton };
}

test('submits the parsed values and closes', async () => {
  const { requests, onClose, clickButton } = await fillModal({ 'POST /sites': {} });

  await clickButton('Save');

  await waitFor(() => expect(onClose).toHaveBeenCalledOnce());
  expect(requests.map(request => request.body)).toEqual([{ name: 'Kita', rateCents: 2550 }]);
});

test('unparsable text in an optional field blocks the submit', async () => {
  const { requests, user } = await fillModal({ 'POST /sites': {} }, '25,505');

  await user.keyboard('{Enter}');

  expect(await screen.findByText('Enter an amount such as 25.50.')).toBeTruthy();
  expect(requests).toEqual([]);
});

test("puts the server's cause at its field", async () => {
  const refusal = new Refusal(400, { code: 'invalid_input', fields: { name: 'too_long' } });
  const { clickButton } = await fillModal({ 'POST /sites': refusal });

  await clickButton('Save');

  expect(await screen.findByRole('textbox', { description: 'This is too long.' })).toBe(
    screen.getByLabelText('Name'),
  );
});

test('names a cause whose field is not in the form', async () => {
  const refusal = new Refusal(400, { code: 'invalid_input', fields: { clientId: 'not_found' } });
  const { clickButton } = await fillModal({ 'POST /sites': refusal });

  await clickButton('Save');

  expect((await screen.findByRole('alert')).textContent).toContain('This no longer exists.');
});

test('keeps the input when the server is unreachable', async () => {
  const { onClose, clickButton } = await fillModal({});

  await clickButton('Save');

  expect((await screen.findByRole('alert')).textContent).toContain('cannot be reached');
  expect(screen.getByLabelText<HTMLInputElement>('Name').value).toBe('Kita');
  expect(onClose).not.toHaveBeenCalled();
});

test('asks before discarding typed input', async () => {
  const { onClose, clickButton } = await fillModal({});

  await clickButton('Cancel');
  expect(onClose).not.toHaveBeenCalled();
  await clickButton('Discard');

  expect(onClose).toHaveBeenCalledOnce();
});

test("asks before the browser's Back discards typed input", async () => {
  const { router } = await fillModal({});
  await act(() => router.navigate('/sites'));

  await act(() => router.navigate(-1));

  expect(screen.getByText('Discard your changes?')).toBeTruthy();
  expect(router.state.location.pathname).toBe('/sites');
});

test('Escape closes only the question', async () => {
  const { onClose, user, clickButton } = await fillModal({});
  await clickButton('Cancel');

  await user.keyboard('{Escape}');

  expect(screen.queryByText('Discard your changes?')).toBeNull();
  expect(onClose).not.toHaveBeenCalled();
});
