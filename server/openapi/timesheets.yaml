paths:
  /timesheets:
    get:
      operationId: listTimesheets
      description: Active employees, and former ones with entries or absences in the month.
      parameters:
        - $ref: '#/components/parameters/Month'
      responses:
        '200':
          description: The month's totals per employee, by name.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TimesheetList' }
        default: { $ref: '#/components/responses/Error' }
  /timesheets/export:
    get:
      operationId: exportTimesheets
      x-timeout-seconds: 120
      parameters:
        - $ref: '#/components/parameters/Month'
        - name: format
          in: query
          required: true
          schema: { $ref: '#/components/schemas/TimesheetExportFormat' }
      responses:
        '200': { $ref: '#/components/responses/Download' }
        default: { $ref: '#/components/responses/Error' }
  /employees/{id}/timesheet:
    get:
      operationId: getTimesheet
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Month'
      responses:
        '200':
          description: The employee's month.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Timesheet' }
        default: { $ref: '#/components/responses/Error' }
  /employees/{id}/timesheet/pdf:
    get:
      operationId: getTimesheetPdf
      description: The record of working time that MiLoG §17 requires, in German.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Month'
      responses:
        '200': { $ref: '#/components/responses/Download' }
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    Month:
      name: month
      in: query
      required: true
      description: YYYY-MM.
      schema: { type: string, pattern: '^20[0-9]{2}-(0[1-9]|1[0-2])$', maxLength: 7 }
  schemas:
    TimesheetExportFormat:
      type: string
      description: pdf gives a ZIP archive with one PDF per employee.
      enum: [csv, xlsx, pdf]
    TimesheetList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/TimesheetSummary' } }
    Timesheet:
      type: object
      required: [summary, days]
      properties:
        summary: { $ref: '#/components/schemas/TimesheetSummary' }
        days:
          type: array
          description: The days that have an entry or an absence, ascending.
          items: { $ref: '#/components/schemas/TimesheetDay' }
    TimesheetSummary:
      type: object
      required:
        - employee
        - totals
        - gapSeconds
        - workedDayCount
        - sickDayCount
        - holidayDayCount
        - warningCount
        - openEntryCount
        - unreviewedEntryCount
      properties:
        employee: { $ref: '#/components/schemas/TimesheetEmployee' }
        totals: { $ref: '#/components/schemas/TimesheetTotals' }
        gapSeconds: { type: integer }
        workedDayCount: { type: integer }
        sickDayCount: { type: integer, description: Calendar days. }
        holidayDayCount: { type: integer, description: Calendar days. }
        warningCount: { type: integer }
        openEntryCount: { type: integer, description: Open entries count in no total. }
        unreviewedEntryCount: { type: integer }
    TimesheetEmployee:
      type: object
      required: [id, name, personnelNumber, former]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        personnelNumber: { type: string }
        former: { type: boolean, description: Deactivated or deleted. }
    TimesheetTotals:
      type: object
      description: >-
        Time that entries share counts once. Night, Sunday and public-holiday time are parts of
        the worked time, split by the clock, and may coincide.
      required: [workedSeconds, pauseSeconds, nightSeconds, sundaySeconds, publicHolidaySeconds]
      properties:
        workedSeconds: { type: integer }
        pauseSeconds: { type: integer }
        nightSeconds: { type: integer }
        sundaySeconds: { type: integer }
        publicHolidaySeconds: { type: integer }
    TimesheetDay:
      type: object
      required: [date, entries, totals, gapSeconds, warnings]
      properties:
        date: { $ref: '#/components/schemas/Date' }
        publicHoliday: { type: string }
        absence: { $ref: '#/components/schemas/AbsenceKind' }
        entries: { type: array, items: { $ref: '#/components/schemas/TimesheetEntry' } }
        totals: { $ref: '#/components/schemas/TimesheetTotals' }
        gapSeconds: { type: integer }
        warnings: { type: array, items: { $ref: '#/components/schemas/WorkingTimeWarning' } }
    TimesheetEntry:
      type: object
      required:
        - id
        - siteName
        - startedAt
        - stoppedAt
        - pauses
        - totals
        - gapSeconds
        - overlapSeconds
        - correctionReason
        - needsReview
      properties:
        id: { type: string, format: uuid }
        siteName: { type: string }
        startedAt: { type: string, format: date-time }
        stoppedAt: { type: string, format: date-time, nullable: true }
        pauses: { type: array, items: { $ref: '#/components/schemas/TimesheetPause' } }
        totals: { $ref: '#/components/schemas/TimesheetTotals' }
        gapSeconds:
          type: integer
          description: The time since the day's previous entry, if that was at another site.
        overlapSeconds: { type: integer, description: Worked time that an earlier entry counts. }
        correctionReason: { type: string, nullable: true }
        needsReview: { type: boolean }
    TimesheetPause:
      type: object
      required: [startedAt, endedAt]
      properties:
        startedAt: { type: string, format: date-time }
        endedAt: { type: string, format: date-time }
    WorkingTimeWarning:
      type: string
      description: A possible breach of ArbZG §§3–5. It changes no total.
      enum: [daily_maximum_exceeded, break_too_short, rest_too_short]
