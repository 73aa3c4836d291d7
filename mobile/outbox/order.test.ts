import { tripCalls } from '@lorrybook/domain/trips/calls';
import type { StoredJob } from './job';
import { dependantsOf, parkedJobs, readyJobs } from './order';

const job = (id: string, details: Partial<StoredJob> = {}) =>
  ({ id, line: 'trips', needs: [], state: 'waiting', ...details }) as StoredJob;
const photo = { photo: 'photo.jpg' };
const ready = (...jobs: StoredJob[]) => readyJobs(jobs).map(({ id }) => id);

test('only the first job of each line is ready', () => {
  expect(ready(job('start'), job('arrive'), job('book', { line: 'bookings' }))).toEqual([
    'start',
    'book',
  ]);
});

test('an upload waits for the steps before it, and for earlier uploads', () => {
  expect(ready(job('arrive'), job('pod', { files: photo }))).toEqual(['arrive']);
  expect(ready(job('pod1', { files: photo }), job('pod2', { files: photo }))).toEqual([
    'pod1',
  ]);
});

test('a step passes an upload unless it asks to wait', () => {
  const pod = job('pod', { files: photo });
  expect(ready(pod, job('arrive'))).toEqual(['pod', 'arrive']);
  expect(ready(pod, job('end', { afterUploads: true }), job('next start'))).toEqual([
    'pod',
  ]);
});

test('a refused job parks all that need it, and nothing else', () => {
  const jobs = [
    job('party', { state: 'refused' }),
    job('booking', { needs: ['party'] }),
    job('receipt', { needs: ['booking'] }),
    job('other'),
  ];
  expect(ready(...jobs)).toEqual(['other']);
  expect(parkedJobs(jobs).get('receipt')?.id).toBe('party');
});

test('a party added while fixing a booking goes ahead of that booking', () => {
  expect(ready(job('booking', { needs: ['party'] }), job('party'))).toEqual(['party']);
});

test('a need that was sent or discarded holds nothing up', () => {
  expect(
    ready(job('party', { state: 'sent' }), job('booking', { needs: ['party', 'gone'] }))
  ).toEqual(['booking']);
});

test('a Start’s dependants are all that needs it, and the rest of its trip', () => {
  const on = (id: string) => ({ call: tripCalls.arrive, input: { params: { id } } });
  const start = job('start', { ...on('t1'), call: tripCalls.start });
  const jobs = [
    start,
    job('town', on('t1')),
    job('pod', { ...on('c1'), needs: ['start'] }),
    job('other', on('t2')),
  ];
  expect(dependantsOf(jobs, start).map(({ id }) => id)).toEqual(['town', 'pod']);
});
