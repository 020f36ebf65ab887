paths:
  /assignment-series:
    post:
      operationId: createAssignmentSeries
      description: >-
        Creates one assignment per crew member and matching date. firstDate lies within a year of
        today (cause out_of_range). Refuses lastDate with the causes before_start and
        no_occurrence, employeeIds with inactive, and plannedEnd with equals_start.
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AssignmentSeriesInput' }
      responses:
        '201':
          description: The series.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AssignmentSeries' }
        default: { $ref: '#/components/responses/Error' }
  /assignment-series/{id}:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: getAssignmentSeries
      responses:
        '200':
          description: The series.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AssignmentSeries' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateAssignmentSeries
      description: >-
        Applies the values to the occurrences from firstDate on. Past, started, deleted and singly
        edited occurrences stay as they are. Refuses with stale_version, and as
        createAssignmentSeries does.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AssignmentSeriesInput' }
      responses:
        '200':
          description: The updated series.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AssignmentSeries' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: endAssignmentSeries
      description: Deletes the occurrences from `from` on, except past and started ones.
      parameters: [{ $ref: '#/components/parameters/From' }]
      responses:
        '204': { description: The series has ended. }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    AssignmentSeriesInput:
      type: object
      required: [employeeIds, siteId, firstDate, weekdays, intervalWeeks, plannedStart, plannedEnd]
      properties:
        employeeIds:
          type: array
          minItems: 1
          maxItems: 30
          uniqueItems: true
          items: { type: string, format: uuid }
        siteId: { type: string, format: uuid }
        firstDate: { $ref: '#/components/schemas/Date' }
        lastDate: { $ref: '#/components/schemas/Date' }
        weekdays:
          type: array
          description: 1 is Monday, 7 is Sunday.
          minItems: 1
          maxItems: 7
          uniqueItems: true
          items: { type: integer, minimum: 1, maximum: 7 }
        intervalWeeks: { type: integer, minimum: 1, maximum: 4 }
        skipHolidays: { type: boolean }
        plannedStart: { $ref: '#/components/schemas/WallTime' }
        plannedEnd: { $ref: '#/components/schemas/WallTime' }
        notes: { $ref: '#/components/schemas/AssignmentNotes' }
        version: { $ref: '#/components/schemas/EditVersion' }
    AssignmentSeries:
      type: object
      description: The values of the latest edit, which apply from firstDate on.
      required:
        - id
        - employeeIds
        - siteId
        - firstDate
        - weekdays
        - intervalWeeks
        - skipHolidays
        - plannedStart
        - plannedEnd
        - notes
        - version
      properties:
        id: { type: string, format: uuid }
        employeeIds: { type: array, items: { type: string, format: uuid } }
        siteId: { type: string, format: uuid }
        firstDate: { $ref: '#/components/schemas/Date' }
        lastDate: { $ref: '#/components/schemas/Date' }
        weekdays: { type: array, items: { type: integer } }
        intervalWeeks: { type: integer }
        skipHolidays: { type: boolean }
        plannedStart: { $ref: '#/components/schemas/WallTime' }
        plannedEnd: { $ref: '#/components/schemas/WallTime' }
        notes: { type: string }
        version: { type: integer }
