import { getControl, renderApp, tapControls } from '@/__tests__/support/app';
import { createProgram } from '@/__tests__/support/builders';
import { createFakeServices, TODAY } from '@/dev/fakes/services';

test('after a render error, Restart returns to Home with the progress kept', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const services = await createFakeServices({ program: createProgram(30), sessionDates: [TODAY] });
  const getDay = jest.spyOn(services.program, 'getDay').mockImplementation(() => {
    throw new Error('Simulated render error');
  });
  await renderApp(services);
  getDay.mockRestore();

  await tapControls('Restart');

  expect(getControl('Continue Day 2')).toBeOnTheScreen();
});
