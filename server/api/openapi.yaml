openapi: 3.0.3
info:
  title: Foyer API
  version: 1.0.0
  description: |
    Office visitor log and meeting room booking.

    Every operation declares `x-access`, which the server enforces:

    | Value | Caller |
    |---|---|
    | `public` | anyone |
    | `session` | any valid token, including one issued for a temporary password |
    | `user` | an HR user or an employee with a permanent password |
    | `hr` | an HR user with a permanent password |

    Dates and minutes of the day are in the office time zone. Text is trimmed before its length is checked.
    PATCH changes only the fields sent, and an empty string clears an optional text field.
security:
  - bearerAuth: []
paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Check that the server is reachable
      x-access: public
      security: []
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/ProblemResponse' }
    head:
      operationId: headHealth
      summary: Check that the server is reachable
      x-access: public
      security: []
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/ProblemResponse' }
  /events:
    get:
      operationId: streamEvents
      summary: Stream changes
      description: Sends `heartbeat` events (ServerClock), the first one immediately, and `change` events (ChangeEvent) for the topics that the role may read. The stream ends when the session ends or the role changes.
      x-access: user
      responses:
        '200':
          description: OK
          content:
            text/event-stream:
              schema: { type: string }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /auth/login:
    post:
      operationId: login
      summary: Sign in
      description: Wrong credentials give 401 `invalid_credentials`.
      x-access: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LoginRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LoginResult' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /auth/logout:
    post:
      operationId: logout
      summary: Revoke the token
      x-access: session
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/ProblemResponse' }
  /auth/session:
    get:
      operationId: getSession
      summary: Get the current user and the server clock
      x-access: session
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /auth/password:
    post:
      operationId: changePassword
      summary: Change the password and revoke the user's other sessions
      x-access: session
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChangePasswordRequest' }
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/ProblemResponse' }
  /auth/options:
    get:
      operationId: getAuthOptions
      summary: Get the available account recovery methods
      x-access: public
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuthOptions' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /auth/password-code:
    post:
      operationId: requestPasswordCode
      summary: Email a password code
      description: The response is the same whether or not the account exists.
      x-access: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordCodeRequest' }
      responses:
        '202':
          description: Accepted
        default: { $ref: '#/components/responses/ProblemResponse' }
  /auth/password-reset:
    post:
      operationId: resetPassword
      summary: Set a password with an emailed code
      x-access: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordResetRequest' }
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/ProblemResponse' }
  /users:
    get:
      operationId: listUsers
      summary: List users by name
      x-access: user
      parameters:
        - { $ref: '#/components/parameters/Query' }
        - { $ref: '#/components/parameters/IncludeInactive' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UserPage' }
        default: { $ref: '#/components/responses/ProblemResponse' }
    post:
      operationId: createUser
      summary: Add a user with a temporary password
      description: A repeated Idempotency-Key returns the same user with a new temporary password.
      x-access: hr
      parameters:
        - { $ref: '#/components/parameters/IdempotencyKey' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateUserRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UserWithTemporaryPassword' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /users/import:
    post:
      operationId: importUsers
      summary: Import users from CSV or XLSX
      description: At most 5 MiB and 10,000 rows. Nothing is written if any row is invalid.
      x-access: hr
      parameters:
        - name: dryRun
          in: query
          description: Returns the preview and writes nothing.
          schema: { type: boolean }
      requestBody: { $ref: '#/components/requestBodies/FileUpload' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ImportResult' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /users/{id}:
    get:
      operationId: getUser
      summary: Get a user
      x-access: hr
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/ProblemResponse' }
    patch:
      operationId: updateUser
      summary: Change, deactivate or reactivate a user
      x-access: hr
      parameters:
        - { $ref: '#/components/parameters/ID' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UpdateUserRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /users/{id}/reset-password:
    post:
      operationId: resetUserPassword
      summary: Replace a user's password with a temporary one
      x-access: hr
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UserWithTemporaryPassword' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /users/{id}/bookings:
    get:
      operationId: listOrganizerBookings
      summary: List the upcoming bookings that a user organizes
      x-access: hr
      parameters:
        - { $ref: '#/components/parameters/ID' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BookingPage' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /dashboard:
    get:
      operationId: getDashboard
      summary: Get the counters and the 10 most recent visits
      x-access: hr
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Dashboard' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /purposes:
    get:
      operationId: listPurposes
      summary: List visit purposes, inactive ones included
      x-access: hr
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PurposeList' }
        default: { $ref: '#/components/responses/ProblemResponse' }
    post:
      operationId: createPurpose
      summary: Add a purpose
      x-access: hr
      parameters:
        - { $ref: '#/components/parameters/IdempotencyKey' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreatePurposeRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Purpose' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /purposes/{id}:
    patch:
      operationId: updatePurpose
      summary: Rename, deactivate or reactivate a purpose
      description: Earlier visits follow a renamed purpose.
      x-access: hr
      parameters:
        - { $ref: '#/components/parameters/ID' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UpdatePurposeRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Purpose' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /visitor-notice:
    get:
      operationId: getVisitorNotice
      summary: Get the notice that visitors sign
      x-access: hr
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VisitorNotice' }
        default: { $ref: '#/components/responses/ProblemResponse' }
    put:
      operationId: setVisitorNotice
      summary: Replace the notice that visitors sign
      x-access: hr
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SetVisitorNoticeRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VisitorNotice' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /files:
    post:
      operationId: uploadFile
      summary: Upload a signature or an ID photo
      description: PNG or JPEG, at most 10 MiB, 13 megapixels and 65,535 pixels wide. A JPEG in CMYK or RGB, and not the YCbCr that cameras write, has at most 8 megapixels. Metadata is removed. An upload that no record uses is deleted after 24 hours.
      x-access: hr
      requestBody: { $ref: '#/components/requestBodies/FileUpload' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UploadedFile' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /files/{path}:
    get:
      operationId: getFile
      summary: Download an uploaded image
      x-access: hr
      parameters:
        - { name: path, in: path, required: true, schema: { type: string } }
      responses:
        '200':
          description: OK
          content:
            image/png:
              schema: { type: string, format: binary }
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /visitors:
    get:
      operationId: listVisitors
      summary: Search visitors, most recent visit first
      x-access: hr
      parameters:
        - { $ref: '#/components/parameters/Query' }
        - name: phone
          in: query
          description: Returning-visitor lookup. Matches an equal number or the same last 8 digits.
          schema: { $ref: '#/components/schemas/Phone' }
        - name: email
          in: query
          description: Returning-visitor lookup. With `phone`, a visitor matches on either.
          schema: { $ref: '#/components/schemas/Email' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VisitorPage' }
        default: { $ref: '#/components/responses/ProblemResponse' }
    post:
      operationId: createVisitor
      summary: Add a visitor
      description: A stored phone number gives 409 `phone_in_use` unless `allowSharedPhone` is set. A stored phone number and name give 409 `visitor_exists`.
      x-access: hr
      parameters:
        - { $ref: '#/components/parameters/IdempotencyKey' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateVisitorRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Visitor' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /visitors/{id}:
    get:
      operationId: getVisitor
      summary: Get a visitor
      x-access: hr
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Visitor' }
        default: { $ref: '#/components/responses/ProblemResponse' }
    patch:
      operationId: updateVisitor
      summary: Correct a visitor's details
      x-access: hr
      parameters:
        - { $ref: '#/components/parameters/ID' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UpdateVisitorRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Visitor' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /visitors/{id}/visits:
    get:
      operationId: listVisitorVisits
      summary: List a visitor's visits, newest first
      x-access: hr
      parameters:
        - { $ref: '#/components/parameters/ID' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VisitPage' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /visitors/{id}/check-in-defaults:
    get:
      operationId: getCheckInDefaults
      summary: Get what a returning visitor's check-in starts with
      x-access: hr
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CheckInDefaults' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /visitors/{id}/anonymize:
    post:
      operationId: anonymizeVisitor
      summary: Clear a visitor's personal data and remove their images
      x-access: hr
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Visitor' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /visits:
    get:
      operationId: listVisits
      summary: List visits, newest first
      x-access: hr
      parameters:
        - { $ref: '#/components/parameters/VisitFilterParameter' }
        - { $ref: '#/components/parameters/PurposeFilter' }
        - { $ref: '#/components/parameters/From' }
        - { $ref: '#/components/parameters/To' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VisitPage' }
        default: { $ref: '#/components/responses/ProblemResponse' }
    post:
      operationId: createVisit
      summary: Check a visitor in at the server time
      x-access: hr
      parameters:
        - { $ref: '#/components/parameters/IdempotencyKey' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateVisitRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Visit' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /visits/{id}:
    get:
      operationId: getVisit
      summary: Get a visit with its visitor, audit trail and signed notice
      x-access: hr
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VisitDetail' }
        default: { $ref: '#/components/responses/ProblemResponse' }
    patch:
      operationId: updateVisit
      summary: Change a visit's notes
      x-access: hr
      parameters:
        - { $ref: '#/components/parameters/ID' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UpdateVisitRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Visit' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /visits/{id}/clock-out:
    post:
      operationId: clockOut
      summary: Clock out at the server time
      description: Gives 409 `already_clocked_out` or `missed_clock_out` when the visit is in that state.
      x-access: hr
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Visit' }
        default: { $ref: '#/components/responses/ProblemResponse' }
    patch:
      operationId: editClockOut
      summary: Set the clock-out time
      x-access: hr
      parameters:
        - { $ref: '#/components/parameters/ID' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EditClockOutRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Visit' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /expected-guests:
    get:
      operationId: listExpectedGuests
      summary: List the guests of today's meetings who have not arrived
      x-access: hr
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ExpectedGuestList' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /roll-call:
    get:
      operationId: getRollCall
      summary: List every visit that is inside
      x-access: hr
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RollCall' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /reports:
    get:
      operationId: getReport
      summary: Get visit and room statistics for at most 1,096 days
      x-access: hr
      parameters:
        - { $ref: '#/components/parameters/RequiredFrom' }
        - { $ref: '#/components/parameters/RequiredTo' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Report' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /exports/visits:
    get:
      operationId: exportVisits
      summary: Export visits as XLSX
      description: More rows than a sheet holds give 400 `export_too_large`.
      x-access: hr
      parameters:
        - { $ref: '#/components/parameters/VisitFilterParameter' }
        - { $ref: '#/components/parameters/PurposeFilter' }
        - { $ref: '#/components/parameters/From' }
        - { $ref: '#/components/parameters/To' }
      responses:
        '200':
          description: OK
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /exports/bookings:
    get:
      operationId: exportBookings
      summary: Export bookings as XLSX
      description: More rows than a sheet holds give 400 `export_too_large`.
      x-access: hr
      parameters:
        - { $ref: '#/components/parameters/RequiredFrom' }
        - { $ref: '#/components/parameters/RequiredTo' }
      responses:
        '200':
          description: OK
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /rooms:
    get:
      operationId: listRooms
      summary: List rooms by name
      x-access: user
      parameters:
        - { $ref: '#/components/parameters/IncludeInactive' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RoomList' }
        default: { $ref: '#/components/responses/ProblemResponse' }
    post:
      operationId: createRoom
      summary: Add a room
      x-access: hr
      parameters:
        - { $ref: '#/components/parameters/IdempotencyKey' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateRoomRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Room' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /rooms/{id}:
    patch:
      operationId: updateRoom
      summary: Change, deactivate or reactivate a room
      x-access: hr
      parameters:
        - { $ref: '#/components/parameters/ID' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UpdateRoomRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Room' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /rooms/{id}/slots:
    get:
      operationId: listRoomSlots
      summary: List a room's slots on a date
      x-access: user
      parameters:
        - { $ref: '#/components/parameters/ID' }
        - { $ref: '#/components/parameters/Date' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SlotList' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /rooms/{id}/impact:
    get:
      operationId: getRoomImpact
      summary: Count the upcoming bookings that a change to the room affects
      x-access: hr
      parameters:
        - { $ref: '#/components/parameters/ID' }
        - name: capacity
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Capacity' }
        - name: slotMinutes
          in: query
          required: true
          schema: { $ref: '#/components/schemas/SlotMinutes' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RoomImpact' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /slot-preview:
    get:
      operationId: previewSlots
      summary: List the slots that a slot length gives
      x-access: hr
      parameters:
        - name: slotMinutes
          in: query
          required: true
          schema: { $ref: '#/components/schemas/SlotMinutes' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TimeRangeList' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /schedule:
    get:
      operationId: getSchedule
      summary: Get the slots of every active room on a date
      x-access: user
      parameters:
        - { $ref: '#/components/parameters/Date' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Schedule' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /room-suggestions:
    get:
      operationId: suggestRooms
      summary: List the earliest free times that fit, smallest sufficient room first
      description: Searches the next 14 days and returns at most 10 suggestions.
      x-access: user
      parameters:
        - name: peopleCount
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Capacity' }
        - name: durationMinutes
          in: query
          required: true
          schema: { $ref: '#/components/schemas/DurationMinutes' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RoomSuggestionList' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /bookings:
    get:
      operationId: listDayBookings
      summary: List everyone's bookings on a date, earliest first
      x-access: hr
      parameters:
        - { $ref: '#/components/parameters/Date' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BookingPage' }
        default: { $ref: '#/components/responses/ProblemResponse' }
    post:
      operationId: createBooking
      summary: Book a room
      description: An overlap gives 409 `slot_taken`.
      x-access: user
      parameters:
        - { $ref: '#/components/parameters/IdempotencyKey' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateBookingRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Booking' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /bookings/mine:
    get:
      operationId: listMyBookings
      summary: List the caller's bookings that have not ended, earliest first
      x-access: user
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BookingPage' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /bookings/{id}:
    get:
      operationId: getBooking
      summary: Get a booking
      x-access: user
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Booking' }
        default: { $ref: '#/components/responses/ProblemResponse' }
    patch:
      operationId: updateBooking
      summary: Edit or move a booking, as its organizer or HR
      x-access: user
      parameters:
        - { $ref: '#/components/parameters/ID' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UpdateBookingRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Booking' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /bookings/{id}/cancel:
    post:
      operationId: cancelBooking
      summary: Cancel a booking, as its organizer or HR
      x-access: user
      parameters:
        - { $ref: '#/components/parameters/ID' }
        - name: includeFollowing
          in: query
          description: Also cancels the later dates of its series.
          schema: { type: boolean }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Booking' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /bookings/{id}/end:
    post:
      operationId: endBooking
      summary: End an ongoing booking now, as its organizer or HR
      x-access: user
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Booking' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /booking-series:
    post:
      operationId: createSeries
      summary: Book every date of a series in one transaction
      description: If a date outside `skipDates` is taken, nothing is written and the answer is 409 `series_dates_taken` with `takenDates`.
      x-access: user
      parameters:
        - { $ref: '#/components/parameters/IdempotencyKey' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateSeriesRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Series' }
        default: { $ref: '#/components/responses/ProblemResponse' }
components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    ID:
      name: id
      in: path
      required: true
      schema: { type: string, format: uuid }
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      description: Repeating a key returns the record that the first request created.
      schema: { $ref: '#/components/schemas/ShortText' }
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema: { $ref: '#/components/schemas/LongText' }
    Limit:
      name: limit
      in: query
      schema: { $ref: '#/components/schemas/PageSize' }
    Query:
      name: q
      in: query
      description: Ignores letter case, Latin accents, apostrophe style and phone punctuation.
      schema: { $ref: '#/components/schemas/OptionalShortText' }
    IncludeInactive:
      name: includeInactive
      in: query
      description: Applies to HR only.
      schema: { type: boolean }
    Date:
      name: date
      in: query
      required: true
      schema: { $ref: '#/components/schemas/DayKey' }
    From:
      name: from
      in: query
      description: First date, inclusive.
      schema: { $ref: '#/components/schemas/DayKey' }
    To:
      name: to
      in: query
      description: Last date, inclusive.
      schema: { $ref: '#/components/schemas/DayKey' }
    RequiredFrom:
      name: from
      in: query
      required: true
      description: First date, inclusive.
      schema: { $ref: '#/components/schemas/DayKey' }
    RequiredTo:
      name: to
      in: query
      required: true
      description: Last date, inclusive.
      schema: { $ref: '#/components/schemas/DayKey' }
    VisitFilterParameter:
      name: filter
      in: query
      schema: { $ref: '#/components/schemas/VisitFilter' }
    PurposeFilter:
      name: purpose
      in: query
      description: A purpose label, or `Other` for every free-text purpose.
      schema: { $ref: '#/components/schemas/OptionalShortText' }
  requestBodies:
    FileUpload:
      required: true
      content:
        multipart/form-data:
          schema:
            type: object
            required: [file]
            properties:
              file: { type: string, format: binary }
  responses:
    ProblemResponse:
      description: An RFC 9457 problem document
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
  schemas:
    # Input scalars. The server applies the struct tags; the app's form limits are generated from the constraints.
    RecordID:
      type: string
      description: A UUID.
      x-oapi-codegen-extra-tags: { mod: lcase, validate: 'omitnil,min=1,uuid' }
    ShortText:
      type: string
      minLength: 1
      maxLength: 200
      x-oapi-codegen-extra-tags: { mod: trim, validate: 'omitnil,min=1,max=200,text' }
    OptionalShortText:
      type: string
      maxLength: 200
      x-oapi-codegen-extra-tags: { mod: trim, validate: 'omitnil,max=200,text' }
    LongText:
      type: string
      maxLength: 5000
      x-oapi-codegen-extra-tags: { mod: trim, validate: 'omitnil,max=5000,text' }
    Email:
      type: string
      minLength: 1
      maxLength: 254
      x-oapi-codegen-extra-tags: { mod: trim, validate: 'omitnil,min=1,max=254,email' }
    OptionalEmail:
      type: string
      maxLength: 254
      x-oapi-codegen-extra-tags: { mod: trim, validate: 'omitzero,max=254,email' }
    Phone:
      type: string
      description: 7 to 15 digits, with any of `+-()./` and spaces.
      minLength: 1
      maxLength: 40
      x-oapi-codegen-extra-tags: { mod: trim, validate: 'omitnil,min=1,max=40,phone' }
    OptionalPhone:
      type: string
      maxLength: 40
      x-oapi-codegen-extra-tags: { mod: trim, validate: 'omitzero,max=40,phone' }
    Password:
      type: string
      minLength: 1
      x-oapi-codegen-extra-tags: { validate: 'min=1' }
    NewPassword:
      type: string
      description: At least 10 characters and at most 72 bytes.
      minLength: 10
      maxLength: 72
      x-oapi-codegen-extra-tags: { validate: 'min=10,maxbytes=72' }
    DayKey:
      type: string
      description: YYYY-MM-DD.
      pattern: '^\d{4}-\d{2}-\d{2}$'
      x-oapi-codegen-extra-tags: { validate: 'omitnil,min=1,daykey' }
    MinuteOfDay:
      type: integer
      minimum: 0
      maximum: 1440
      x-oapi-codegen-extra-tags: { validate: 'omitnil,gte=0,lte=1440' }
    PartySize:
      type: integer
      minimum: 1
      maximum: 50
      x-oapi-codegen-extra-tags: { validate: 'omitnil,gte=1,lte=50' }
    Capacity:
      type: integer
      minimum: 1
      maximum: 500
      x-oapi-codegen-extra-tags: { validate: 'omitnil,gte=1,lte=500' }
    SlotMinutes:
      type: integer
      minimum: 15
      maximum: 240
      x-oapi-codegen-extra-tags: { validate: 'omitnil,gte=15,lte=240' }
    DurationMinutes:
      type: integer
      minimum: 15
      maximum: 480
      x-oapi-codegen-extra-tags: { validate: 'omitnil,gte=15,lte=480' }
    PageSize:
      type: integer
      minimum: 1
      maximum: 100
      default: 25
      x-oapi-codegen-extra-tags: { validate: 'omitnil,gte=1,lte=100' }
    MemberIDs:
      type: array
      maxItems: 500
      items: { type: string }
      x-oapi-codegen-extra-tags: { mod: 'dive,lcase', validate: 'omitnil,max=500,dive,uuid' }
    GuestInputs:
      type: array
      maxItems: 500
      items: { $ref: '#/components/schemas/GuestInput' }
      x-oapi-codegen-extra-tags: { mod: dive, validate: 'omitnil,max=500,dive' }
    DayKeys:
      type: array
      maxItems: 366
      items: { type: string }
      x-oapi-codegen-extra-tags: { validate: 'omitnil,max=366,dive,daykey' }
    Role:
      type: string
      enum: [hr, employee]
      x-oapi-codegen-extra-tags: { validate: 'omitnil,oneof=hr employee' }
    IDType:
      type: string
      enum: [national_id, passport, driving_licence, other]
      x-oapi-codegen-extra-tags: { validate: 'omitnil,oneof=national_id passport driving_licence other' }
    VisitFilter:
      type: string
      enum: [all, inside, today, missed]
      x-oapi-codegen-extra-tags: { validate: 'omitnil,oneof=all inside today missed' }
    Frequency:
      type: string
      enum: [weekdays, weekly, biweekly]
      x-oapi-codegen-extra-tags: { validate: 'omitnil,oneof=weekdays weekly biweekly' }

    # Errors
    Problem:
      type: object
      required: [title, status, code, detail, errors]
      properties:
        title: { type: string }
        status: { type: integer }
        code: { $ref: '#/components/schemas/ProblemCode' }
        detail: { type: string }
        errors:
          type: array
          items: { $ref: '#/components/schemas/FieldError' }
        takenDates:
          type: array
          description: Present with `series_dates_taken`.
          items: { type: string }
    ProblemCode:
      type: string
      enum:
        - validation_failed
        - malformed_request
        - invalid_credentials
        - unauthenticated
        - forbidden
        - password_change_required
        - not_organizer
        - not_found
        - method_not_allowed
        - payload_too_large
        - rate_limited
        - last_hr_user
        - phone_in_use
        - visitor_exists
        - visitor_anonymized
        - already_clocked_out
        - missed_clock_out
        - guest_already_arrived
        - slot_taken
        - series_dates_taken
        - booking_closed
        - booking_not_ongoing
        - booking_changed
        - export_too_large
        - not_implemented
        - unavailable
        - internal
    FieldError:
      type: object
      required: [field, code]
      properties:
        field:
          type: string
          description: The JSON path of the field, such as `guests[0].name`.
        code: { $ref: '#/components/schemas/FieldErrorCode' }
        limit:
          type: integer
          description: The bound that the value violates.
    FieldErrorCode:
      type: string
      enum:
        - required
        - invalid
        - too_short
        - too_long
        - too_small
        - too_large
        - too_many
        - invalid_email
        - invalid_phone
        - duplicate
        - reserved
        - unknown
        - inactive
        - incorrect
        - unchanged
        - before_clock_in
        - in_future
        - in_past
        - off_grid
        - too_far_ahead
        - before_start
        - range_too_long
        - unsupported_image
        - too_many_pixels
        - unreadable_file
        - missing_column
        - duplicate_column

    # Events
    ServerClock:
      type: object
      required: [serverTime, timeZone]
      properties:
        serverTime: { type: string, format: date-time }
        timeZone:
          type: string
          description: The IANA name of the office time zone.
    Topic:
      type: string
      description: Employees receive only bookings, rooms and users.
      enum: [visits, visitors, purposes, notice, bookings, rooms, users]
    ChangeEvent:
      type: object
      required: [topic]
      properties:
        topic: { $ref: '#/components/schemas/Topic' }
        id:
          type: string
          description: Absent when several records changed.

    # Accounts
    User:
      type: object
      required: [id, email, displayName, role, department, active, createdAt]
      properties:
        id: { type: string }
        email: { type: string }
        displayName: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        department: { type: string }
        active: { type: boolean }
        createdAt: { type: string, format: date-time }
    UserPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/User' }
        nextCursor: { type: string, nullable: true }
    UserWithTemporaryPassword:
      allOf:
        - { $ref: '#/components/schemas/User' }
        - type: object
          required: [temporaryPassword, temporaryPasswordExpiresAt]
          properties:
            temporaryPassword: { type: string }
            temporaryPasswordExpiresAt: { type: string, format: date-time }
    Session:
      allOf:
        - { $ref: '#/components/schemas/ServerClock' }
        - type: object
          required: [user, mustChangePassword]
          properties:
            user: { $ref: '#/components/schemas/User' }
            mustChangePassword: { type: boolean }
    LoginResult:
      allOf:
        - { $ref: '#/components/schemas/Session' }
        - type: object
          required: [token]
          properties:
            token: { type: string }
    LoginRequest:
      type: object
      required: [email, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        password: { $ref: '#/components/schemas/Password' }
    AuthOptions:
      type: object
      required: [passwordCodeEnabled]
      properties:
        passwordCodeEnabled:
          type: boolean
          description: False when the server has no mail settings.
    ChangePasswordRequest:
      type: object
      required: [currentPassword, newPassword]
      properties:
        currentPassword: { $ref: '#/components/schemas/Password' }
        newPassword: { $ref: '#/components/schemas/NewPassword' }
    PasswordCodeRequest:
      type: object
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/Email' }
    PasswordResetRequest:
      type: object
      required: [email, code, newPassword]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        code: { $ref: '#/components/schemas/ShortText' }
        newPassword: { $ref: '#/components/schemas/NewPassword' }
    CreateUserRequest:
      type: object
      required: [email, displayName, role, department]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        displayName: { $ref: '#/components/schemas/ShortText' }
        role: { $ref: '#/components/schemas/Role' }
        department: { $ref: '#/components/schemas/ShortText' }
    UpdateUserRequest:
      type: object
      properties:
        displayName: { $ref: '#/components/schemas/ShortText' }
        role: { $ref: '#/components/schemas/Role' }
        department: { $ref: '#/components/schemas/ShortText' }
        active: { type: boolean }
    ImportResult:
      type: object
      required: [applied, newCount, changedCount, unchangedCount, invalidCount, rows]
      properties:
        applied: { type: boolean }
        newCount: { type: integer }
        changedCount: { type: integer }
        unchangedCount: { type: integer }
        invalidCount: { type: integer }
        rows:
          type: array
          description: The new, changed and invalid rows, in file order.
          items: { $ref: '#/components/schemas/ImportRow' }
    ImportRow:
      type: object
      required: [rowNumber, status, email, displayName, department, role, errors]
      properties:
        rowNumber: { type: integer }
        status: { $ref: '#/components/schemas/ImportRowStatus' }
        email: { type: string }
        displayName: { type: string }
        department: { type: string }
        role: { type: string }
        errors:
          type: array
          items: { $ref: '#/components/schemas/FieldError' }
    ImportRowStatus:
      type: string
      enum: [new, changed, invalid]

    # Visitors and visits
    Dashboard:
      type: object
      required: [totalVisits, todayVisitCount, insideNow, missedClockOutCount, todayMeetingCount, anonymizedVisitorCount, recentVisits]
      properties:
        totalVisits: { type: integer }
        todayVisitCount: { type: integer }
        insideNow: { type: integer }
        missedClockOutCount: { type: integer }
        todayMeetingCount: { type: integer }
        anonymizedVisitorCount:
          type: integer
          description: When it rises, a client must drop the visitor data that it has cached.
        recentVisits:
          type: array
          items: { $ref: '#/components/schemas/Visit' }
    Purpose:
      type: object
      required: [id, label, active]
      properties:
        id: { type: string }
        label: { type: string }
        active: { type: boolean }
    PurposeList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Purpose' }
    CreatePurposeRequest:
      type: object
      required: [label]
      properties:
        label: { $ref: '#/components/schemas/ShortText' }
    UpdatePurposeRequest:
      type: object
      properties:
        label: { $ref: '#/components/schemas/ShortText' }
        active: { type: boolean }
    VisitorNotice:
      type: object
      required: [text]
      properties:
        id:
          type: string
          description: Identifies this version. Absent while no notice is set.
        text: { type: string }
    SetVisitorNoticeRequest:
      type: object
      required: [text]
      properties:
        # The pointer distinguishes a missing text from an empty one, which removes the notice.
        text:
          allOf: [{ $ref: '#/components/schemas/LongText' }]
          x-go-type: '*LongText'
          x-oapi-codegen-extra-tags: { mod: trim, validate: 'required,max=5000,text' }
    UploadedFile:
      type: object
      required: [path]
      properties:
        path: { type: string }
    Visitor:
      description: The personal fields of an anonymized visitor are empty.
      type: object
      required: [id, name, phone, phoneNorm, idType, idNumberMasked, visitCount, lastVisitAt, createdBy]
      properties:
        id: { type: string }
        name: { type: string }
        phone: { type: string }
        phoneNorm: { type: string }
        email: { type: string }
        company: { type: string }
        idType: { $ref: '#/components/schemas/IDType' }
        idNumberMasked: { type: string }
        idPhotoPath: { type: string }
        visitCount: { type: integer }
        lastVisitAt:
          type: string
          format: date-time
          description: The creation time while visitCount is 0.
        createdBy: { type: string }
        anonymizedAt: { type: string, format: date-time }
        anonymizedByName: { type: string }
    VisitorPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Visitor' }
        nextCursor: { type: string, nullable: true }
    CreateVisitorRequest:
      type: object
      required: [name, phone, idType, idNumber]
      properties:
        name: { $ref: '#/components/schemas/ShortText' }
        phone: { $ref: '#/components/schemas/Phone' }
        email: { $ref: '#/components/schemas/OptionalEmail' }
        company: { $ref: '#/components/schemas/OptionalShortText' }
        idType: { $ref: '#/components/schemas/IDType' }
        idNumber: { $ref: '#/components/schemas/ShortText' }
        idPhotoPath: { $ref: '#/components/schemas/OptionalShortText' }
        allowSharedPhone: { type: boolean }
    UpdateVisitorRequest:
      type: object
      properties:
        name: { $ref: '#/components/schemas/ShortText' }
        phone: { $ref: '#/components/schemas/Phone' }
        email: { $ref: '#/components/schemas/OptionalEmail' }
        company: { $ref: '#/components/schemas/OptionalShortText' }
        idType: { $ref: '#/components/schemas/IDType' }
        idNumber: { $ref: '#/components/schemas/ShortText' }
        idPhotoPath: { $ref: '#/components/schemas/OptionalShortText' }
        allowSharedPhone: { type: boolean }
    CheckInDefaults:
      description: The host and department of the last visit, unless that host is deactivated.
      type: object
      properties:
        host: { $ref: '#/components/schemas/Person' }
        department: { type: string }
        insideVisitId:
          type: string
          description: The newest visit that is still inside.
    VisitStatus:
      type: string
      enum: [inside, left]
    Visit:
      type: object
      required: [id, visitorId, visitorName, purpose, hostId, hostName, department, partySize, clockIn, clockOutEdited, status, missedClockOut, clockOutDeadline, signaturePath, createdBy, dayKey]
      properties:
        id: { type: string }
        visitorId: { type: string }
        visitorName:
          type: string
          description: Empty when the visitor is anonymized.
        visitorCompany: { type: string }
        purpose: { type: string }
        hostId: { type: string }
        hostName: { type: string }
        department: { type: string }
        partySize: { type: integer }
        clockIn: { type: string, format: date-time }
        clockOut: { type: string, format: date-time }
        clockOutEdited: { type: boolean }
        status: { $ref: '#/components/schemas/VisitStatus' }
        missedClockOut: { type: boolean }
        clockOutDeadline:
          type: string
          format: date-time
          description: The first 23:59 after clockIn, from which a visit that is inside is a missed clock-out.
        signaturePath: { type: string }
        notes: { type: string }
        createdBy: { type: string }
        dayKey: { type: string }
    VisitPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Visit' }
        nextCursor: { type: string, nullable: true }
    VisitDetail:
      allOf:
        - { $ref: '#/components/schemas/Visit' }
        - type: object
          required: [visitor, clockOutEdits]
          properties:
            visitor: { $ref: '#/components/schemas/Visitor' }
            clockOutEdits:
              type: array
              items: { $ref: '#/components/schemas/ClockOutEdit' }
            noticeText: { type: string }
            meeting: { $ref: '#/components/schemas/MeetingReference' }
    MeetingReference:
      type: object
      required: [bookingId, title]
      properties:
        bookingId: { type: string }
        title: { type: string }
    ClockOutEdit:
      type: object
      required: [editedAt, editedByName, clockOut]
      properties:
        editedAt: { type: string, format: date-time }
        editedByName: { type: string }
        previousClockOut: { type: string, format: date-time }
        clockOut: { type: string, format: date-time }
    CreateVisitRequest:
      description: The purpose is a purpose label or free text. `guestId` marks an expected guest as arrived. `noticeId` is the notice version that the visitor was shown.
      type: object
      required: [visitorId, purpose, hostId, department, partySize, signaturePath]
      properties:
        visitorId: { $ref: '#/components/schemas/RecordID' }
        purpose: { $ref: '#/components/schemas/ShortText' }
        hostId: { $ref: '#/components/schemas/RecordID' }
        department: { $ref: '#/components/schemas/ShortText' }
        partySize: { $ref: '#/components/schemas/PartySize' }
        signaturePath: { $ref: '#/components/schemas/ShortText' }
        notes: { $ref: '#/components/schemas/LongText' }
        guestId: { $ref: '#/components/schemas/RecordID' }
        noticeId: { $ref: '#/components/schemas/RecordID' }
    UpdateVisitRequest:
      type: object
      properties:
        notes: { $ref: '#/components/schemas/LongText' }
    EditClockOutRequest:
      type: object
      required: [clockOut]
      properties:
        clockOut: { type: string, format: date-time }
    ExpectedGuest:
      allOf:
        - { $ref: '#/components/schemas/Guest' }
        - type: object
          required: [bookingId, meetingTitle, roomName, date, startMin, endMin, host]
          properties:
            bookingId: { type: string }
            meetingTitle: { type: string }
            roomName: { type: string }
            date: { type: string }
            startMin: { type: integer }
            endMin: { type: integer }
            host: { $ref: '#/components/schemas/Person' }
    ExpectedGuestList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/ExpectedGuest' }
    RollCall:
      type: object
      required: [generatedAt, items]
      properties:
        generatedAt: { type: string, format: date-time }
        items:
          type: array
          items: { $ref: '#/components/schemas/RollCallEntry' }
    RollCallEntry:
      type: object
      required: [visitId, visitorName, phone, partySize, hostName, clockIn, clockOutDeadline]
      properties:
        visitId: { type: string }
        visitorName: { type: string }
        phone: { type: string }
        partySize: { type: integer }
        hostName: { type: string }
        clockIn: { type: string, format: date-time }
        clockOutDeadline: { type: string, format: date-time }

    # Reports
    Report:
      description: The previous period has the same number of days and ends the day before `from`.
      type: object
      required: [from, to, granularity, visitCount, previousVisitCount, periods, byPurpose, byDepartment, byHour, rooms]
      properties:
        from: { type: string }
        to: { type: string }
        granularity: { $ref: '#/components/schemas/Granularity' }
        visitCount: { type: integer }
        previousVisitCount: { type: integer }
        medianDurationMinutes:
          type: number
          format: double
          description: Absent when no visit in the range has a clock-out.
        periods:
          type: array
          items: { $ref: '#/components/schemas/ReportPeriod' }
        byPurpose:
          type: array
          items: { $ref: '#/components/schemas/LabelCount' }
        byDepartment:
          type: array
          items: { $ref: '#/components/schemas/LabelCount' }
        byHour:
          type: array
          description: 24 counts, indexed by hour of arrival.
          items: { type: integer }
        rooms:
          type: array
          items: { $ref: '#/components/schemas/RoomUsage' }
    Granularity:
      type: string
      enum: [day, month]
    ReportPeriod:
      type: object
      required: [from, to, visitCount, previousVisitCount]
      properties:
        from: { type: string }
        to: { type: string }
        visitCount: { type: integer }
        previousVisitCount: { type: integer }
    LabelCount:
      type: object
      required: [label, count]
      properties:
        label: { type: string }
        count: { type: integer }
    RoomUsage:
      type: object
      required: [roomId, roomName, bookedMinutes, share]
      properties:
        roomId: { type: string }
        roomName: { type: string }
        bookedMinutes: { type: integer }
        share:
          type: number
          format: double
          description: Its fraction of the booked minutes of all rooms, from 0 to 1.

    # Rooms and bookings
    Room:
      type: object
      required: [id, name, capacity, slotMinutes, active]
      properties:
        id: { type: string }
        name: { type: string }
        capacity: { type: integer }
        slotMinutes: { type: integer }
        active: { type: boolean }
    RoomList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Room' }
    CreateRoomRequest:
      type: object
      required: [name, capacity, slotMinutes]
      properties:
        name: { $ref: '#/components/schemas/ShortText' }
        capacity: { $ref: '#/components/schemas/Capacity' }
        slotMinutes: { $ref: '#/components/schemas/SlotMinutes' }
    UpdateRoomRequest:
      type: object
      properties:
        name: { $ref: '#/components/schemas/ShortText' }
        capacity: { $ref: '#/components/schemas/Capacity' }
        slotMinutes: { $ref: '#/components/schemas/SlotMinutes' }
        active: { type: boolean }
    RoomImpact:
      type: object
      required: [upcomingCount, affectedCount]
      properties:
        upcomingCount: { type: integer }
        affectedCount:
          type: integer
          description: Upcoming bookings that are off the new grid or exceed the new capacity.
    TimeRange:
      type: object
      required: [startMin, endMin]
      properties:
        startMin: { type: integer }
        endMin: { type: integer }
    TimeRangeList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/TimeRange' }
    SlotStatus:
      type: string
      enum: [free, booked, ongoing, past]
    Slot:
      description: A slot that has ended is past. Otherwise it has the status of the booking that overlaps it, or is free.
      type: object
      required: [startMin, endMin, status]
      properties:
        startMin: { type: integer }
        endMin: { type: integer }
        status: { $ref: '#/components/schemas/SlotStatus' }
        bookingId: { type: string }
        bookingStartMin: { type: integer }
        bookingEndMin: { type: integer }
    SlotList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Slot' }
    Schedule:
      type: object
      required: [date, items]
      properties:
        date: { type: string }
        items:
          type: array
          items: { $ref: '#/components/schemas/RoomSchedule' }
    RoomSchedule:
      type: object
      required: [room, slots]
      properties:
        room: { $ref: '#/components/schemas/Room' }
        slots:
          type: array
          items: { $ref: '#/components/schemas/Slot' }
    RoomSuggestion:
      type: object
      required: [room, date, startMin, endMin]
      properties:
        room: { $ref: '#/components/schemas/Room' }
        date: { type: string }
        startMin: { type: integer }
        endMin: { type: integer }
    RoomSuggestionList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/RoomSuggestion' }
    Person:
      type: object
      required: [id, displayName, department, active]
      properties:
        id: { type: string }
        displayName: { type: string }
        department: { type: string }
        active: { type: boolean }
    Guest:
      type: object
      required: [id, name]
      properties:
        id: { type: string }
        name:
          type: string
          description: Empty when the linked visitor is anonymized.
        company: { type: string }
        email: { type: string }
        phone: { type: string }
        arrivedAt: { type: string, format: date-time }
    GuestInput:
      description: In an edit, `id` keeps an existing guest and their arrival.
      type: object
      required: [name]
      properties:
        id: { $ref: '#/components/schemas/RecordID' }
        name: { $ref: '#/components/schemas/ShortText' }
        company: { $ref: '#/components/schemas/OptionalShortText' }
        email: { $ref: '#/components/schemas/OptionalEmail' }
        phone: { $ref: '#/components/schemas/OptionalPhone' }
    BookingStatus:
      type: string
      enum: [booked, ongoing, past, cancelled]
    Booking:
      type: object
      required: [id, roomId, roomName, date, startMin, endMin, status, title, organizerId, organizerName, organizerDepartment, memberIds, members, guests, private, redacted, cancelled, createdAt]
      properties:
        id: { type: string }
        roomId: { type: string }
        roomName: { type: string }
        date: { type: string }
        startMin: { type: integer }
        endMin: { type: integer }
        status: { $ref: '#/components/schemas/BookingStatus' }
        title: { type: string }
        agenda: { type: string }
        organizerId: { type: string }
        organizerName: { type: string }
        organizerDepartment: { type: string }
        memberIds:
          type: array
          items: { type: string }
        members:
          type: array
          items: { $ref: '#/components/schemas/Person' }
        guests:
          type: array
          items: { $ref: '#/components/schemas/Guest' }
        private: { type: boolean }
        redacted:
          type: boolean
          description: True when the meeting is private and the caller may see only its room, time and organizer.
        cancelled: { type: boolean }
        seriesId: { type: string }
        frequency: { $ref: '#/components/schemas/Frequency' }
        createdAt: { type: string, format: date-time }
    BookingPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Booking' }
        nextCursor: { type: string, nullable: true }
    CreateBookingRequest:
      type: object
      required: [roomId, date, startMin, endMin, title]
      properties:
        roomId: { $ref: '#/components/schemas/RecordID' }
        date: { $ref: '#/components/schemas/DayKey' }
        startMin: { $ref: '#/components/schemas/MinuteOfDay' }
        endMin: { $ref: '#/components/schemas/MinuteOfDay' }
        title: { $ref: '#/components/schemas/ShortText' }
        agenda: { $ref: '#/components/schemas/LongText' }
        memberIds: { $ref: '#/components/schemas/MemberIDs' }
        guests: { $ref: '#/components/schemas/GuestInputs' }
        private: { type: boolean }
    UpdateBookingRequest:
      type: object
      properties:
        roomId: { $ref: '#/components/schemas/RecordID' }
        date: { $ref: '#/components/schemas/DayKey' }
        startMin: { $ref: '#/components/schemas/MinuteOfDay' }
        endMin: { $ref: '#/components/schemas/MinuteOfDay' }
        title: { $ref: '#/components/schemas/ShortText' }
        agenda: { $ref: '#/components/schemas/LongText' }
        memberIds: { $ref: '#/components/schemas/MemberIDs' }
        guests: { $ref: '#/components/schemas/GuestInputs' }
        private: { type: boolean }
    CreateSeriesRequest:
      description: The booking describes the first date.
      type: object
      required: [booking, frequency, untilDate]
      properties:
        booking: { $ref: '#/components/schemas/CreateBookingRequest' }
        frequency: { $ref: '#/components/schemas/Frequency' }
        untilDate: { $ref: '#/components/schemas/DayKey' }
        skipDates: { $ref: '#/components/schemas/DayKeys' }
    Series:
      type: object
      required: [id, dates, firstBooking]
      properties:
        id: { type: string }
        dates:
          type: array
          items: { type: string }
        firstBooking: { $ref: '#/components/schemas/Booking' }
