import { podCalls } from '@lorrybook/domain/pods/calls';
import { tripCalls } from '@lorrybook/domain/trips/calls';
import { writeFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { Firm } from '../testing/firm';
import { testServer } from '../testing/test-server';
import { arriveTrip, deliver, endTrip, planTrip, startTrip } from '../testing/trips';

const server = await testServer();

test('a driver takes a trip from start to end', async () => {
  const firm = await Firm.open(server);
  const driver = await firm.hire('driver');
  const parcel = await firm.book();
  const trip = await planTrip(firm, [parcel], { driverMemberId: driver.member.id });
  await startTrip(driver, trip);
  await arriveTrip(driver, trip);
  await deliver(driver, parcel, {receiverName: 'श्री गणेश ட்ரேடர்ஸ் محمد عمران خان', remark:'ক্ষতিগ্রস্ত বাক্স ਸ੍ਰੀ ਗੁਰਪ੍ਰੀਤ ਸਿੰਘ શ્રી કૃષ્ણ ଶ୍ରୀ ଜଗନ୍ନାଥ శ్రీ వెంకటేశ్వర ಶ್ರೀ ಲಕ್ಷ್ಮಿ ശ്രീ കൃഷ്ണൻ ᱥᱟᱱᱛᱟᱲᱤ ꯃꯤꯇꯩ <img src=x> ₹500 😀', shortCount: 1, collectedPaise: 105000});
  expect(await endTrip(driver, trip)).toMatchObject({ status: 'completed', deliveredCount: 1 });
  expect((await driver.send(tripCalls.list, { query: {} })).items).toMatchObject([{ id: trip.id, weightKg: 30 }]);
  writeFileSync('/tmp/shots/trips/pod.pdf', await firm.admin.send(podCalls.pdf, {params: {id: parcel.id}}) as Buffer);
  expect((await fetch(`${server.url}/openapi.json`)).status).toBe(200)
});
