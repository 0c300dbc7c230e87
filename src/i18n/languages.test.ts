import { findSupportedLanguage } from './languages';

test('returns the first supported language code', () => {
  expect(findSupportedLanguage(['fr', 'bn', 'en'])).toBe('bn');
});

test('returns English when no language code is supported', () => {
  expect(findSupportedLanguage(['fr', 'de'])).toBe('en');
});
