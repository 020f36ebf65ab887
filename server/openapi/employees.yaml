paths:
  /employees:
    get:
      operationId: listEmployees
      parameters:
        - $ref: '#/components/parameters/IncludeDeleted'
      responses:
        '200':
          description: The employees, by name.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/EmployeeList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createEmployee
      description: >-
        Refuses personnelNumber with the cause taken.
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewEmployee' }
      responses:
        '201':
          description: The new employee.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Employee' }
        default: { $ref: '#/components/responses/Error' }
  /employees/{id}:
    get:
      operationId: getEmployee
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The employee, even if deleted.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Employee' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateEmployee
      description: >-
        An omitted field keeps its value. Deactivating revokes the code and keeps the assignments.
        Refuses personnelNumber with the cause taken.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EmployeeUpdate' }
      responses:
        '200':
          description: The updated employee.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Employee' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteEmployee
      description: >-
        Revokes the code. Time entries stay, and upcoming assignments stay and need cover.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: The employee is deleted. }
        default: { $ref: '#/components/responses/Error' }
  /employees/{id}/deletion-preview:
    get:
      operationId: previewEmployeeDeletion
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: What would need cover after a deletion or deactivation.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeletionPreview' }
        default: { $ref: '#/components/responses/Error' }
  /employees/{id}/code:
    post:
      operationId: issueSignInCode
      description: >-
        Revokes the previous code. Refuses with employee_inactive.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '201':
          description: The code, which no other reply repeats.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/IssuedSignInCode' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: revokeSignInCode
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: The employee has no valid code. }
        default: { $ref: '#/components/responses/Error' }
  /sign-in-codes:
    post:
      operationId: issueSignInCodes
      description: >-
        Issues a code for each employee, or for none. Refuses with employee_inactive.
      x-timeout-seconds: 120
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInCodeSelection' }
      responses:
        '201':
          description: The codes, which no other reply repeats.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/IssuedSignInCodeList' }
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    IncludeDeleted: { name: includeDeleted, in: query, schema: { type: boolean } }
  schemas:
    PersonnelNumber: { type: string, maxLength: 30 }
    PhoneNumber: { type: string, maxLength: 40 }
    NewEmployee:
      type: object
      required: [name, language]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        language: { $ref: '#/components/schemas/Language' }
        personnelNumber: { $ref: '#/components/schemas/PersonnelNumber' }
        phone: { $ref: '#/components/schemas/PhoneNumber' }
    EmployeeUpdate:
      type: object
      properties:
        name: { $ref: '#/components/schemas/Name' }
        language: { $ref: '#/components/schemas/Language' }
        personnelNumber: { $ref: '#/components/schemas/PersonnelNumber' }
        phone: { $ref: '#/components/schemas/PhoneNumber' }
        active: { type: boolean }
    Employee:
      type: object
      required: [id, name, language, personnelNumber, phone, active, deleted, codeState]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        language: { $ref: '#/components/schemas/Language' }
        personnelNumber: { type: string }
        phone: { type: string }
        active: { type: boolean, description: False for a deleted employee too. }
        deleted: { type: boolean }
        codeState: { $ref: '#/components/schemas/SignInCodeState' }
        codeIssuedAt: { type: string, format: date-time }
        lastContactAt: { type: string, format: date-time }
    EmployeeList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Employee' } }
    DeletionPreview:
      type: object
      required: [upcomingAssignmentCount]
      properties:
        upcomingAssignmentCount:
          type: integer
          description: Assignments that have no time entry and whose planned start lies ahead.
    SignInCodeState: { type: string, enum: [none, active, revoked] }
    SignInCodeSelection:
      type: object
      required: [employeeIds]
      properties:
        employeeIds:
          type: array
          minItems: 1
          maxItems: 500
          uniqueItems: true
          items: { type: string, format: uuid }
    IssuedSignInCode:
      type: object
      required: [employeeId, code]
      properties:
        employeeId: { type: string, format: uuid }
        code: { type: string }
    IssuedSignInCodeList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/IssuedSignInCode' } }
