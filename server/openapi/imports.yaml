paths:
  /imports/{kind}/preview:
    post:
      operationId: previewImport
      description: >-
        Reads an XLSX or CSV file of at most 5 MiB and 5,000 rows, and writes nothing. Refuses with
        body_too_large, too_many_rows, too_many_columns, unpacked_too_large, unsupported_file,
        malformed_csv (details.rowNumber), no_rows, missing_column or duplicate_column (details.column) or
        several_sheets (details.sheets).
      x-max-body-bytes: 5246976
      x-timeout-seconds: 60
      parameters:
        - $ref: '#/components/parameters/ImportKindPath'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/ImportUpload' }
      responses:
        '200':
          description: What an import would do with each row.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ImportReport' }
        default: { $ref: '#/components/responses/Error' }
  /imports/{kind}:
    post:
      operationId: runImport
      description: >-
        Adds all new rows or none. Refuses as the preview does, and with faulty_rows.
      x-max-body-bytes: 5246976
      x-timeout-seconds: 60
      parameters:
        - $ref: '#/components/parameters/ImportKindPath'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/ImportUpload' }
      responses:
        '200':
          description: What the import did with each row.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ImportReport' }
        default: { $ref: '#/components/responses/Error' }
  /imports/{kind}/template:
    get:
      operationId: getImportTemplate
      description: The headers are German for the language de, and otherwise English.
      parameters:
        - $ref: '#/components/parameters/ImportKindPath'
        - { name: language, in: query, schema: { $ref: '#/components/schemas/Language' } }
      responses:
        '200':
          description: An XLSX file with the header row.
          headers:
            Content-Disposition: { required: true, schema: { type: string } }
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    ImportKindPath:
      { name: kind, in: path, required: true, schema: { $ref: '#/components/schemas/ImportKind' } }
  schemas:
    ImportKind: { type: string, enum: [employees, sites] }
    ImportUpload:
      type: object
      required: [file]
      properties:
        file: { type: string, format: binary }
    ImportColumn:
      type: string
      enum:
        [
          name,
          firstName,
          lastName,
          language,
          personnelNumber,
          phone,
          mobile,
          clientName,
          address,
          street,
          houseNumber,
          postalCode,
          city,
          hourlyRate,
          radius,
          lat,
          lng,
          notes,
        ]
    ImportReport:
      type: object
      required: [rows, ignoredHeaders]
      properties:
        rows: { type: array, items: { $ref: '#/components/schemas/ImportRow' } }
        sheetName: { type: string, description: 'The sheet that was read, if there are several.' }
        ignoredHeaders:
          type: array
          description: The headers of the file that name no known column.
          items: { type: string }
    ImportRow:
      type: object
      description: Holds employee or site, as far as it could be read.
      required: [rowNumber, status, faults]
      properties:
        rowNumber: { type: integer, description: As a spreadsheet program shows it. }
        status: { $ref: '#/components/schemas/ImportRowStatus' }
        faults: { type: array, items: { $ref: '#/components/schemas/ImportFault' } }
        employee: { $ref: '#/components/schemas/NewEmployee' }
        site: { $ref: '#/components/schemas/NewSite' }
        createdId: { type: string, format: uuid, description: Set by an import for a new row. }
    ImportRowStatus: { type: string, enum: [new, present, faulty] }
    ImportFault:
      type: object
      required: [cause, value]
      properties:
        column: { $ref: '#/components/schemas/ImportColumn' }
        cause: { $ref: '#/components/schemas/ImportFaultCause' }
        value:
          {
            type: string,
            description: "The start of the cell, the earlier row's number or the other address.",
          }
    ImportFaultCause:
      type: string
      enum:
        [
          required,
          invalid,
          too_long,
          out_of_range,
          ambiguous_number,
          scientific_notation,
          unreadable_text,
          taken,
          other_address,
          conflicting_row,
          extra_cells,
        ]
