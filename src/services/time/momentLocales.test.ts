import moment from 'moment';
import './momentLocales';

test('keeps English as the global locale', () => {
  expect(moment.locale()).toBe('en');
});
