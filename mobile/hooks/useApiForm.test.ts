import { orderInput } from '@fruit/domain/orders/input';
import { act, renderHook } from '@testing-library/react-native';
import { ApiError } from '@/services/api-error';
import { useApiForm } from './useApiForm';

jest.mock('./useLeaveGuard', () => ({ useLeaveGuard: () => ({ release: jest.fn() }) }));

const send = jest.fn();

function openForm() {
  send.mockReset();
  const { result } = renderHook(() =>
    useApiForm({
      schema: orderInput,
      defaultValues: { packages: '20', deliveryDate: '2027-01-12' },
      toInput: (values) => ({ ...values, offerId: 'o1' }),
      numbers: ['packages'],
      fieldOfCode: { quantity_unavailable: 'packages' },
      submit: send,
    }),
  );
  return {
    result,
    type: (text) => act(async () => result.current.form.setValue('packages', text, { shouldDirty: true })),
    submit: () => act(() => result.current.submit()),
    error: (name) => result.current.form.getFieldState(name).error?.message,
  };
}

test.each([
  ['', 'This is required.'],
  ['twenty', 'Enter a number.'],
  ['2,5', 'Enter a whole number.'],
  ['0', 'Must be at least 1.'],
])('"%s" is refused beside its field, and nothing is sent', async (text, message) => {
  const form = openForm();
  await form.type(text);
  await form.submit();
  expect(form.error('packages')).toBe(message);
  expect(send).not.toHaveBeenCalled();
});

test('two taps send once, with the text read as a number', async () => {
  const { result, type } = openForm();
  await type('1 200');
  await act(() => Promise.all([result.current.submit(), result.current.submit()]));
  expect(send.mock.calls.map(([body]) => body)).toEqual([
    { offerId: 'o1', packages: 1200, deliveryDate: '2027-01-12' },
  ]);
});

test('a body keeps its key until it has gone through', async () => {
  const form = openForm();
  const timeout = new ApiError({ code: 'timeout' });
  send.mockRejectedValueOnce(timeout).mockRejectedValueOnce(timeout);
  for (const packages of ['20', '30', '20', '20']) {
    await form.type(packages);
    await form.submit();
  }
  const [first, changed, retried, next] = send.mock.calls.map(([, request]) => request.idempotencyKey);
  expect(retried).toBe(first);
  expect(new Set([first, changed, next]).size).toBe(3);
});

test.each([
  [{ code: 'quantity_unavailable' }, 'Quantity no longer available.', undefined],
  [
    { code: 'invalid_input', fieldIssues: { packages: { code: 'above_maximum', params: { max: 5000 } } } },
    'Must be at most 5,000.',
    undefined,
  ],
  [
    { code: 'invalid_input', fieldIssues: { offerId: { code: 'offer_unavailable' } } },
    undefined,
    'This offer is no longer on the market.',
  ],
  [{ code: 'server_error' }, undefined, 'Something went wrong on the server. Try again.'],
])('the refusal %j is shown in its place, and the input is kept', async (refusal, besideField, message) => {
  const form = openForm();
  send.mockRejectedValue(new ApiError(refusal));
  await form.type('60');
  await form.submit();
  expect([form.error('packages'), form.result.current.message]).toEqual([besideField, message]);
  expect(form.result.current.form.getValues('packages')).toBe('60');
});
