import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { launchApp, tapControls } from '@/__tests__/support/app';

test('with a screen reader on, a toast is both shown and announced', async () => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(true);
  await launchApp();

  await tapControls('Day 5, pending, locked');

  expect(screen.getByText('Finish Day 1 first')).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Finish Day 1 first');
});
