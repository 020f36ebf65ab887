paths:
  /auth/code:
    post:
      operationId: signInWithCode
      description: Refuses with 401 not_recognised, 403 revoked or 429 rate_limited (details.retryAfterSeconds).
      security: []
      x-skip-origin-check: true
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeCredentials' }
      responses:
        '200':
          description: The phone is signed in.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PhoneSession' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    CodeCredentials:
      type: object
      required: [code, deviceId]
      properties:
        code: { type: string, maxLength: 64 }
        deviceId: { type: string, minLength: 1, maxLength: 128 }
    PhoneSession:
      type: object
      required: [token, employee, company]
      properties:
        token: { type: string }
        employee: { $ref: '#/components/schemas/PhoneEmployee' }
        company: { $ref: '#/components/schemas/PhoneCompany' }
    PhoneEmployee:
      type: object
      required: [id, name, language]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        language: { $ref: '#/components/schemas/Language' }
    PhoneCompany:
      type: object
      required: [name, timeZone, coordinateRetentionDays]
      properties:
        name: { type: string }
        timeZone: { type: string }
        coordinateRetentionDays: { type: integer }
