import { act, renderHook } from '@testing-library/react-native';
import { afterTopModal, useModalTurn } from './modal-turns.ios';

jest.useFakeTimers();
const letTimePass = () => act(() => jest.runOnlyPendingTimers());

function openModal(depth: number) {
  const modal = renderHook((wanted: boolean) => useModalTurn(wanted, depth), {
    initialProps: true,
  });
  return {
    ...modal,
    isVisible: () => modal.result.current.visible,
    report: () => act(() => modal.result.current.onChanged?.()),
  };
}

beforeEach(letTimePass);

test('a modal that takes the place of another waits for it to go', () => {
  const first = openModal(0);
  first.report();
  const second = openModal(0);
  expect([first.isVisible(), second.isVisible()]).toEqual([true, false]);
  first.unmount();
  expect(second.isVisible()).toBe(false);
  letTimePass();
  expect(second.isVisible()).toBe(true);
});

test('two stacked modals show from the lower up, and hide from the upper down', () => {
  const [lower, upper] = [openModal(0), openModal(1)];
  const visible = () => [lower.isVisible(), upper.isVisible()];
  expect(visible()).toEqual([true, false]);
  lower.report();
  expect(visible()).toEqual([true, true]);
  upper.report();

  lower.rerender(false);
  upper.rerender(false);
  expect(visible()).toEqual([true, false]);
  upper.report();
  expect(visible()).toEqual([false, false]);
});

test('the modal under one that is closing is closed after it', () => {
  openModal(0).report();
  const upper = openModal(1);
  const closeLower = jest.fn();
  afterTopModal(closeLower);
  upper.report();
  upper.unmount();
  expect(closeLower).not.toHaveBeenCalled();
  letTimePass();
  expect(closeLower).toHaveBeenCalledTimes(1);
});
