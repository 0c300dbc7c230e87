import type { ExpectedGuest } from '../../services/api/types';
import { getTimeStatus, type OfficeTime } from '../../services/time/officeTime';

export function hasMeetingEnded(
  guest: ExpectedGuest,
  now: OfficeTime,
): boolean {
  return getTimeStatus(guest.date, guest, now) === 'past';
}

/** Moves the guests of ended meetings to the end, so that they do not hide those who are due next. */
export function sortGuests(
  guests: ExpectedGuest[],
  now: OfficeTime,
): ExpectedGuest[] {
  return [
    ...guests.filter(guest => !hasMeetingEnded(guest, now)),
    ...guests.filter(guest => hasMeetingEnded(guest, now)),
  ];
}

/** Returns the guests whose name, company or host contains `searchTerm`. */
export function filterGuests(
  guests: ExpectedGuest[],
  searchTerm: string,
): ExpectedGuest[] {
  const normalizedTerm = normalizeText(searchTerm);
  return guests.filter(({ name, company = '', host }) =>
    [name, company, host.displayName].some(text =>
      normalizeText(text).includes(normalizedTerm),
    ),
  );
}

/** Removes letter case, Latin accents and apostrophes. */
function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();
}
