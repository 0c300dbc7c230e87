import { hide } from 'react-native-bootsplash';
import { splashScreen } from './splashScreen';

jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));

test('hides the splash screen with a fade', async () => {
  await splashScreen.hideSplashScreen();

  expect(hide).toHaveBeenCalledWith({ fade: true });
});
