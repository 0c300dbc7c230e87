import {
  emailSchema,
  newPasswordSchema,
  phoneSchema,
  shortTextSchema,
} from './fieldSchemas';

function getFirstMessage(schema, text) {
  return schema.safeParse(text).error?.issues[0].message;
}

test('requires more than whitespace', () => {
  expect(getFirstMessage(shortTextSchema, '  ')).toBe('Required');
});

test('counts an emoji as one character', () => {
  expect(getFirstMessage(shortTextSchema, '😀'.repeat(200))).toBeUndefined();
});

test('names the limit of a text that is too long', () => {
  expect(getFirstMessage(shortTextSchema, 'x'.repeat(201))).toBe(
    'Use at most 200 characters',
  );
});

test.each([
  ["o'dalaigh@pike.example", true],
  ['meera@northwind', false],
  ['meera iyer@northwind.example', false],
])('email %s is valid: %s', (email, expected) => {
  expect(emailSchema.safeParse(email).success).toBe(expected);
});

test.each([
  ['+44 (0)7700 900-123', true],
  ['\u202a+44 7700 900123\u202c', true],
  ['123456', false],
  ['1234567890123456', false],
  ['call 5550123', false],
])('phone %s is valid: %s', (phone, expected) => {
  expect(phoneSchema.safeParse(phone).success).toBe(expected);
});

test('limits a new password in bytes', () => {
  expect(getFirstMessage(newPasswordSchema, 'क'.repeat(25))).toBe(
    'This password is too long',
  );
});
