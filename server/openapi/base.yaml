openapi: 3.0.3
info:
  title: Klarzeit API
  version: 1.0.0
  description: >-
    Serves the cleaners' phone app (bearer token) and the owners' console (session cookie).
    Instants are RFC 3339, ranges include both ends, and another company's id answers as an
    unknown id does. A request body is limited to 1 MiB unless its operation sets x-max-body-bytes.
servers:
  - url: /api
security:
  - managerSession: []
paths:
  /health:
    get:
      operationId: getHealth
      security: []
      responses:
        '200':
          description: The database is reachable.
          content:
            application/json:
              schema:
                type: object
                required: [status]
                properties:
                  status: { type: string }
        default: { $ref: '#/components/responses/Error' }
  /live:
    get:
      operationId: subscribeManagerEvents
      description: WebSocket. Each message is a LiveEvent of the manager's company.
      responses:
        '101': { description: The connection was upgraded. }
        default: { $ref: '#/components/responses/Error' }
  /plan/live:
    get:
      operationId: subscribePlanEvents
      description: >-
        WebSocket. Each message is a LiveEvent of type plan_changed for the token's employee.
        The client offers the subprotocols "bearer" and its token. Revocation closes the socket.
      security: [{ phoneToken: [] }]
      responses:
        '101': { description: The connection was upgraded. }
        default: { $ref: '#/components/responses/Error' }
components:
  securitySchemes:
    managerSession: { type: apiKey, in: cookie, name: klarzeit_session }
    phoneToken: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    Id: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    From: { name: from, in: query, required: true, schema: { $ref: '#/components/schemas/Date' } }
    To: { name: to, in: query, required: true, schema: { $ref: '#/components/schemas/Date' } }
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      description: >-
        Makes a retry safe. For 7 days, a request with the same key and body creates nothing and
        returns the first one's record. Another body, or a record that has been removed since, is
        refused with idempotency_key_used. A refused request leaves its key unused.
      schema: { type: string, pattern: '^[A-Za-z0-9_-]+$', minLength: 1, maxLength: 64 }
  responses:
    Download:
      description: A file, with its type and name in the headers.
      content:
        '*/*':
          schema: { type: string, format: binary }
    Error:
      description: The request was refused or failed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
  schemas:
    Error:
      type: object
      required: [code, message]
      properties:
        code: { type: string, description: A stable snake_case key that clients translate. }
        message: { type: string }
        fields:
          type: object
          description: >-
            Dotted field path to a snake_case cause. The general causes are required, invalid,
            too_short, too_long, too_small and too_large.
          additionalProperties: { type: string }
        details:
          type: object
          description: Values that the translation of the code needs.
          additionalProperties: true
    Date:
      type: string
      format: date
      description: YYYY-MM-DD, from 2000 to 2099.
      maxLength: 10
      x-go-type: calendar.Date
      x-go-type-import: { path: klarzeit/server/internal/calendar }
    WallTime:
      type: string
      description: HH:mm in the company's time zone.
      pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$'
      maxLength: 5
      x-go-type: calendar.WallTime
      x-go-type-import: { path: klarzeit/server/internal/calendar }
    Name:
      type: string
      pattern: '[^\p{Z}\p{Cc}\p{Cf}]'
      minLength: 1
      maxLength: 120
    Email:
      type: string
      format: email-address
      minLength: 1
      maxLength: 254
    OptionalEmail:
      type: string
      description: An e-mail address, or the empty string for none.
      format: email-address
      maxLength: 254
    Language:
      type: string
      enum: [de, tr, pl, ro, ar, bg, en, ru, uk]
    PostalAddress:
      type: object
      description: A part that is not known yet is the empty string.
      required: [street, postalCode, city, countryCode]
      properties:
        street: { type: string, maxLength: 120 }
        postalCode: { type: string, maxLength: 12 }
        city: { type: string, maxLength: 80 }
        countryCode: { type: string, pattern: '^[A-Z]{2}$', maxLength: 2 }
    LiveEvent:
      type: object
      required: [type]
      properties:
        type: { $ref: '#/components/schemas/LiveEventType' }
    LiveEventType:
      type: string
      enum:
        - plan_changed
        - plan_delivered
        - time_entries_changed
        - employees_changed
        - sites_changed
        - invoices_changed
        - company_changed
