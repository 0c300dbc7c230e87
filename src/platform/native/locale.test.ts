import { getLocales } from 'react-native-localize';
import { locale } from './locale';

jest.mock('react-native-localize', () => ({ getLocales: jest.fn() }));

test('returns language codes without regions, in order of preference', () => {
  jest.mocked(getLocales).mockReturnValue([
    {
      languageTag: 'hi-IN',
      languageCode: 'hi',
      countryCode: 'IN',
      isRTL: false,
    },
    {
      languageTag: 'en-GB',
      languageCode: 'en',
      countryCode: 'GB',
      isRTL: false,
    },
  ]);

  expect(locale.getLanguageCodes()).toEqual(['hi', 'en']);
});
