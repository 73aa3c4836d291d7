import { labelOf } from './job-labels';

// Phones hold values like these across updates of the app. Never edit them: add a new case.
test.each([
  ['"Booking for Shah Traders to Pune"', 'Booking for Shah Traders to Pune'],
  ['{"code":"booking","consignor":"Shah","city":"Pune"}', 'Booking for Shah to Pune'],
  ['{"code":"party","name":"Shah"}', 'New party Shah'],
  ['{"code":"start","vehicleNo":"MH12"}', 'MH12: Start Trip'],
  ['{"code":"arrive","vehicleNo":"MH12","city":"Pune"}', 'MH12: arrived at Pune'],
  ['{"code":"attempt","vehicleNo":"MH12","number":"P-1"}', 'MH12: could not deliver P-1'],
  [
    '{"code":"unload","vehicleNo":"MH12","count":2,"towns":["Pune"]}',
    'MH12: took off 2 consignments to Pune',
  ],
  ['{"code":"end","vehicleNo":"MH12"}', 'MH12: End Trip'],
  ['{"code":"proof","number":"P-1"}', 'Proof of delivery for P-1'],
  ['{"code":"check_in","city":"Pune"}', 'Now at Pune'],
])('the stored label %s is put into words', (stored, words) => {
  expect(labelOf({ label: JSON.parse(stored) })).toBe(words);
});
