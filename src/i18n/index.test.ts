import { i18n } from '.';

test.each([
  ['en', 123_456, '123,456 rows'],
  ['es', 1, '1 fila'],
  ['es', 123_456, '123.456 filas'],
  ['es', 1_000_000, '1.000.000 de filas'],
  ['hi', 0, '0 पंक्ति'],
  ['hi', 123_456, '1,23,456 पंक्तियाँ'],
  ['bn', 123_456, '1,23,456টি সারি'],
])('in %s writes the count %i as %s', (language, count, expected) => {
  expect(i18n.t('admin.import.rowCount', { lng: language, count })).toBe(
    expected,
  );
});
