import moment from 'moment';
import 'moment/locale/bn';
import 'moment/locale/es';
import 'moment/locale/hi';

// These locales would write their own digits, and a day period that calls 10:00 "afternoon".
const { meridiem, postformat } = moment.localeData('en');
moment.updateLocale('bn', { meridiem, postformat });
moment.updateLocale('hi', { meridiem, postformat });

// Loading or updating a locale makes it the global one, which formats day keys.
moment.locale('en');
