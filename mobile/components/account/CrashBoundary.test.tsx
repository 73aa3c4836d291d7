import { fireEvent, render, screen } from '@testing-library/react-native';
import { Body } from '@/components/kit';
import { reportCrash } from '@/platform/crash-reports';
import { ThemeProvider } from '@/theme/ThemeProvider';
import { CrashBoundary } from './CrashBoundary';

jest.mock('@/platform/crash-reports');

let fault = new Error('broken');
function Fragile() {
  if (fault) throw fault;
  return <Body>Bookings</Body>;
}

test('a crash is reported, and the screen can be tried again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  render(
    <CrashBoundary>
      <Fragile />
    </CrashBoundary>,
    { wrapper: ThemeProvider }
  );
  await screen.findByText('This screen stopped working');
  expect(reportCrash).toHaveBeenCalledWith(fault);

  fault = null;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.getByText('Bookings')).toBeOnTheScreen();
});
