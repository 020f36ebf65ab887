paths:
  /absences:
    post:
      operationId: createAbsence
      description: >-
        Refuses with absence_overlap (details firstDate and lastDate), and lastDate with the causes
        before_start and range_too_long (over 366 days).
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AbsenceInput' }
      responses:
        '201':
          description: The absence.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Absence' }
        default: { $ref: '#/components/responses/Error' }
  /absences/{id}:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: getAbsence
      responses:
        '200':
          description: The absence.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Absence' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateAbsence
      description: Refuses with stale_version, and as createAbsence does.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AbsenceInput' }
      responses:
        '200':
          description: The updated absence.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Absence' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteAbsence
      responses:
        '204': { description: The absence is deleted. }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    AbsenceKind: { type: string, enum: [sick, holiday] }
    AbsenceInput:
      type: object
      required: [employeeId, kind, firstDate, lastDate]
      properties:
        employeeId: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/AbsenceKind' }
        firstDate: { $ref: '#/components/schemas/Date' }
        lastDate: { $ref: '#/components/schemas/Date' }
        version: { $ref: '#/components/schemas/EditVersion' }
    Absence:
      type: object
      required: [id, employeeId, kind, firstDate, lastDate, version]
      properties:
        id: { type: string, format: uuid }
        employeeId: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/AbsenceKind' }
        firstDate: { $ref: '#/components/schemas/Date' }
        lastDate: { $ref: '#/components/schemas/Date' }
        version: { type: integer }
