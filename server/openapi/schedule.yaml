paths:
  /schedule:
    get:
      operationId: getSchedule
      description: The company's plan from `from` to `to` (at most 42 days).
      parameters:
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
      responses:
        '200':
          description: The schedule.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Schedule' }
        default: { $ref: '#/components/responses/Error' }
  /schedule/today:
    get:
      operationId: getTodaySchedule
      description: >-
        Today's assignments; earlier ones that reach into today, have an open entry or were missed
        yesterday; and those of the next 6 days that need cover or have a substitute.
      responses:
        '200':
          description: The schedule.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TodaySchedule' }
        default: { $ref: '#/components/responses/Error' }
  /schedule/copy-previous-week:
    post:
      operationId: copyPreviousWeek
      description: >-
        Copies the assignments of the week before `date` into its week. Skips occurrences of a
        series, inactive or deleted employees, deleted sites, and what the week already has.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/WeekCopyRequest' }
      responses:
        '200':
          description: What was copied.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WeekCopyResult' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    Schedule:
      type: object
      required: [employees, sites, assignments, absences, holidays, seriesLimitDate]
      properties:
        employees:
          type: array
          description: Every active employee, and each other one that the reply refers to.
          items: { $ref: '#/components/schemas/ScheduleEmployee' }
        sites:
          type: array
          description: Every site that the reply refers to.
          items: { $ref: '#/components/schemas/ScheduleSite' }
        assignments:
          type: array
          description: Ordered by start.
          items: { $ref: '#/components/schemas/Assignment' }
        absences: { type: array, items: { $ref: '#/components/schemas/Absence' } }
        holidays: { type: array, items: { $ref: '#/components/schemas/ScheduleHoliday' } }
        seriesLimitDate: { $ref: '#/components/schemas/Date' }
    TodaySchedule:
      type: object
      required: [date, schedule, unplannedEntries]
      properties:
        date: { $ref: '#/components/schemas/Date' }
        schedule: { $ref: '#/components/schemas/Schedule' }
        unplannedEntries:
          type: array
          description: Open entries that no assignment of the schedule shows.
          items: { $ref: '#/components/schemas/ScheduleEntry' }
    ScheduleEmployee:
      type: object
      required: [id, name, phone, active]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        phone: { type: string }
        active: { type: boolean, description: False for a deleted employee too. }
    ScheduleSite:
      type: object
      required: [id, name, address]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        address: { type: string }
    ScheduleHoliday:
      type: object
      required: [date, name]
      properties:
        date: { $ref: '#/components/schemas/Date' }
        name: { type: string }
    ScheduleEntry:
      type: object
      required: [id, employeeId, siteId, status, startedAt, workedSeconds, needsReview]
      properties:
        id: { type: string, format: uuid }
        employeeId: { type: string, format: uuid }
        siteId: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/TimeEntryStatus' }
        startedAt: { type: string, format: date-time }
        stoppedAt: { type: string, format: date-time }
        workedSeconds: { type: integer }
        needsReview: { type: boolean }
    WeekCopyRequest:
      type: object
      required: [date]
      properties:
        date: { $ref: '#/components/schemas/Date' }
    WeekCopyResult:
      type: object
      required: [createdCount, skippedCount]
      properties:
        createdCount: { type: integer }
        skippedCount:
          type: integer
          description: Assignments left out because of an inactive employee or a deleted site.
