import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { queryClient } from '@/api/query-client';
import { mayReach } from '@/navigation/reach';
import { ROUTES } from '@/navigation/routes';
import { reportCrash } from '@/platform/crash-reports';
import { App } from './App';

const mockMe = {
  user: { id: 'u1', email: 'meera@example.com' },
  member: { id: 'm1', name: 'Meera Joshi', email: 'meera@example.com', role: 'admin' },
  company: {
    id: 'c1',
    name: 'Sahyadri Roadlines',
    gstin: '27ZZZCR1001A1ZL',
    address: 'Nigdi, Pune',
    invoicePrefix: 'INV',
    taxRatePct: 5,
    taxTreatment: 'forward',
    autoInvoice: 'draft',
    forwardChargeSince: null,
    transitDays: 3,
    dueDays: 30,
    customFields: [],
    mutedNotifications: [],
  },
  branch: { id: 'b1', name: 'Pune', code: 'PUN', city: 'Pune', stateCode: '27' },
  invites: [],
  publicUrl: 'https://lorrybook.example',
};

jest.mock('expo-secure-store', () => ({
  getItemAsync: async () => JSON.stringify({ email: mockMe.user.email, token: 'token' }),
}));
jest.mock('expo-camera', () => {
  const ask = async () => ({ granted: true });
  return {
    CameraView: 'CameraView',
    useCameraPermissions: () => [{ granted: true }, ask],
  };
});
jest.mock('expo-linking', () => ({ createURL: () => 'lorrybook://' }));
jest.mock('@/platform/crash-reports');
jest.mock('@/platform/alerts', () => ({
  alertsAllowed: async () => false,
  onAlertTap() {},
  clearAlerts() {},
}));
// There is no connection to hold, so its place is used to reach the navigator.
jest.mock('@/components/tracking/LiveUpdates', () => ({
  LiveUpdates: () => {
    mockApp.nav = require('@/navigation/useNav').useNav();
    return null;
  },
}));

const mockApp = {};
const patiently = { timeout: 30_000 };
const press = async (role, name) =>
  fireEvent.press(await screen.findByRole(role, { name }, patiently));

/** Text outside a `Text` crashes a phone, though a browser draws it. */
const strayText = (node) =>
  node.type === 'Text'
    ? []
    : node.children.flatMap((child) =>
        typeof child === 'string' ? [child] : strayText(child)
      );

beforeEach(async () => {
  // Expo warns that this is not a development build.
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  global.fetch = () => Promise.reject(new TypeError('Network request failed'));
  await AsyncStorage.setItem('me', JSON.stringify(mockMe));
  render(<App />);
  await screen.findByRole('tab', { name: 'More' }, patiently);
});
afterAll(() => queryClient.clear());

test("the phone's build opens a saved session with no signal, and finds its way around", async () => {
  await press('tab', 'More');
  await press('button', 'Settings');
  await press('button', /Company details/);
  expect(await screen.findByDisplayValue('27ZZZCR1001A1ZL')).toBeOnTheScreen();
  await press('button', 'Close');
  await press('button', 'Back');
  expect(screen.getByRole('heading', { name: 'More' })).toBeOnTheScreen();
});

test("every screen that an admin reaches draws with the phone's own modules", async () => {
  const params = { id: 'x', partyId: 'x', consignmentId: 'x', consignmentIds: ['x'] };
  for (const [name, { access }] of Object.entries(ROUTES)) {
    if (!mayReach(mockMe, access)) continue;
    await act(async () => mockApp.nav.replace(name, params));
    expect([name, reportCrash.mock.calls, strayText(screen.root)]).toEqual([
      name,
      [],
      [],
    ]);
  }
}, 240_000);
