paths:
  /review-counts:
    get:
      operationId: getReviewCounts
      description: What waits for a manager, over all dates.
      responses:
        '200':
          description: The counts.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReviewCounts' }
        default: { $ref: '#/components/responses/Error' }
  /correction-requests:
    get:
      operationId: listCorrectionRequests
      description: Newest first.
      parameters:
        - name: status
          in: query
          description: The default is pending.
          schema: { $ref: '#/components/schemas/CorrectionRequestStatus' }
        - $ref: '#/components/parameters/RecordCursor'
        - $ref: '#/components/parameters/RecordLimit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CorrectionRequestPage' }
        default: { $ref: '#/components/responses/Error' }
  /correction-requests/{id}/accept:
    post:
      operationId: acceptCorrectionRequest
      description: >-
        Corrects the entry to the proposed times and keeps its pauses within them, or creates the
        entry if the request names none. `version` is the entry's. Refuses with 409
        request_decided, stale_version or entry_voided.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TimeEntryDecision' }
      responses:
        '200':
          description: The corrected or created entry.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TimeEntry' }
        default: { $ref: '#/components/responses/Error' }
  /correction-requests/{id}/decline:
    post:
      operationId: declineCorrectionRequest
      description: Refuses with 409 request_decided.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CorrectionRequestRefusal' }
      responses:
        '204': { description: The request is declined. }
        default: { $ref: '#/components/responses/Error' }
  /rejected-ops:
    get:
      operationId: listRejectedOps
      description: The sync ops that could not be applied and are not dismissed, newest first.
      parameters:
        - $ref: '#/components/parameters/RecordCursor'
        - $ref: '#/components/parameters/RecordLimit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RejectedOpPage' }
        default: { $ref: '#/components/responses/Error' }
  /rejected-ops/{id}/dismiss:
    post:
      operationId: dismissRejectedOp
      description: Takes the op off the list. It stays stored.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: The op is dismissed. }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    ReviewCounts:
      type: object
      required: [timeEntries, correctionRequests, rejectedOps]
      properties:
        timeEntries: { type: integer }
        correctionRequests: { type: integer }
        rejectedOps: { type: integer }
    CorrectionRequestPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/CorrectionRequest' } }
        nextCursor: { type: string }
    CorrectionRequest:
      type: object
      required:
        - id
        - employeeId
        - employeeName
        - siteId
        - siteName
        - assignmentId
        - reason
        - startedAt
        - stoppedAt
        - note
        - proposedWorkedSeconds
        - status
        - declineReason
        - createdAt
      properties:
        id: { type: string, format: uuid }
        employeeId: { type: string, format: uuid }
        employeeName: { type: string }
        siteId: { type: string, format: uuid }
        siteName: { type: string }
        assignmentId: { type: string, format: uuid, nullable: true }
        timeEntry: { $ref: '#/components/schemas/TimeEntrySummary' }
        reason: { $ref: '#/components/schemas/CorrectionRequestReason' }
        startedAt: { type: string, format: date-time }
        stoppedAt: { type: string, format: date-time }
        note: { type: string, nullable: true }
        proposedWorkedSeconds: { type: integer, description: The worked time that accepting gives. }
        status: { $ref: '#/components/schemas/CorrectionRequestStatus' }
        declineReason: { type: string, nullable: true }
        createdAt: { type: string, format: date-time }
    CorrectionRequestRefusal:
      type: object
      required: [reason]
      properties:
        reason: { $ref: '#/components/schemas/CorrectionReason' }
    RejectedOpPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/RejectedOp' } }
        nextCursor: { type: string }
    RejectionCode:
      type: string
      description: >-
        invalid_op, the op or its payload is malformed; invalid_time, an instant is outside 1970 to
        2099, or a request's times are reversed or over 48 hours apart; note_too_long;
        unknown_assignment, it was never this employee's; unknown_site, the assignment never had
        it; id_conflict, the id belongs to another record; entry_rejected, the op's entry was.
      enum:
        - invalid_op
        - invalid_time
        - note_too_long
        - unknown_assignment
        - unknown_site
        - id_conflict
        - entry_rejected
    RejectedOp:
      type: object
      required: [id, employeeId, employeeName, code, payload, receivedAt]
      properties:
        id: { type: string, format: uuid }
        employeeId: { type: string, format: uuid }
        employeeName: { type: string }
        table: { $ref: '#/components/schemas/SyncTable' }
        recordId: { type: string, format: uuid }
        code: { $ref: '#/components/schemas/RejectionCode' }
        payload:
          { type: string, description: 'The JSON text that the phone sent, without coordinates.' }
        startedAt:
          type: string
          format: date-time
          description: The payload's startedAt or capturedAt if it is readable.
        endedAt:
          type: string
          format: date-time
          description: The payload's stoppedAt or endedAt if it is readable.
        receivedAt: { type: string, format: date-time }
