import accounts from '../../dev/accounts.json' with { type: 'json' };
import type {
  Booking,
  Room,
  Schemas,
  Visit,
  Visitor,
} from '../../src/services/api/types.ts';

/** A 1×1 white PNG. */
export const SAMPLE_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAAAAAA6fptVAAAACklEQVR4nGP4DwABAQEAsTj2FAAAAABJRU5ErkJggg==',
  'base64',
);

/** The office date at the servers' default start time. */
export const TODAY = '2027-01-08';

export type LoginName = keyof typeof accounts;

/** Arranges and reads test data through the API, as a signed-in user. */
export class ApiClient {
  readonly apiUrl: string;
  readonly session: Schemas['LoginResult'];

  private constructor(apiUrl: string, session: Schemas['LoginResult']) {
    this.apiUrl = apiUrl;
    this.session = session;
  }

  static async signIn(apiUrl: string, loginName: LoginName) {
    const { email, password } = accounts[loginName];
    const response = await fetch(`${apiUrl}/auth/login`, {
      method: 'POST',
      body: toJsonBlob({ email, password }),
    });
    return new ApiClient(apiUrl, await readSuccessBody(response));
  }

  sendRequest(method: string, path: string, body?: object): Promise<Response> {
    return fetch(this.apiUrl + path, {
      method,
      headers: { Authorization: `Bearer ${this.session.token}` },
      body: body instanceof FormData ? body : body && toJsonBlob(body),
    });
  }

  /** Returns the JSON body, and throws unless the request succeeds. */
  async requestJson<Body>(
    method: string,
    path: string,
    body?: object,
  ): Promise<Body> {
    return readSuccessBody(await this.sendRequest(method, path, body));
  }

  createVisitor(fields: Partial<Schemas['CreateVisitorRequest']> = {}) {
    const defaults = {
      name: 'Meera Iyer',
      phone: '+44 7700 900123',
      company: 'Northwind',
      idType: 'passport',
      idNumber: 'X0004821',
    };
    return this.requestJson<Visitor>('POST', '/visitors', {
      ...defaults,
      ...fields,
    });
  }

  /** Checks in the given visitor, or a new Meera Iyer, with the signed-in user as host. */
  async createVisit(fields: Partial<Schemas['CreateVisitRequest']> = {}) {
    const form = new FormData();
    form.append('file', new Blob([SAMPLE_PNG]));
    return this.requestJson<Visit>('POST', '/visits', {
      visitorId: fields.visitorId ?? (await this.createVisitor()).id,
      signaturePath:
        fields.signaturePath ??
        (
          await this.requestJson<Schemas['UploadedFile']>(
            'POST',
            '/files',
            form,
          )
        ).path,
      purpose: 'Meeting',
      hostId: this.session.user.id,
      department: this.session.user.department,
      partySize: 1,
      ...fields,
    });
  }

  createRoom(fields: Partial<Schemas['CreateRoomRequest']> = {}) {
    return this.requestJson<Room>('POST', '/rooms', {
      name: 'Boardroom',
      capacity: 12,
      slotMinutes: 60,
      ...fields,
    });
  }

  /** Books 14:00–15:00 today unless the fields say otherwise. */
  createBooking(
    roomId: string,
    fields: Partial<Schemas['CreateBookingRequest']> = {},
  ) {
    const defaults = {
      roomId,
      date: TODAY,
      startMin: 840,
      endMin: 900,
      title: 'Design review',
    };
    return this.requestJson<Booking>('POST', '/bookings', {
      ...defaults,
      ...fields,
    });
  }
}

function toJsonBlob(body: object): Blob {
  return new Blob([JSON.stringify(body)], { type: 'application/json' });
}

async function readSuccessBody<Body>(response: Response): Promise<Body> {
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${response.url} returned ${response.status}: ${text}`);
  }
  return JSON.parse(text || 'null');
}
