import { selectionAsync } from 'expo-haptics';

import { launchApp } from '@/testing/launch-app';
import { pressText } from '@/testing/user-actions';

jest.mock('expo-haptics');

it('gives haptic feedback when a tab is pressed', async () => {
  await launchApp();

  await pressText('Services');

  expect(selectionAsync).toHaveBeenCalledTimes(1);
});
