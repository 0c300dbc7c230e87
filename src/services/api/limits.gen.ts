// Generated from server/api/openapi.yaml by `npm run generate`. Do not edit.

export const limits = {
  "ShortText": {
    "minLength": 1,
    "maxLength": 200
  },
  "OptionalShortText": {
    "maxLength": 200
  },
  "LongText": {
    "maxLength": 5000
  },
  "Email": {
    "minLength": 1,
    "maxLength": 254
  },
  "OptionalEmail": {
    "maxLength": 254
  },
  "Phone": {
    "minLength": 1,
    "maxLength": 40
  },
  "OptionalPhone": {
    "maxLength": 40
  },
  "Password": {
    "minLength": 1
  },
  "NewPassword": {
    "minLength": 10,
    "maxLength": 72
  },
  "MinuteOfDay": {
    "minimum": 0,
    "maximum": 1440
  },
  "PartySize": {
    "minimum": 1,
    "maximum": 50
  },
  "Capacity": {
    "minimum": 1,
    "maximum": 500
  },
  "SlotMinutes": {
    "minimum": 15,
    "maximum": 240
  },
  "DurationMinutes": {
    "minimum": 15,
    "maximum": 480
  },
  "PageSize": {
    "minimum": 1,
    "maximum": 100
  }
} as const;
