paths:
  /plan:
    get:
      operationId: getPlan
      description: >-
        The employee's assignments from `from` to `to` (at most 200 days), and their entries and
        correction requests from the first day of the month of `from`. An open entry and a pending
        request are included whatever their date, and so are those corrected or decided since that
        day. Refuses with 403 revoked.
      security: [{ phoneToken: [] }]
      parameters:
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
        - { name: If-None-Match, in: header, schema: { type: string, maxLength: 256 } }
      responses:
        '200':
          description: The plan.
          headers:
            ETag: { required: true, schema: { type: string } }
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Plan' }
        '304':
          description: The plan has not changed.
          headers:
            ETag: { required: true, schema: { type: string } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    Plan:
      type: object
      required:
        [
          version,
          employee,
          company,
          assignments,
          sites,
          timeEntries,
          correctionRequests,
          utcOffsets,
        ]
      properties:
        version: { type: integer, format: int64 }
        employee: { $ref: '#/components/schemas/PhoneEmployee' }
        company: { $ref: '#/components/schemas/PhoneCompany' }
        assignments: { type: array, items: { $ref: '#/components/schemas/PlanAssignment' } }
        sites:
          type: array
          description: Every site that an assignment, entry or request of this reply refers to.
          items: { $ref: '#/components/schemas/PlanSite' }
        timeEntries: { type: array, items: { $ref: '#/components/schemas/PlanTimeEntry' } }
        correctionRequests:
          type: array
          items: { $ref: '#/components/schemas/PlanCorrectionRequest' }
        utcOffsets:
          type: array
          description: Ascending; covers the oldest entry until a year after `to`.
          items: { $ref: '#/components/schemas/UtcOffset' }
    UtcOffset:
      type: object
      required: [from, offsetMinutes]
      properties:
        from: { type: string, format: date-time }
        offsetMinutes: { type: integer }
    PlanAssignment:
      type: object
      description: It has `absence` if the employee is absent on its date.
      required: [id, siteId, date, plannedStart, plannedEnd, startsAt, endsAt, notes]
      properties:
        id: { type: string, format: uuid }
        siteId: { type: string, format: uuid }
        date: { $ref: '#/components/schemas/Date' }
        plannedStart: { $ref: '#/components/schemas/WallTime' }
        plannedEnd: { $ref: '#/components/schemas/WallTime' }
        startsAt: { type: string, format: date-time }
        endsAt: { type: string, format: date-time }
        notes: { type: string }
        absence: { $ref: '#/components/schemas/AbsenceKind' }
    PlanSite:
      type: object
      required: [id, name, address, lat, lng, radiusM, notes]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        address: { type: string }
        lat: { type: number, format: double, nullable: true }
        lng: { type: number, format: double, nullable: true }
        radiusM: { type: integer }
        notes: { type: string }
    PlanTimeEntry:
      type: object
      required:
        - id
        - assignmentId
        - siteId
        - date
        - status
        - startedAt
        - stoppedAt
        - workedSeconds
        - note
        - corrected
        - correctionReason
        - voided
        - pauses
        - gpsFixes
        - corrections
      properties:
        id: { type: string, format: uuid }
        assignmentId: { type: string, format: uuid, nullable: true }
        siteId: { type: string, format: uuid }
        date: { $ref: '#/components/schemas/Date' }
        status: { $ref: '#/components/schemas/TimeEntryStatus' }
        startedAt: { type: string, format: date-time }
        stoppedAt: { type: string, format: date-time, nullable: true }
        workedSeconds: { type: integer }
        note: { type: string, nullable: true }
        corrected: { type: boolean, description: 'A manager corrected, created or voided it.' }
        correctionReason: { type: string, nullable: true }
        voided: { type: boolean }
        pauses: { type: array, items: { $ref: '#/components/schemas/Pause' } }
        gpsFixes: { type: array, items: { $ref: '#/components/schemas/PlanGpsFix' } }
        corrections:
          type: array
          description: Oldest first.
          items: { $ref: '#/components/schemas/PlanCorrection' }
    PlanCorrection:
      type: object
      required: [createdAt, reason, previousWorkedSeconds, workedSeconds]
      properties:
        createdAt: { type: string, format: date-time }
        reason: { type: string }
        previousWorkedSeconds:
          type: integer
          nullable: true
          description: Null when the entry was open or did not exist.
        workedSeconds: { type: integer }
    PlanGpsFix:
      type: object
      required: [id, event, capturedAt, distanceM, flag]
      properties:
        id: { type: string, format: uuid }
        event: { $ref: '#/components/schemas/TimerEvent' }
        capturedAt: { type: string, format: date-time }
        distanceM: { type: number, format: double, nullable: true }
        flag: { $ref: '#/components/schemas/GpsFlag' }
    PlanCorrectionRequest:
      type: object
      required:
        - id
        - assignmentId
        - timeEntryId
        - siteId
        - reason
        - startedAt
        - stoppedAt
        - note
        - status
        - declineReason
        - createdAt
      properties:
        id: { type: string, format: uuid }
        assignmentId: { type: string, format: uuid, nullable: true }
        timeEntryId: { type: string, format: uuid, nullable: true }
        siteId: { type: string, format: uuid }
        reason: { $ref: '#/components/schemas/CorrectionRequestReason' }
        startedAt: { type: string, format: date-time }
        stoppedAt: { type: string, format: date-time }
        note: { type: string, nullable: true }
        status: { $ref: '#/components/schemas/CorrectionRequestStatus' }
        declineReason: { type: string, nullable: true }
        createdAt: { type: string, format: date-time }
    Pause:
      type: object
      required: [id, startedAt, endedAt]
      properties:
        id: { type: string, format: uuid }
        startedAt: { type: string, format: date-time }
        endedAt: { type: string, format: date-time, nullable: true }
    TimeEntryStatus: { type: string, enum: [running, paused, done] }
    TimerEvent: { type: string, enum: [start, pause, resume, stop] }
    GpsFlag: { type: string, enum: [ok, far, low_accuracy, no_location] }
    CorrectionRequestReason:
      type: string
      enum: [forgot_start, forgot_stop, stopped_by_mistake]
    CorrectionRequestStatus: { type: string, enum: [pending, accepted, declined] }
