package apperror

// Code identifies a kind of failure. The values are the ProblemCode enum of the API contract.
type Code string

// Failure codes.
const (
	ValidationFailed       Code = "validation_failed"
	MalformedRequest       Code = "malformed_request"
	InvalidCredentials     Code = "invalid_credentials"
	Unauthenticated        Code = "unauthenticated"
	Forbidden              Code = "forbidden"
	PasswordChangeRequired Code = "password_change_required"
	NotOrganizer           Code = "not_organizer"
	NotFound               Code = "not_found"
	MethodNotAllowed       Code = "method_not_allowed"
	PayloadTooLarge        Code = "payload_too_large"
	RateLimited            Code = "rate_limited"
	LastHRUser             Code = "last_hr_user"
	PhoneInUse             Code = "phone_in_use"
	VisitorExists          Code = "visitor_exists"
	VisitorAnonymized      Code = "visitor_anonymized"
	AlreadyClockedOut      Code = "already_clocked_out"
	MissedClockOut         Code = "missed_clock_out"
	GuestAlreadyArrived    Code = "guest_already_arrived"
	SlotTaken              Code = "slot_taken"
	SeriesDatesTaken       Code = "series_dates_taken"
	BookingClosed          Code = "booking_closed"
	BookingNotOngoing      Code = "booking_not_ongoing"
	BookingChanged         Code = "booking_changed"
	ExportTooLarge         Code = "export_too_large"
	NotImplemented         Code = "not_implemented"
	Unavailable            Code = "unavailable"
	Internal               Code = "internal"
)

// FieldCode identifies why a field is invalid. The values are the FieldErrorCode enum of the API contract.
type FieldCode string

// Field codes.
const (
	Required         FieldCode = "required"
	Invalid          FieldCode = "invalid"
	TooShort         FieldCode = "too_short"
	TooLong          FieldCode = "too_long"
	TooSmall         FieldCode = "too_small"
	TooLarge         FieldCode = "too_large"
	TooMany          FieldCode = "too_many"
	InvalidEmail     FieldCode = "invalid_email"
	InvalidPhone     FieldCode = "invalid_phone"
	Duplicate        FieldCode = "duplicate"
	Reserved         FieldCode = "reserved"
	Unknown          FieldCode = "unknown"
	Inactive         FieldCode = "inactive"
	Incorrect        FieldCode = "incorrect"
	Unchanged        FieldCode = "unchanged"
	BeforeClockIn    FieldCode = "before_clock_in"
	InFuture         FieldCode = "in_future"
	InPast           FieldCode = "in_past"
	OffGrid          FieldCode = "off_grid"
	TooFarAhead      FieldCode = "too_far_ahead"
	BeforeStart      FieldCode = "before_start"
	RangeTooLong     FieldCode = "range_too_long"
	UnsupportedImage FieldCode = "unsupported_image"
	TooManyPixels    FieldCode = "too_many_pixels"
	UnreadableFile   FieldCode = "unreadable_file"
	MissingColumn    FieldCode = "missing_column"
	DuplicateColumn  FieldCode = "duplicate_column"
)
