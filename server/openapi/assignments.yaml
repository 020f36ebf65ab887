paths:
  /assignments:
    post:
      operationId: createAssignment
      description: >-
        Past dates are allowed. Refuses employeeId with the cause inactive, and plannedEnd with the
        cause equals_start.
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewAssignment' }
      responses:
        '201':
          description: The assignment.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Assignment' }
        default: { $ref: '#/components/responses/Error' }
  /assignments/{id}:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    patch:
      operationId: updateAssignment
      description: >-
        An omitted field keeps its value. A new employeeId for an assignment that needs cover is a
        substitution. Refuses with stale_version, and as createAssignment does.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AssignmentUpdate' }
      responses:
        '200':
          description: The updated assignment.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Assignment' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteAssignment
      description: Its time entries stay, flagged assignment_deleted. Refuses with stale_version.
      parameters:
        - { name: version, in: query, schema: { $ref: '#/components/schemas/EditVersion' } }
      responses:
        '204': { description: The assignment is deleted. }
        default: { $ref: '#/components/responses/Error' }
  /assignments/{id}/restore:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    post:
      operationId: restoreAssignment
      description: Undoes a deletion. Refuses with not_found if the site has been deleted.
      responses:
        '200':
          description: The restored assignment.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Assignment' }
        default: { $ref: '#/components/responses/Error' }
  /assignments/{id}/substitutes:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: findSubstitutes
      description: >-
        Active employees who are neither absent nor planned at the assignment's time. Those who
        know the site come first, then those with the least planned time in that week. Those who
        would rest less than 11 hours before or after another date's assignment come last.
      responses:
        '200':
          description: The substitutes.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SubstituteList' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    EditVersion:
      type: integer
      description: The version that the edit is based on. Without it the edit is unconditional.
      minimum: 1
      maximum: 2147483647
    AssignmentNotes: { type: string, maxLength: 1000 }
    NewAssignment:
      type: object
      required: [employeeId, siteId, date, plannedStart, plannedEnd]
      properties:
        employeeId: { type: string, format: uuid }
        siteId: { type: string, format: uuid }
        date: { $ref: '#/components/schemas/Date' }
        plannedStart: { $ref: '#/components/schemas/WallTime' }
        plannedEnd: { $ref: '#/components/schemas/WallTime' }
        notes: { $ref: '#/components/schemas/AssignmentNotes' }
    AssignmentUpdate:
      type: object
      properties:
        employeeId: { type: string, format: uuid }
        siteId: { type: string, format: uuid }
        date: { $ref: '#/components/schemas/Date' }
        plannedStart: { $ref: '#/components/schemas/WallTime' }
        plannedEnd: { $ref: '#/components/schemas/WallTime' }
        notes: { $ref: '#/components/schemas/AssignmentNotes' }
        version: { $ref: '#/components/schemas/EditVersion' }
    Assignment:
      type: object
      description: A plannedEnd before plannedStart lies on the next day.
      required:
        - id
        - employeeId
        - siteId
        - date
        - plannedStart
        - plannedEnd
        - startsAt
        - endsAt
        - notes
        - version
        - updatedAt
        - status
        - overlapping
        - needsCover
        - delivered
      properties:
        id: { type: string, format: uuid }
        employeeId: { type: string, format: uuid }
        siteId: { type: string, format: uuid }
        date: { $ref: '#/components/schemas/Date' }
        plannedStart: { $ref: '#/components/schemas/WallTime' }
        plannedEnd: { $ref: '#/components/schemas/WallTime' }
        startsAt: { type: string, format: date-time }
        endsAt: { type: string, format: date-time }
        notes: { type: string }
        version: { type: integer }
        updatedAt: { type: string, format: date-time }
        seriesId: { type: string, format: uuid }
        seriesDate: { $ref: '#/components/schemas/Date' }
        status: { $ref: '#/components/schemas/AssignmentStatus' }
        overlapping:
          type: boolean
          description: The employee has another assignment at the same time.
        needsCover:
          type: boolean
          description: It can still be started, and its employee is absent, inactive or deleted.
        substitutedEmployeeId: { type: string, format: uuid }
        delivered:
          type: boolean
          description: The employee's phone has received this version.
        timeEntry: { $ref: '#/components/schemas/ScheduleEntry' }
    AssignmentStatus:
      type: string
      description: >-
        Derived from the entries of the assignment's employee, voided ones aside. Without an entry
        it is late from 10 minutes after the planned start, and missed once the start window closes.
      enum: [planned, late, running, paused, done, missed]
    SubstituteList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Substitute' } }
    Substitute:
      type: object
      required: [employee, siteAssignmentCount, weekPlannedSeconds]
      properties:
        employee: { $ref: '#/components/schemas/ScheduleEmployee' }
        siteAssignmentCount:
          type: integer
          description: Assignments at the site in the last 180 days.
        weekPlannedSeconds: { type: integer }
