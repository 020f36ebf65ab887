paths:
  /time-entries:
    get:
      operationId: listTimeEntries
      description: Newest first, voided entries included. `from` and `to` filter by the entry's date.
      parameters:
        - { name: from, in: query, schema: { $ref: '#/components/schemas/Date' } }
        - { name: to, in: query, schema: { $ref: '#/components/schemas/Date' } }
        - { name: employeeId, in: query, schema: { type: string, format: uuid } }
        - { name: siteId, in: query, schema: { type: string, format: uuid } }
        - { name: invoiceId, in: query, schema: { type: string, format: uuid } }
        - name: needsReview
          in: query
          description: True keeps only the entries with a flag and no review mark.
          schema: { type: boolean }
        - $ref: '#/components/parameters/RecordCursor'
        - $ref: '#/components/parameters/RecordLimit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TimeEntryPage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createTimeEntry
      description: >-
        Creates an entry that was never started. The times are checked as for a correction. Refuses
        with 404 not_found for the employee, the site, or an assignment that was never theirs.
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewTimeEntry' }
      responses:
        '201':
          description: The entry.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TimeEntry' }
        default: { $ref: '#/components/responses/Error' }
  /time-entries/{id}:
    get:
      operationId: getTimeEntry
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: The entry.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TimeEntry' }
        default: { $ref: '#/components/responses/Error' }
  /time-entries/{id}/corrections:
    post:
      operationId: correctTimeEntry
      description: >-
        Sets start, end and pauses, and so closes an open entry. Refuses with 409 stale_version or
        entry_voided, and with the field causes stoppedAt before_start or duration_too_long (over
        48 hours), pauses.N.endedAt before_start, and pauses.N.startedAt or pauses.N.endedAt
        outside_entry, and pauses.N.startedAt overlapping.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Correction' }
      responses:
        '200':
          description: The entry.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TimeEntry' }
        default: { $ref: '#/components/responses/Error' }
  /time-entries/{id}/void:
    post:
      operationId: voidTimeEntry
      description: >-
        Closes the entry and takes it out of every total. Refuses with 409 stale_version or
        entry_voided.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TimeEntryDecision' }
      responses:
        '200':
          description: The entry.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TimeEntry' }
        default: { $ref: '#/components/responses/Error' }
  /time-entries/{id}/review:
    post:
      operationId: reviewTimeEntry
      description: Marks the entry's flags as reviewed. Refuses with 409 stale_version.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TimeEntryReview' }
      responses:
        '200':
          description: The entry.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TimeEntry' }
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    RecordCursor:
      name: cursor
      in: query
      description: The nextCursor of the previous page.
      schema: { type: string, maxLength: 128 }
    RecordLimit:
      name: limit
      in: query
      description: The size of the page; 100 by default.
      schema: { type: integer, minimum: 1, maximum: 500 }
  schemas:
    TimeEntryFlag:
      type: string
      enum:
        - far
        - low_accuracy
        - no_location
        - mock_location
        - max_duration_exceeded
        - overlap
        - assignment_deleted
        - assignment_changed
        - sync_conflict
        - clock_skew
        - after_revocation
        - changed_after_invoice
    TimeEntryPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/TimeEntrySummary' } }
        nextCursor: { type: string }
        totals: { $ref: '#/components/schemas/TimeEntryTotals' }
    TimeEntryTotals:
      type: object
      description: >-
        Over all pages, without voided entries. Present on the first page of a list that is bounded
        by `from` and `to`, by `invoiceId` or by `needsReview`.
      required: [entryCount, workedSeconds]
      properties:
        entryCount: { type: integer }
        workedSeconds: { type: integer }
    TimeEntrySummary:
      type: object
      required:
        - id
        - version
        - assignmentId
        - employeeId
        - employeeName
        - siteId
        - siteName
        - date
        - planned
        - status
        - startedAt
        - stoppedAt
        - workedSeconds
        - pauseSeconds
        - pauses
        - note
        - corrected
        - correctionReason
        - voided
        - flags
        - needsReview
        - reviewedAt
        - invoiceId
        - invoiced
        - updatedAt
      properties:
        id: { type: string, format: uuid }
        version: { type: integer, description: Rises with every change of the entry. }
        assignmentId: { type: string, format: uuid, nullable: true }
        employeeId: { type: string, format: uuid }
        employeeName: { type: string }
        siteId: { type: string, format: uuid }
        siteName: { type: string }
        date: { $ref: '#/components/schemas/Date' }
        planned:
          description: Null without an assignment.
          nullable: true
          allOf: [{ $ref: '#/components/schemas/PlannedInterval' }]
        status: { $ref: '#/components/schemas/TimeEntryStatus' }
        startedAt: { type: string, format: date-time }
        stoppedAt: { type: string, format: date-time, nullable: true }
        workedSeconds:
          { type: integer, description: Zero while the entry is open and once it is voided. }
        pauseSeconds:
          { type: integer, description: 'While the entry is open, up to the time of the reply.' }
        pauses: { type: array, items: { $ref: '#/components/schemas/Pause' } }
        note: { type: string, nullable: true }
        corrected: { type: boolean, description: 'A manager corrected, created or voided it.' }
        correctionReason: { type: string, nullable: true }
        voided: { type: boolean }
        flags: { type: array, items: { $ref: '#/components/schemas/TimeEntryFlag' } }
        needsReview: { type: boolean }
        reviewedAt: { type: string, format: date-time, nullable: true }
        invoiceId:
          type: string
          format: uuid
          nullable: true
          description: The draft or issued invoice that holds the entry.
        invoiced: { type: boolean, description: The invoice has been issued. }
        updatedAt: { type: string, format: date-time }
    PlannedInterval:
      type: object
      required: [startsAt, endsAt]
      properties:
        startsAt: { type: string, format: date-time }
        endsAt: { type: string, format: date-time }
    TimeEntry:
      allOf:
        - $ref: '#/components/schemas/TimeEntrySummary'
        - type: object
          required: [site, gpsFixes, history]
          properties:
            site: { $ref: '#/components/schemas/TimeEntrySite' }
            gpsFixes: { type: array, items: { $ref: '#/components/schemas/GpsFix' } }
            history:
              type: array
              description: Oldest first.
              items: { $ref: '#/components/schemas/HistoryEvent' }
    TimeEntrySite:
      type: object
      description: The site as it is today. A fix keeps the distance from when it arrived.
      required: [address, lat, lng, radiusM]
      properties:
        address: { type: string }
        lat: { type: number, format: double, nullable: true }
        lng: { type: number, format: double, nullable: true }
        radiusM: { type: integer }
    GpsFix:
      type: object
      description: Null coordinates with a flag other than no_location have been erased.
      required: [id, timeEntryId, event, capturedAt, lat, lng, accuracyM, distanceM, mocked, flag]
      properties:
        id: { type: string, format: uuid }
        timeEntryId: { type: string, format: uuid }
        event: { $ref: '#/components/schemas/TimerEvent' }
        capturedAt: { type: string, format: date-time }
        lat: { type: number, format: double, nullable: true }
        lng: { type: number, format: double, nullable: true }
        accuracyM: { type: number, format: double, nullable: true }
        distanceM: { type: number, format: double, nullable: true }
        mocked: { type: boolean }
        flag: { $ref: '#/components/schemas/GpsFlag' }
    HistoryEventKind:
      { type: string, enum: [created, corrected, voided, reviewed, device_conflict] }
    HistoryEvent:
      type: object
      description: >-
        `created` has `after`; `corrected` and `voided` have `before` and `after`; `device_conflict`
        has `deviceRecord` and no manager.
      required: [id, kind, createdAt]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/HistoryEventKind' }
        createdAt: { type: string, format: date-time }
        managerName: { type: string }
        reason: { type: string }
        before: { $ref: '#/components/schemas/TimeEntryTimes' }
        after: { $ref: '#/components/schemas/TimeEntryTimes' }
        deviceRecord: { $ref: '#/components/schemas/DeviceRecord' }
    TimeEntryTimes:
      type: object
      required: [startedAt, stoppedAt, workedSeconds, pauses]
      properties:
        startedAt: { type: string, format: date-time }
        stoppedAt: { type: string, format: date-time, nullable: true }
        workedSeconds: { type: integer }
        pauses: { type: array, items: { $ref: '#/components/schemas/Pause' } }
    DeviceRecord:
      type: object
      description: >-
        What a phone sent and the server did not apply. `startedAt` and `endedAt` are the start and
        stop of an entry, or the two ends of a pause. A GPS fix has `event`, and its capture time as
        `startedAt`.
      required: [table, recordId, startedAt]
      properties:
        table: { $ref: '#/components/schemas/SyncTable' }
        recordId: { type: string, format: uuid }
        startedAt: { type: string, format: date-time }
        endedAt: { type: string, format: date-time }
        note: { type: string }
        assignmentId: { type: string, format: uuid }
        siteId: { type: string, format: uuid }
        event: { $ref: '#/components/schemas/TimerEvent' }
    CorrectionReason:
      { type: string, pattern: '[^\p{Z}\p{Cc}\p{Cf}]', minLength: 1, maxLength: 500 }
    ExpectedEntryVersion:
      type: integer
      description: The version that the manager saw. The request is refused if the entry has another.
      minimum: 1
      maximum: 2147483647
    PauseInput:
      type: object
      required: [startedAt, endedAt]
      properties:
        startedAt: { type: string, format: date-time }
        endedAt: { type: string, format: date-time }
    Correction:
      type: object
      required: [startedAt, stoppedAt, pauses, reason]
      properties:
        startedAt: { type: string, format: date-time }
        stoppedAt: { type: string, format: date-time }
        pauses: { type: array, maxItems: 100, items: { $ref: '#/components/schemas/PauseInput' } }
        reason: { $ref: '#/components/schemas/CorrectionReason' }
        version: { $ref: '#/components/schemas/ExpectedEntryVersion' }
    NewTimeEntry:
      type: object
      required: [employeeId, siteId, startedAt, stoppedAt, pauses, reason]
      properties:
        employeeId: { type: string, format: uuid }
        siteId: { type: string, format: uuid }
        assignmentId: { type: string, format: uuid }
        startedAt: { type: string, format: date-time }
        stoppedAt: { type: string, format: date-time }
        pauses: { type: array, maxItems: 100, items: { $ref: '#/components/schemas/PauseInput' } }
        reason: { $ref: '#/components/schemas/CorrectionReason' }
    TimeEntryDecision:
      type: object
      required: [reason]
      properties:
        reason: { $ref: '#/components/schemas/CorrectionReason' }
        version: { $ref: '#/components/schemas/ExpectedEntryVersion' }
    TimeEntryReview:
      type: object
      properties:
        version: { $ref: '#/components/schemas/ExpectedEntryVersion' }
