// Generated from server/api/openapi.yaml by `npm run generate`. Do not edit.

export interface paths {
    "/healthz": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Check that the server is reachable */
        get: operations["getHealth"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        /** Check that the server is reachable */
        head: operations["headHealth"];
        patch?: never;
        trace?: never;
    };
    "/events": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Stream changes
         * @description Sends `heartbeat` events (ServerClock), the first one immediately, and `change` events (ChangeEvent) for the topics that the role may read. The stream ends when the session ends or the role changes.
         */
        get: operations["streamEvents"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/login": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Sign in
         * @description Wrong credentials give 401 `invalid_credentials`.
         */
        post: operations["login"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/logout": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Revoke the token */
        post: operations["logout"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/session": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the current user and the server clock */
        get: operations["getSession"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/password": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Change the password and revoke the user's other sessions */
        post: operations["changePassword"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/options": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the available account recovery methods */
        get: operations["getAuthOptions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/password-code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Email a password code
         * @description The response is the same whether or not the account exists.
         */
        post: operations["requestPasswordCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/password-reset": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Set a password with an emailed code */
        post: operations["resetPassword"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/users": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List users by name */
        get: operations["listUsers"];
        put?: never;
        /**
         * Add a user with a temporary password
         * @description A repeated Idempotency-Key returns the same user with a new temporary password.
         */
        post: operations["createUser"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/users/import": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Import users from CSV or XLSX
         * @description At most 5 MiB and 10,000 rows. Nothing is written if any row is invalid.
         */
        post: operations["importUsers"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/users/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a user */
        get: operations["getUser"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Change, deactivate or reactivate a user */
        patch: operations["updateUser"];
        trace?: never;
    };
    "/users/{id}/reset-password": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Replace a user's password with a temporary one */
        post: operations["resetUserPassword"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/users/{id}/bookings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the upcoming bookings that a user organizes */
        get: operations["listOrganizerBookings"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/dashboard": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the counters and the 10 most recent visits */
        get: operations["getDashboard"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/purposes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List visit purposes, inactive ones included */
        get: operations["listPurposes"];
        put?: never;
        /** Add a purpose */
        post: operations["createPurpose"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/purposes/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /**
         * Rename, deactivate or reactivate a purpose
         * @description Earlier visits follow a renamed purpose.
         */
        patch: operations["updatePurpose"];
        trace?: never;
    };
    "/visitor-notice": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the notice that visitors sign */
        get: operations["getVisitorNotice"];
        /** Replace the notice that visitors sign */
        put: operations["setVisitorNotice"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/files": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Upload a signature or an ID photo
         * @description PNG or JPEG, at most 10 MiB, 13 megapixels and 65,535 pixels wide. A JPEG in CMYK or RGB, and not the YCbCr that cameras write, has at most 8 megapixels. Metadata is removed. An upload that no record uses is deleted after 24 hours.
         */
        post: operations["uploadFile"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/files/{path}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download an uploaded image */
        get: operations["getFile"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/visitors": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Search visitors, most recent visit first */
        get: operations["listVisitors"];
        put?: never;
        /**
         * Add a visitor
         * @description A stored phone number gives 409 `phone_in_use` unless `allowSharedPhone` is set. A stored phone number and name give 409 `visitor_exists`.
         */
        post: operations["createVisitor"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/visitors/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a visitor */
        get: operations["getVisitor"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Correct a visitor's details */
        patch: operations["updateVisitor"];
        trace?: never;
    };
    "/visitors/{id}/visits": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List a visitor's visits, newest first */
        get: operations["listVisitorVisits"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/visitors/{id}/check-in-defaults": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get what a returning visitor's check-in starts with */
        get: operations["getCheckInDefaults"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/visitors/{id}/anonymize": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Clear a visitor's personal data and remove their images */
        post: operations["anonymizeVisitor"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/visits": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List visits, newest first */
        get: operations["listVisits"];
        put?: never;
        /** Check a visitor in at the server time */
        post: operations["createVisit"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/visits/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a visit with its visitor, audit trail and signed notice */
        get: operations["getVisit"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Change a visit's notes */
        patch: operations["updateVisit"];
        trace?: never;
    };
    "/visits/{id}/clock-out": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Clock out at the server time
         * @description Gives 409 `already_clocked_out` or `missed_clock_out` when the visit is in that state.
         */
        post: operations["clockOut"];
        delete?: never;
        options?: never;
        head?: never;
        /** Set the clock-out time */
        patch: operations["editClockOut"];
        trace?: never;
    };
    "/expected-guests": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the guests of today's meetings who have not arrived */
        get: operations["listExpectedGuests"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/roll-call": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List every visit that is inside */
        get: operations["getRollCall"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get visit and room statistics for at most 1,096 days */
        get: operations["getReport"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/exports/visits": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Export visits as XLSX
         * @description More rows than a sheet holds give 400 `export_too_large`.
         */
        get: operations["exportVisits"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/exports/bookings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Export bookings as XLSX
         * @description More rows than a sheet holds give 400 `export_too_large`.
         */
        get: operations["exportBookings"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/rooms": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List rooms by name */
        get: operations["listRooms"];
        put?: never;
        /** Add a room */
        post: operations["createRoom"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/rooms/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Change, deactivate or reactivate a room */
        patch: operations["updateRoom"];
        trace?: never;
    };
    "/rooms/{id}/slots": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List a room's slots on a date */
        get: operations["listRoomSlots"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/rooms/{id}/impact": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Count the upcoming bookings that a change to the room affects */
        get: operations["getRoomImpact"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/slot-preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the slots that a slot length gives */
        get: operations["previewSlots"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/schedule": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the slots of every active room on a date */
        get: operations["getSchedule"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/room-suggestions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List the earliest free times that fit, smallest sufficient room first
         * @description Searches the next 14 days and returns at most 10 suggestions.
         */
        get: operations["suggestRooms"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/bookings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List everyone's bookings on a date, earliest first */
        get: operations["listDayBookings"];
        put?: never;
        /**
         * Book a room
         * @description An overlap gives 409 `slot_taken`.
         */
        post: operations["createBooking"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/bookings/mine": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the caller's bookings that have not ended, earliest first */
        get: operations["listMyBookings"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/bookings/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a booking */
        get: operations["getBooking"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Edit or move a booking, as its organizer or HR */
        patch: operations["updateBooking"];
        trace?: never;
    };
    "/bookings/{id}/cancel": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Cancel a booking, as its organizer or HR */
        post: operations["cancelBooking"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/bookings/{id}/end": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** End an ongoing booking now, as its organizer or HR */
        post: operations["endBooking"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/booking-series": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Book every date of a series in one transaction
         * @description If a date outside `skipDates` is taken, nothing is written and the answer is 409 `series_dates_taken` with `takenDates`.
         */
        post: operations["createSeries"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        /** @description A UUID. */
        RecordID: string;
        ShortText: string;
        OptionalShortText: string;
        LongText: string;
        Email: string;
        OptionalEmail: string;
        /** @description 7 to 15 digits, with any of `+-()./` and spaces. */
        Phone: string;
        OptionalPhone: string;
        Password: string;
        /** @description At least 10 characters and at most 72 bytes. */
        NewPassword: string;
        /** @description YYYY-MM-DD. */
        DayKey: string;
        MinuteOfDay: number;
        PartySize: number;
        Capacity: number;
        SlotMinutes: number;
        DurationMinutes: number;
        /** @default 25 */
        PageSize: number;
        MemberIDs: string[];
        GuestInputs: components["schemas"]["GuestInput"][];
        DayKeys: string[];
        /** @enum {string} */
        Role: "hr" | "employee";
        /** @enum {string} */
        IDType: "national_id" | "passport" | "driving_licence" | "other";
        /** @enum {string} */
        VisitFilter: "all" | "inside" | "today" | "missed";
        /** @enum {string} */
        Frequency: "weekdays" | "weekly" | "biweekly";
        Problem: {
            title: string;
            status: number;
            code: components["schemas"]["ProblemCode"];
            detail: string;
            errors: components["schemas"]["FieldError"][];
            /** @description Present with `series_dates_taken`. */
            takenDates?: string[];
        };
        /** @enum {string} */
        ProblemCode: "validation_failed" | "malformed_request" | "invalid_credentials" | "unauthenticated" | "forbidden" | "password_change_required" | "not_organizer" | "not_found" | "method_not_allowed" | "payload_too_large" | "rate_limited" | "last_hr_user" | "phone_in_use" | "visitor_exists" | "visitor_anonymized" | "already_clocked_out" | "missed_clock_out" | "guest_already_arrived" | "slot_taken" | "series_dates_taken" | "booking_closed" | "booking_not_ongoing" | "booking_changed" | "export_too_large" | "not_implemented" | "unavailable" | "internal";
        FieldError: {
            /** @description The JSON path of the field, such as `guests[0].name`. */
            field: string;
            code: components["schemas"]["FieldErrorCode"];
            /** @description The bound that the value violates. */
            limit?: number;
        };
        /** @enum {string} */
        FieldErrorCode: "required" | "invalid" | "too_short" | "too_long" | "too_small" | "too_large" | "too_many" | "invalid_email" | "invalid_phone" | "duplicate" | "reserved" | "unknown" | "inactive" | "incorrect" | "unchanged" | "before_clock_in" | "in_future" | "in_past" | "off_grid" | "too_far_ahead" | "before_start" | "range_too_long" | "unsupported_image" | "too_many_pixels" | "unreadable_file" | "missing_column" | "duplicate_column";
        ServerClock: {
            /** Format: date-time */
            serverTime: string;
            /** @description The IANA name of the office time zone. */
            timeZone: string;
        };
        /**
         * @description Employees receive only bookings, rooms and users.
         * @enum {string}
         */
        Topic: "visits" | "visitors" | "purposes" | "notice" | "bookings" | "rooms" | "users";
        ChangeEvent: {
            topic: components["schemas"]["Topic"];
            /** @description Absent when several records changed. */
            id?: string;
        };
        User: {
            id: string;
            email: string;
            displayName: string;
            role: components["schemas"]["Role"];
            department: string;
            active: boolean;
            /** Format: date-time */
            createdAt: string;
        };
        UserPage: {
            items: components["schemas"]["User"][];
            nextCursor: string | null;
        };
        UserWithTemporaryPassword: components["schemas"]["User"] & {
            temporaryPassword: string;
            /** Format: date-time */
            temporaryPasswordExpiresAt: string;
        };
        Session: components["schemas"]["ServerClock"] & {
            user: components["schemas"]["User"];
            mustChangePassword: boolean;
        };
        LoginResult: components["schemas"]["Session"] & {
            token: string;
        };
        LoginRequest: {
            email: components["schemas"]["Email"];
            password: components["schemas"]["Password"];
        };
        AuthOptions: {
            /** @description False when the server has no mail settings. */
            passwordCodeEnabled: boolean;
        };
        ChangePasswordRequest: {
            currentPassword: components["schemas"]["Password"];
            newPassword: components["schemas"]["NewPassword"];
        };
        PasswordCodeRequest: {
            email: components["schemas"]["Email"];
        };
        PasswordResetRequest: {
            email: components["schemas"]["Email"];
            code: components["schemas"]["ShortText"];
            newPassword: components["schemas"]["NewPassword"];
        };
        CreateUserRequest: {
            email: components["schemas"]["Email"];
            displayName: components["schemas"]["ShortText"];
            role: components["schemas"]["Role"];
            department: components["schemas"]["ShortText"];
        };
        UpdateUserRequest: {
            displayName?: components["schemas"]["ShortText"];
            role?: components["schemas"]["Role"];
            department?: components["schemas"]["ShortText"];
            active?: boolean;
        };
        ImportResult: {
            applied: boolean;
            newCount: number;
            changedCount: number;
            unchangedCount: number;
            invalidCount: number;
            /** @description The new, changed and invalid rows, in file order. */
            rows: components["schemas"]["ImportRow"][];
        };
        ImportRow: {
            rowNumber: number;
            status: components["schemas"]["ImportRowStatus"];
            email: string;
            displayName: string;
            department: string;
            role: string;
            errors: components["schemas"]["FieldError"][];
        };
        /** @enum {string} */
        ImportRowStatus: "new" | "changed" | "invalid";
        Dashboard: {
            totalVisits: number;
            todayVisitCount: number;
            insideNow: number;
            missedClockOutCount: number;
            todayMeetingCount: number;
            /** @description When it rises, a client must drop the visitor data that it has cached. */
            anonymizedVisitorCount: number;
            recentVisits: components["schemas"]["Visit"][];
        };
        Purpose: {
            id: string;
            label: string;
            active: boolean;
        };
        PurposeList: {
            items: components["schemas"]["Purpose"][];
        };
        CreatePurposeRequest: {
            label: components["schemas"]["ShortText"];
        };
        UpdatePurposeRequest: {
            label?: components["schemas"]["ShortText"];
            active?: boolean;
        };
        VisitorNotice: {
            /** @description Identifies this version. Absent while no notice is set. */
            id?: string;
            text: string;
        };
        SetVisitorNoticeRequest: {
            text: components["schemas"]["LongText"];
        };
        UploadedFile: {
            path: string;
        };
        /** @description The personal fields of an anonymized visitor are empty. */
        Visitor: {
            id: string;
            name: string;
            phone: string;
            phoneNorm: string;
            email?: string;
            company?: string;
            idType: components["schemas"]["IDType"];
            idNumberMasked: string;
            idPhotoPath?: string;
            visitCount: number;
            /**
             * Format: date-time
             * @description The creation time while visitCount is 0.
             */
            lastVisitAt: string;
            createdBy: string;
            /** Format: date-time */
            anonymizedAt?: string;
            anonymizedByName?: string;
        };
        VisitorPage: {
            items: components["schemas"]["Visitor"][];
            nextCursor: string | null;
        };
        CreateVisitorRequest: {
            name: components["schemas"]["ShortText"];
            phone: components["schemas"]["Phone"];
            email?: components["schemas"]["OptionalEmail"];
            company?: components["schemas"]["OptionalShortText"];
            idType: components["schemas"]["IDType"];
            idNumber: components["schemas"]["ShortText"];
            idPhotoPath?: components["schemas"]["OptionalShortText"];
            allowSharedPhone?: boolean;
        };
        UpdateVisitorRequest: {
            name?: components["schemas"]["ShortText"];
            phone?: components["schemas"]["Phone"];
            email?: components["schemas"]["OptionalEmail"];
            company?: components["schemas"]["OptionalShortText"];
            idType?: components["schemas"]["IDType"];
            idNumber?: components["schemas"]["ShortText"];
            idPhotoPath?: components["schemas"]["OptionalShortText"];
            allowSharedPhone?: boolean;
        };
        /** @description The host and department of the last visit, unless that host is deactivated. */
        CheckInDefaults: {
            host?: components["schemas"]["Person"];
            department?: string;
            /** @description The newest visit that is still inside. */
            insideVisitId?: string;
        };
        /** @enum {string} */
        VisitStatus: "inside" | "left";
        Visit: {
            id: string;
            visitorId: string;
            /** @description Empty when the visitor is anonymized. */
            visitorName: string;
            visitorCompany?: string;
            purpose: string;
            hostId: string;
            hostName: string;
            department: string;
            partySize: number;
            /** Format: date-time */
            clockIn: string;
            /** Format: date-time */
            clockOut?: string;
            clockOutEdited: boolean;
            status: components["schemas"]["VisitStatus"];
            missedClockOut: boolean;
            /**
             * Format: date-time
             * @description The first 23:59 after clockIn, from which a visit that is inside is a missed clock-out.
             */
            clockOutDeadline: string;
            signaturePath: string;
            notes?: string;
            createdBy: string;
            dayKey: string;
        };
        VisitPage: {
            items: components["schemas"]["Visit"][];
            nextCursor: string | null;
        };
        VisitDetail: components["schemas"]["Visit"] & {
            visitor: components["schemas"]["Visitor"];
            clockOutEdits: components["schemas"]["ClockOutEdit"][];
            noticeText?: string;
            meeting?: components["schemas"]["MeetingReference"];
        };
        MeetingReference: {
            bookingId: string;
            title: string;
        };
        ClockOutEdit: {
            /** Format: date-time */
            editedAt: string;
            editedByName: string;
            /** Format: date-time */
            previousClockOut?: string;
            /** Format: date-time */
            clockOut: string;
        };
        /** @description The purpose is a purpose label or free text. `guestId` marks an expected guest as arrived. `noticeId` is the notice version that the visitor was shown. */
        CreateVisitRequest: {
            visitorId: components["schemas"]["RecordID"];
            purpose: components["schemas"]["ShortText"];
            hostId: components["schemas"]["RecordID"];
            department: components["schemas"]["ShortText"];
            partySize: components["schemas"]["PartySize"];
            signaturePath: components["schemas"]["ShortText"];
            notes?: components["schemas"]["LongText"];
            guestId?: components["schemas"]["RecordID"];
            noticeId?: components["schemas"]["RecordID"];
        };
        UpdateVisitRequest: {
            notes?: components["schemas"]["LongText"];
        };
        EditClockOutRequest: {
            /** Format: date-time */
            clockOut: string;
        };
        ExpectedGuest: components["schemas"]["Guest"] & {
            bookingId: string;
            meetingTitle: string;
            roomName: string;
            date: string;
            startMin: number;
            endMin: number;
            host: components["schemas"]["Person"];
        };
        ExpectedGuestList: {
            items: components["schemas"]["ExpectedGuest"][];
        };
        RollCall: {
            /** Format: date-time */
            generatedAt: string;
            items: components["schemas"]["RollCallEntry"][];
        };
        RollCallEntry: {
            visitId: string;
            visitorName: string;
            phone: string;
            partySize: number;
            hostName: string;
            /** Format: date-time */
            clockIn: string;
            /** Format: date-time */
            clockOutDeadline: string;
        };
        /** @description The previous period has the same number of days and ends the day before `from`. */
        Report: {
            from: string;
            to: string;
            granularity: components["schemas"]["Granularity"];
            visitCount: number;
            previousVisitCount: number;
            /**
             * Format: double
             * @description Absent when no visit in the range has a clock-out.
             */
            medianDurationMinutes?: number;
            periods: components["schemas"]["ReportPeriod"][];
            byPurpose: components["schemas"]["LabelCount"][];
            byDepartment: components["schemas"]["LabelCount"][];
            /** @description 24 counts, indexed by hour of arrival. */
            byHour: number[];
            rooms: components["schemas"]["RoomUsage"][];
        };
        /** @enum {string} */
        Granularity: "day" | "month";
        ReportPeriod: {
            from: string;
            to: string;
            visitCount: number;
            previousVisitCount: number;
        };
        LabelCount: {
            label: string;
            count: number;
        };
        RoomUsage: {
            roomId: string;
            roomName: string;
            bookedMinutes: number;
            /**
             * Format: double
             * @description Its fraction of the booked minutes of all rooms, from 0 to 1.
             */
            share: number;
        };
        Room: {
            id: string;
            name: string;
            capacity: number;
            slotMinutes: number;
            active: boolean;
        };
        RoomList: {
            items: components["schemas"]["Room"][];
        };
        CreateRoomRequest: {
            name: components["schemas"]["ShortText"];
            capacity: components["schemas"]["Capacity"];
            slotMinutes: components["schemas"]["SlotMinutes"];
        };
        UpdateRoomRequest: {
            name?: components["schemas"]["ShortText"];
            capacity?: components["schemas"]["Capacity"];
            slotMinutes?: components["schemas"]["SlotMinutes"];
            active?: boolean;
        };
        RoomImpact: {
            upcomingCount: number;
            /** @description Upcoming bookings that are off the new grid or exceed the new capacity. */
            affectedCount: number;
        };
        TimeRange: {
            startMin: number;
            endMin: number;
        };
        TimeRangeList: {
            items: components["schemas"]["TimeRange"][];
        };
        /** @enum {string} */
        SlotStatus: "free" | "booked" | "ongoing" | "past";
        /** @description A slot that has ended is past. Otherwise it has the status of the booking that overlaps it, or is free. */
        Slot: {
            startMin: number;
            endMin: number;
            status: components["schemas"]["SlotStatus"];
            bookingId?: string;
            bookingStartMin?: number;
            bookingEndMin?: number;
        };
        SlotList: {
            items: components["schemas"]["Slot"][];
        };
        Schedule: {
            date: string;
            items: components["schemas"]["RoomSchedule"][];
        };
        RoomSchedule: {
            room: components["schemas"]["Room"];
            slots: components["schemas"]["Slot"][];
        };
        RoomSuggestion: {
            room: components["schemas"]["Room"];
            date: string;
            startMin: number;
            endMin: number;
        };
        RoomSuggestionList: {
            items: components["schemas"]["RoomSuggestion"][];
        };
        Person: {
            id: string;
            displayName: string;
            department: string;
            active: boolean;
        };
        Guest: {
            id: string;
            /** @description Empty when the linked visitor is anonymized. */
            name: string;
            company?: string;
            email?: string;
            phone?: string;
            /** Format: date-time */
            arrivedAt?: string;
        };
        /** @description In an edit, `id` keeps an existing guest and their arrival. */
        GuestInput: {
            id?: components["schemas"]["RecordID"];
            name: components["schemas"]["ShortText"];
            company?: components["schemas"]["OptionalShortText"];
            email?: components["schemas"]["OptionalEmail"];
            phone?: components["schemas"]["OptionalPhone"];
        };
        /** @enum {string} */
        BookingStatus: "booked" | "ongoing" | "past" | "cancelled";
        Booking: {
            id: string;
            roomId: string;
            roomName: string;
            date: string;
            startMin: number;
            endMin: number;
            status: components["schemas"]["BookingStatus"];
            title: string;
            agenda?: string;
            organizerId: string;
            organizerName: string;
            organizerDepartment: string;
            memberIds: string[];
            members: components["schemas"]["Person"][];
            guests: components["schemas"]["Guest"][];
            private: boolean;
            /** @description True when the meeting is private and the caller may see only its room, time and organizer. */
            redacted: boolean;
            cancelled: boolean;
            seriesId?: string;
            frequency?: components["schemas"]["Frequency"];
            /** Format: date-time */
            createdAt: string;
        };
        BookingPage: {
            items: components["schemas"]["Booking"][];
            nextCursor: string | null;
        };
        CreateBookingRequest: {
            roomId: components["schemas"]["RecordID"];
            date: components["schemas"]["DayKey"];
            startMin: components["schemas"]["MinuteOfDay"];
            endMin: components["schemas"]["MinuteOfDay"];
            title: components["schemas"]["ShortText"];
            agenda?: components["schemas"]["LongText"];
            memberIds?: components["schemas"]["MemberIDs"];
            guests?: components["schemas"]["GuestInputs"];
            private?: boolean;
        };
        UpdateBookingRequest: {
            roomId?: components["schemas"]["RecordID"];
            date?: components["schemas"]["DayKey"];
            startMin?: components["schemas"]["MinuteOfDay"];
            endMin?: components["schemas"]["MinuteOfDay"];
            title?: components["schemas"]["ShortText"];
            agenda?: components["schemas"]["LongText"];
            memberIds?: components["schemas"]["MemberIDs"];
            guests?: components["schemas"]["GuestInputs"];
            private?: boolean;
        };
        /** @description The booking describes the first date. */
        CreateSeriesRequest: {
            booking: components["schemas"]["CreateBookingRequest"];
            frequency: components["schemas"]["Frequency"];
            untilDate: components["schemas"]["DayKey"];
            skipDates?: components["schemas"]["DayKeys"];
        };
        Series: {
            id: string;
            dates: string[];
            firstBooking: components["schemas"]["Booking"];
        };
    };
    responses: {
        /** @description An RFC 9457 problem document */
        ProblemResponse: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "application/problem+json": components["schemas"]["Problem"];
            };
        };
    };
    parameters: {
        ID: string;
        /** @description Repeating a key returns the record that the first request created. */
        IdempotencyKey: components["schemas"]["ShortText"];
        /** @description The `nextCursor` of the previous page. */
        Cursor: components["schemas"]["LongText"];
        Limit: components["schemas"]["PageSize"];
        /** @description Ignores letter case, Latin accents, apostrophe style and phone punctuation. */
        Query: components["schemas"]["OptionalShortText"];
        /** @description Applies to HR only. */
        IncludeInactive: boolean;
        Date: components["schemas"]["DayKey"];
        /** @description First date, inclusive. */
        From: components["schemas"]["DayKey"];
        /** @description Last date, inclusive. */
        To: components["schemas"]["DayKey"];
        /** @description First date, inclusive. */
        RequiredFrom: components["schemas"]["DayKey"];
        /** @description Last date, inclusive. */
        RequiredTo: components["schemas"]["DayKey"];
        VisitFilterParameter: components["schemas"]["VisitFilter"];
        /** @description A purpose label, or `Other` for every free-text purpose. */
        PurposeFilter: components["schemas"]["OptionalShortText"];
    };
    requestBodies: {
        FileUpload: {
            content: {
                "multipart/form-data": {
                    /** Format: binary */
                    file: string;
                };
            };
        };
    };
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    getHealth: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    headHealth: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    streamEvents: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/event-stream": string;
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    login: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["LoginRequest"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LoginResult"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    logout: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    getSession: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    changePassword: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ChangePasswordRequest"];
            };
        };
        responses: {
            /** @description No content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    getAuthOptions: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AuthOptions"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    requestPasswordCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PasswordCodeRequest"];
            };
        };
        responses: {
            /** @description Accepted */
            202: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    resetPassword: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PasswordResetRequest"];
            };
        };
        responses: {
            /** @description No content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    listUsers: {
        parameters: {
            query?: {
                /** @description Ignores letter case, Latin accents, apostrophe style and phone punctuation. */
                q?: components["parameters"]["Query"];
                /** @description Applies to HR only. */
                includeInactive?: components["parameters"]["IncludeInactive"];
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UserPage"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    createUser: {
        parameters: {
            query?: never;
            header?: {
                /** @description Repeating a key returns the record that the first request created. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateUserRequest"];
            };
        };
        responses: {
            /** @description Created */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UserWithTemporaryPassword"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    importUsers: {
        parameters: {
            query?: {
                /** @description Returns the preview and writes nothing. */
                dryRun?: boolean;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: components["requestBodies"]["FileUpload"];
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ImportResult"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    getUser: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ID"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["User"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    updateUser: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ID"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UpdateUserRequest"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["User"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    resetUserPassword: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ID"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UserWithTemporaryPassword"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    listOrganizerBookings: {
        parameters: {
            query?: {
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path: {
                id: components["parameters"]["ID"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BookingPage"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    getDashboard: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Dashboard"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    listPurposes: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PurposeList"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    createPurpose: {
        parameters: {
            query?: never;
            header?: {
                /** @description Repeating a key returns the record that the first request created. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreatePurposeRequest"];
            };
        };
        responses: {
            /** @description Created */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Purpose"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    updatePurpose: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ID"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UpdatePurposeRequest"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Purpose"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    getVisitorNotice: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["VisitorNotice"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    setVisitorNotice: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SetVisitorNoticeRequest"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["VisitorNotice"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    uploadFile: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: components["requestBodies"]["FileUpload"];
        responses: {
            /** @description Created */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UploadedFile"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    getFile: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                path: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "image/png": string;
                    "image/jpeg": string;
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    listVisitors: {
        parameters: {
            query?: {
                /** @description Ignores letter case, Latin accents, apostrophe style and phone punctuation. */
                q?: components["parameters"]["Query"];
                /** @description Returning-visitor lookup. Matches an equal number or the same last 8 digits. */
                phone?: components["schemas"]["Phone"];
                /** @description Returning-visitor lookup. With `phone`, a visitor matches on either. */
                email?: components["schemas"]["Email"];
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["VisitorPage"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    createVisitor: {
        parameters: {
            query?: never;
            header?: {
                /** @description Repeating a key returns the record that the first request created. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateVisitorRequest"];
            };
        };
        responses: {
            /** @description Created */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Visitor"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    getVisitor: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ID"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Visitor"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    updateVisitor: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ID"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UpdateVisitorRequest"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Visitor"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    listVisitorVisits: {
        parameters: {
            query?: {
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path: {
                id: components["parameters"]["ID"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["VisitPage"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    getCheckInDefaults: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ID"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CheckInDefaults"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    anonymizeVisitor: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ID"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Visitor"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    listVisits: {
        parameters: {
            query?: {
                filter?: components["parameters"]["VisitFilterParameter"];
                /** @description A purpose label, or `Other` for every free-text purpose. */
                purpose?: components["parameters"]["PurposeFilter"];
                /** @description First date, inclusive. */
                from?: components["parameters"]["From"];
                /** @description Last date, inclusive. */
                to?: components["parameters"]["To"];
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["VisitPage"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    createVisit: {
        parameters: {
            query?: never;
            header?: {
                /** @description Repeating a key returns the record that the first request created. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateVisitRequest"];
            };
        };
        responses: {
            /** @description Created */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Visit"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    getVisit: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ID"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["VisitDetail"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    updateVisit: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ID"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UpdateVisitRequest"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Visit"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    clockOut: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ID"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Visit"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    editClockOut: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ID"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["EditClockOutRequest"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Visit"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    listExpectedGuests: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ExpectedGuestList"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    getRollCall: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RollCall"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    getReport: {
        parameters: {
            query: {
                /** @description First date, inclusive. */
                from: components["parameters"]["RequiredFrom"];
                /** @description Last date, inclusive. */
                to: components["parameters"]["RequiredTo"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Report"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    exportVisits: {
        parameters: {
            query?: {
                filter?: components["parameters"]["VisitFilterParameter"];
                /** @description A purpose label, or `Other` for every free-text purpose. */
                purpose?: components["parameters"]["PurposeFilter"];
                /** @description First date, inclusive. */
                from?: components["parameters"]["From"];
                /** @description Last date, inclusive. */
                to?: components["parameters"]["To"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet": string;
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    exportBookings: {
        parameters: {
            query: {
                /** @description First date, inclusive. */
                from: components["parameters"]["RequiredFrom"];
                /** @description Last date, inclusive. */
                to: components["parameters"]["RequiredTo"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet": string;
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    listRooms: {
        parameters: {
            query?: {
                /** @description Applies to HR only. */
                includeInactive?: components["parameters"]["IncludeInactive"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RoomList"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    createRoom: {
        parameters: {
            query?: never;
            header?: {
                /** @description Repeating a key returns the record that the first request created. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateRoomRequest"];
            };
        };
        responses: {
            /** @description Created */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Room"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    updateRoom: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ID"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UpdateRoomRequest"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Room"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    listRoomSlots: {
        parameters: {
            query: {
                date: components["parameters"]["Date"];
            };
            header?: never;
            path: {
                id: components["parameters"]["ID"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SlotList"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    getRoomImpact: {
        parameters: {
            query: {
                capacity: components["schemas"]["Capacity"];
                slotMinutes: components["schemas"]["SlotMinutes"];
            };
            header?: never;
            path: {
                id: components["parameters"]["ID"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RoomImpact"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    previewSlots: {
        parameters: {
            query: {
                slotMinutes: components["schemas"]["SlotMinutes"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TimeRangeList"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    getSchedule: {
        parameters: {
            query: {
                date: components["parameters"]["Date"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Schedule"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    suggestRooms: {
        parameters: {
            query: {
                peopleCount: components["schemas"]["Capacity"];
                durationMinutes: components["schemas"]["DurationMinutes"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RoomSuggestionList"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    listDayBookings: {
        parameters: {
            query: {
                date: components["parameters"]["Date"];
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BookingPage"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    createBooking: {
        parameters: {
            query?: never;
            header?: {
                /** @description Repeating a key returns the record that the first request created. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateBookingRequest"];
            };
        };
        responses: {
            /** @description Created */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Booking"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    listMyBookings: {
        parameters: {
            query?: {
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BookingPage"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    getBooking: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ID"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Booking"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    updateBooking: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ID"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UpdateBookingRequest"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Booking"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    cancelBooking: {
        parameters: {
            query?: {
                /** @description Also cancels the later dates of its series. */
                includeFollowing?: boolean;
            };
            header?: never;
            path: {
                id: components["parameters"]["ID"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Booking"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    endBooking: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["ID"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Booking"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    createSeries: {
        parameters: {
            query?: never;
            header?: {
                /** @description Repeating a key returns the record that the first request created. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateSeriesRequest"];
            };
        };
        responses: {
            /** @description Created */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Series"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
}
