const MIN_PHONE_DIGITS = 7;
const MAX_PHONE_DIGITS = 15;
// A number copied from a contact can hold Unicode dashes and direction marks.
const PHONE_PATTERN =
  /^[\d+()./ \u00a0\u200e\u200f\u2010-\u2015\u202a-\u202f-]+$/;

export function getPhoneDigits(phone: string): string {
  return phone.replace(/\D/g, '');
}

/** Reports whether `text` is 7 to 15 digits with optional phone punctuation. */
export function isPhoneNumber(text: string): boolean {
  const digitCount = getPhoneDigits(text).length;
  return (
    PHONE_PATTERN.test(text) &&
    digitCount >= MIN_PHONE_DIGITS &&
    digitCount <= MAX_PHONE_DIGITS
  );
}

/** Returns a tel: URL. The "(0)" of an international spelling is not dialed. */
export function buildPhoneUrl(phone: string): string {
  const dialedText = phone.includes('+') ? phone.replace('(0)', '') : phone;
  return `tel:${dialedText.replace(/[^\d+]/g, '')}`;
}
