paths:
  /sync:
    post:
      operationId: pushSyncOps
      description: >-
        Applies at most 500 ops and answers each one. Ops are validated one by one, so a bad op
        never fails the batch. A revoked token may call this route for 30 days.
      security: [{ phoneToken: [] }]
      x-skip-body-validation: true
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SyncRequest' }
      responses:
        '200':
          description: One result per op.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SyncResponse' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    SyncRequest:
      type: object
      required: [deviceTime, ops]
      properties:
        deviceTime: { type: string, format: date-time }
        ops:
          type: array
          maxItems: 500
          x-go-type: '[]json.RawMessage'
          items: { $ref: '#/components/schemas/SyncOp' }
    SyncOp:
      type: object
      required: [id, table, recordId, payload, createdAt]
      properties:
        id: { type: string, format: uuid }
        table: { $ref: '#/components/schemas/SyncTable' }
        recordId: { type: string, format: uuid }
        payload:
          description: The record as it stands.
          x-go-type: json.RawMessage
          anyOf:
            - $ref: '#/components/schemas/TimeEntryPayload'
            - $ref: '#/components/schemas/PausePayload'
            - $ref: '#/components/schemas/GpsFixPayload'
            - $ref: '#/components/schemas/CorrectionRequestPayload'
        createdAt: { type: string, format: date-time }
    SyncTable: { type: string, enum: [time_entries, pauses, gps_fixes, correction_requests] }
    TimeEntryPayload:
      type: object
      required: [assignmentId, startedAt]
      properties:
        assignmentId: { type: string, format: uuid }
        siteId: { type: string, format: uuid, nullable: true }
        startedAt: { type: string, format: date-time }
        stoppedAt: { type: string, format: date-time, nullable: true }
        note: { type: string, maxLength: 500, nullable: true }
    PausePayload:
      type: object
      required: [timeEntryId, startedAt]
      properties:
        timeEntryId: { type: string, format: uuid }
        startedAt: { type: string, format: date-time }
        endedAt: { type: string, format: date-time, nullable: true }
    GpsFixPayload:
      type: object
      required: [timeEntryId, event, capturedAt]
      properties:
        timeEntryId: { type: string, format: uuid }
        event: { $ref: '#/components/schemas/TimerEvent' }
        capturedAt: { type: string, format: date-time }
        lat: { type: number, format: double, minimum: -90, maximum: 90, nullable: true }
        lng: { type: number, format: double, minimum: -180, maximum: 180, nullable: true }
        accuracyM: { type: number, format: double, minimum: 0, nullable: true }
        mocked: { type: boolean }
    CorrectionRequestPayload:
      type: object
      description: Immutable. Names the entry to correct or, if none was started, the assignment.
      required: [reason, startedAt, stoppedAt]
      properties:
        assignmentId: { type: string, format: uuid, nullable: true }
        timeEntryId: { type: string, format: uuid, nullable: true }
        reason: { $ref: '#/components/schemas/CorrectionRequestReason' }
        startedAt: { type: string, format: date-time }
        stoppedAt: { type: string, format: date-time }
        note: { type: string, maxLength: 500, nullable: true }
    SyncResponse:
      type: object
      required: [results, accessRevoked]
      properties:
        results: { type: array, items: { $ref: '#/components/schemas/SyncResult' } }
        accessRevoked: { type: boolean }
    SyncResult:
      type: object
      required: [id, status]
      properties:
        id: { type: string }
        status: { $ref: '#/components/schemas/SyncStatus' }
        code: { type: string }
    SyncStatus: { type: string, enum: [accepted, retry, rejected] }
