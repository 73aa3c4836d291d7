import { TabRouter } from '@react-navigation/native';
import { rootFor } from './reach';
import { trailRouter } from './trail-router';

const TAB_OF = {
  BookingDetail: 'Bookings',
  BookingForm: 'Bookings',
  TripDetail: 'Trips',
};
const ROOTS = ['Bookings', 'Trips', 'More'];
const options = {
  routeNames: [...ROOTS, ...Object.keys(TAB_OF)],
  routeParamList: {},
  routeGetIdList: {},
};
const tabs = TabRouter({ backBehavior: 'fullHistory' });
const router = {
  ...tabs,
  ...trailRouter(tabs, (name) => rootFor(name, TAB_OF[name], ROOTS)),
};

const go = (name, id) => ({ type: 'NAVIGATE', payload: { name, params: id && { id } } });
const replace = (name, id) => ({ ...go(name, id), type: 'REPLACE' });
const back = { type: 'GO_BACK' };
const after = (actions, from = router.getInitialState(options)) =>
  actions.reduce(
    (state, action) => router.getStateForAction(state, action, options),
    from
  );
const trail = ({ history }) =>
  history.map(({ name, params }) => name + (params?.id ?? ''));
const shown = ({ routes, index }) => routes[index];

test('Back retraces a trail across tabs, to the same visit with the same params', () => {
  const first = after([go('BookingDetail', '1')]);
  const deep = after([go('TripDetail', '7'), go('BookingDetail', '2')], first);
  expect(trail(deep)).toEqual([
    'Bookings',
    'BookingDetail1',
    'TripDetail7',
    'BookingDetail2',
  ]);
  expect(shown(deep).key).not.toBe(shown(first).key);
  expect(shown(after([back, back], deep))).toEqual(shown(first));
});

test('a form that is opened again is a new visit, and the old one is gone', () => {
  const first = after([go('BookingForm')]);
  const closed = after([back], first);
  expect(closed.routes.map(({ key }) => key)).not.toContain(shown(first).key);
  expect(shown(after([go('BookingForm')], closed)).key).not.toBe(shown(first).key);
});

test('a saved form is replaced, or gives way to the booking that it was opened from', () => {
  expect(trail(after([go('BookingForm'), replace('BookingDetail', '1')]))).toEqual([
    'Bookings',
    'BookingDetail1',
  ]);
  const booking = after([go('BookingDetail', '1')]);
  const saved = after([go('BookingForm'), replace('BookingDetail', '1')], booking);
  expect(saved.history).toEqual(booking.history);
});

test('a tab ends the trail but keeps its own list mounted', () => {
  const trips = after([go('Trips')]);
  const again = after([go('TripDetail', '7'), go('More'), go('Trips')], trips);
  expect(trail(again)).toEqual(['Bookings', 'Trips']);
  expect(shown(again).key).toBe(shown(trips).key);
  expect(after([back, back], again)).toBeNull();
});

test('a deep link has its tab behind it, and one to a forbidden screen opens the first tab', () => {
  const open = (name) =>
    router.getRehydratedState({ routes: [{ name, params: { id: '7' } }] }, options);
  expect(trail(open('TripDetail'))).toEqual(['Trips', 'TripDetail7']);
  expect(trail(open('Settings'))).toEqual(['Bookings']);
  expect(after([go('Settings')])).toBeNull();
});
