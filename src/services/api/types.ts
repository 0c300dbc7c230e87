import type { components, operations } from './schema.gen';

/** The schemas of the API contract, by name. */
export type Schemas = components['schemas'];

/** The query parameters of an operation, without those that select a page. */
export type QueryParams<Operation extends keyof operations> = Omit<
  NonNullable<operations[Operation]['parameters']['query']>,
  'cursor' | 'limit'
>;

export type Booking = Schemas['Booking'];
export type BookingStatus = Schemas['BookingStatus'];
export type Dashboard = Schemas['Dashboard'];
export type ExpectedGuest = Schemas['ExpectedGuest'];
export type FieldError = Schemas['FieldError'];
export type FieldErrorCode = Schemas['FieldErrorCode'];
export type Frequency = Schemas['Frequency'];
export type Person = Schemas['Person'];
export type Purpose = Schemas['Purpose'];
export type Report = Schemas['Report'];
export type Role = Schemas['Role'];
export type RollCallEntry = Schemas['RollCallEntry'];
export type Room = Schemas['Room'];
export type RoomSchedule = Schemas['RoomSchedule'];
export type ServerClock = Schemas['ServerClock'];
export type Session = Schemas['Session'];
export type Slot = Schemas['Slot'];
export type TimeRange = Schemas['TimeRange'];
export type Topic = Schemas['Topic'];
export type User = Schemas['User'];
export type Visit = Schemas['Visit'];
export type VisitDetail = Schemas['VisitDetail'];
export type Visitor = Schemas['Visitor'];

export type VisitFilters = QueryParams<'listVisits'>;
export type DateRange = QueryParams<'getReport'>;

/** The purpose filter and report label that stand for every free-text purpose. */
export const OTHER_PURPOSE = 'Other';
