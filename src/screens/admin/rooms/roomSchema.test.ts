import { roomSchema } from './roomSchema';

const { capacity, slotMinutes } = roomSchema.shape;

it.each([
  ['1', 1],
  [' 500 ', 500],
])('parses the capacity %j', (text, expected) => {
  expect(capacity.parse(text)).toBe(expected);
});

it.each(['', '14', '241', '22.5', '1e2', '-30'])(
  'rejects slotMinutes %j and names the range',
  text => {
    expect(slotMinutes.safeParse(text).error?.issues).toMatchObject([
      { message: 'Enter a whole number from 15 to 240' },
    ]);
  },
);
