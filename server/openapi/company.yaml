paths:
  /company:
    get:
      operationId: getCompany
      responses:
        '200':
          description: The manager's company.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Company' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateCompany
      description: An omitted field keeps its value. invoiceNumberStart is refused with the cause numbering_started once an invoice has been issued.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CompanyUpdate' }
      responses:
        '200':
          description: The updated company.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Company' }
        default: { $ref: '#/components/responses/Error' }
  /company/logo:
    get:
      operationId: getCompanyLogo
      responses:
        '200':
          description: The logo.
          content:
            image/png:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: uploadCompanyLogo
      description: >-
        A PNG or JPEG of at most 2 MiB and 4,000 by 4,000 pixels. Refuses with
        unsupported_image, image_too_large or body_too_large.
      x-max-body-bytes: 2101248
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, format: binary }
      responses:
        '200':
          description: The updated company.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Company' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteCompanyLogo
      responses:
        '204': { description: The company has no logo. }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    TimeZone:
      type: string
      description: An IANA name, such as Europe/Berlin.
      format: time-zone
      maxLength: 64
    FederalState:
      type: string
      description: DE observes the nationwide public holidays only.
      enum: [DE, BB, BE, BW, BY, HB, HE, HH, MV, NI, NW, RP, SH, SL, SN, ST, TH]
    CustomHoliday:
      type: object
      required: [date, name, yearly]
      properties:
        date: { $ref: '#/components/schemas/Date' }
        name: { $ref: '#/components/schemas/Name' }
        yearly: { type: boolean, description: The day and month apply in every year. }
    NewCompany:
      type: object
      required: [name, timeZone]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        timeZone: { $ref: '#/components/schemas/TimeZone' }
    CompanyUpdate:
      type: object
      properties:
        name: { $ref: '#/components/schemas/Name' }
        timeZone: { $ref: '#/components/schemas/TimeZone' }
        defaultHourlyRateCents: { type: integer, minimum: 0, maximum: 100000 }
        billingAddress: { $ref: '#/components/schemas/PostalAddress' }
        taxNumber: { type: string, maxLength: 30 }
        vatId: { type: string, maxLength: 30 }
        iban: { type: string, maxLength: 50 }
        email: { $ref: '#/components/schemas/OptionalEmail' }
        phone: { type: string, maxLength: 40 }
        smallBusiness: { type: boolean, description: Invoices carry no VAT (UStG §19). }
        paymentTermDays: { type: integer, minimum: 0, maximum: 120 }
        invoiceFooter:
          type: string
          description: Register court, register number and managing directors (GmbHG §35a).
          maxLength: 200
        invoiceNumberPrefix: { type: string, pattern: '^[A-Za-z0-9/_.-]*$', maxLength: 12 }
        invoiceNumberStart: { type: integer, minimum: 1, maximum: 999999999 }
        federalState: { $ref: '#/components/schemas/FederalState' }
        nightStart: { $ref: '#/components/schemas/WallTime' }
        nightEnd: { $ref: '#/components/schemas/WallTime' }
        customHolidays:
          { type: array, maxItems: 100, items: { $ref: '#/components/schemas/CustomHoliday' } }
        coordinateRetentionDays: { type: integer, minimum: 1, maximum: 730 }
    Company:
      type: object
      required:
        - id
        - name
        - timeZone
        - defaultHourlyRateCents
        - billingAddress
        - taxNumber
        - vatId
        - iban
        - email
        - phone
        - smallBusiness
        - paymentTermDays
        - invoiceFooter
        - invoiceNumberPrefix
        - invoiceNumberStart
        - federalState
        - nightStart
        - nightEnd
        - customHolidays
        - coordinateRetentionDays
        - numberingStarted
        - createdAt
      properties:
        id: { type: string, format: uuid }
        name: { $ref: '#/components/schemas/Name' }
        timeZone: { $ref: '#/components/schemas/TimeZone' }
        defaultHourlyRateCents: { type: integer, minimum: 0, maximum: 100000 }
        billingAddress: { $ref: '#/components/schemas/PostalAddress' }
        taxNumber: { type: string, maxLength: 30 }
        vatId: { type: string, maxLength: 30 }
        iban: { type: string, maxLength: 50 }
        email: { $ref: '#/components/schemas/OptionalEmail' }
        phone: { type: string, maxLength: 40 }
        smallBusiness: { type: boolean, description: Invoices carry no VAT (UStG §19). }
        paymentTermDays: { type: integer, minimum: 0, maximum: 120 }
        invoiceFooter:
          type: string
          description: Register court, register number and managing directors (GmbHG §35a).
          maxLength: 200
        invoiceNumberPrefix: { type: string, pattern: '^[A-Za-z0-9/_.-]*$', maxLength: 12 }
        invoiceNumberStart: { type: integer, minimum: 1, maximum: 999999999 }
        federalState: { $ref: '#/components/schemas/FederalState' }
        nightStart: { $ref: '#/components/schemas/WallTime' }
        nightEnd: { $ref: '#/components/schemas/WallTime' }
        customHolidays:
          { type: array, maxItems: 100, items: { $ref: '#/components/schemas/CustomHoliday' } }
        coordinateRetentionDays: { type: integer, minimum: 1, maximum: 730 }
        numberingStarted: { type: boolean, description: An invoice has been issued. }
        logoId: { type: string, format: uuid, description: Changes with each upload. }
        createdAt: { type: string, format: date-time }
