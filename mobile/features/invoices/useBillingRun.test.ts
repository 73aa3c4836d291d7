import { act, renderHook } from '@testing-library/react-native';
import { send } from '@/api/client';
import { useBillingRun } from './useBillingRun';

jest.mock('@/api/client', () => ({ send: jest.fn() }));

test('a run adds up its steps, stops after the one in flight, and goes on from there', async () => {
  const answers: ((step: object) => void)[] = [];
  jest
    .mocked(send)
    .mockImplementation(() => new Promise((resolve) => answers.push(resolve)));
  const answer = (done: boolean) =>
    act(async () =>
      answers.at(-1)?.({ invoiceCount: 50, consignmentCount: 1000, totalPaise: 7, done })
    );
  const { result } = renderHook(() => useBillingRun({}));

  act(() => void result.current.start());
  await answer(false);
  act(() => result.current.stop());
  await answer(false);
  expect(result.current).toMatchObject({
    state: 'stopped',
    billed: { consignmentCount: 2000 },
  });
  expect(answers).toHaveLength(2);

  act(() => void result.current.start());
  await answer(true);
  expect(result.current).toMatchObject({
    state: 'done',
    billed: { invoiceCount: 150, totalPaise: 21 },
  });
});
