import {
  getLocales,
  getTimeZone,
  uses24HourClock,
} from 'react-native-localize';
import type { Locale } from '../types';

export const locale: Locale = {
  getLanguageCodes: () => getLocales().map(({ languageCode }) => languageCode),
  getTimeZone,
  uses24HourClock,
};
