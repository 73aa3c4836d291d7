import { MemoryPushChannel } from '@lorrybook/domain/notifications/push-channel';
import * as Notifications from 'expo-notifications';
import { storeDeviceToken } from '@/actions/notifications';
import { fetchNewest } from '@/api/notifications';
import { onAlertTap } from '@/platform/alerts';
import { feedLivePushes, livePushChannel } from './live-channel';
import { startPushes, usePushes } from './pushes';

jest.mock('@/api/notifications', () => ({
  fetchNewest: jest.fn(),
}));
jest.mock('@/actions/notifications', () => ({ storeDeviceToken: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({ granted: false, status: 'denied' })),
  requestPermissionsAsync: jest.fn(async () => ({ granted: false, status: 'denied' })),
  scheduleNotificationAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
}));
jest.useFakeTimers();
beforeEach(jest.clearAllMocks);

const message = (id) => ({
  id,
  event: 'trip_assigned',
  title: 'New trip',
  body: 'MH12AB1234 to Mumbai',
  subject: 'trip',
  subjectId: 'trip-1',
  at: '2027-01-06T04:30:00.000Z',
});
const raised = () =>
  Notifications.scheduleNotificationAsync.mock.calls.map(
    ([{ identifier }]) => identifier
  );
const settle = () => jest.advanceTimersByTimeAsync(5_000);

test('the token is stored and queued pushes are raised in order, until sign-out', async () => {
  const channel = new MemoryPushChannel('token-1');
  channel.push(message('early'));
  const stop = startPushes(channel);
  await settle();
  channel.push(message('later'));
  stop();
  channel.push(message('after sign-out'));

  expect(storeDeviceToken).toHaveBeenCalledWith('token-1');
  expect(raised()).toEqual(['early', 'later']);
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test('a refused registration stores and raises nothing', async () => {
  const channel = new MemoryPushChannel(null);
  const stop = startPushes(channel);
  await settle();
  channel.push(message('unwanted'));
  stop();

  expect(usePushes.getState().refused).toBe(true);
  expect(storeDeviceToken).not.toHaveBeenCalled();
  expect(raised()).toEqual([]);
});

test('the phone is asked once, though Android says "denied" before it has been', async () => {
  expect(await livePushChannel.register()).toBeNull();
  expect(await livePushChannel.register()).toBeNull();
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test("the live channel delivers what was announced, and not the member's own doing", async () => {
  const heard = [];
  const stop = livePushChannel.onMessage(({ id }) => heard.push(id));
  fetchNewest.mockResolvedValue([
    { ...message('second'), read: false },
    { ...message('own'), read: true },
    { ...message('first'), read: false },
    { ...message('yesterday'), read: false },
  ]);
  feedLivePushes(['first', 'own', 'second'].map((id) => ({ topic: 'notification', id })));
  await settle();
  stop();
  expect(heard).toEqual(['first', 'second']);
});

test('the tap that opened the app is heard, and then forgotten', () => {
  const content = { data: message('tapped') };
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content } },
  });
  const listener = jest.fn();
  onAlertTap(listener);
  expect(listener).toHaveBeenCalledWith(message('tapped'));
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
