paths:
  /invoices:
    get:
      operationId: listInvoices
      description: Drafts first, then by descending number.
      parameters:
        - { name: filter, in: query, schema: { $ref: '#/components/schemas/InvoiceFilter' } }
        - name: search
          in: query
          description: Part of the number or of the client's name.
          schema: { type: string, maxLength: 120 }
        - { name: cursor, in: query, schema: { type: string, maxLength: 64 } }
        - { name: limit, in: query, schema: { type: integer, minimum: 1, maximum: 200 } }
      responses:
        '200':
          description: One page, and the totals of all invoices.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InvoiceList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createInvoiceDraft
      description: >-
        Reserves the client's unbilled Done entries of a period of at most 731 days. Refuses with
        nothing_to_bill.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewInvoice' }
      responses:
        '201':
          description: The draft.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Invoice' }
        default: { $ref: '#/components/responses/Error' }
  /invoice-drafts:
    post:
      operationId: createInvoiceDrafts
      description: Creates a draft for each client with unbilled time in the period.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/InvoicePeriod' }
      responses:
        '201':
          description: The drafts, by client name; none if all time is billed.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InvoiceDraftList' }
        default: { $ref: '#/components/responses/Error' }
  /unbilled-time:
    get:
      operationId: listUnbilledTime
      parameters:
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
      responses:
        '200':
          description: What a draft for the period would hold, by client name.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UnbilledTimeList' }
        default: { $ref: '#/components/responses/Error' }
  /invoices/{id}:
    get:
      operationId: getInvoice
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The invoice.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Invoice' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: refreshInvoiceDraft
      description: >-
        Rebuilds the draft from the current entries and rates. An omitted date keeps its value.
        Refuses with invoice_not_draft.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/InvoiceDraftUpdate' }
      responses:
        '200':
          description: The draft.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Invoice' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteInvoiceDraft
      description: Refuses with invoice_not_draft.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: The draft's entries are unbilled again. }
        default: { $ref: '#/components/responses/Error' }
  /invoices/{id}/review:
    get:
      operationId: getInvoiceReview
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The entries behind the lines, and what needs attention.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InvoiceReview' }
        default: { $ref: '#/components/responses/Error' }
  /invoices/{id}/issue:
    post:
      operationId: issueInvoice
      description: >-
        Refuses with invoice_not_draft, nothing_to_bill, unreviewed_overlap (details.entryCount),
        missing_details (fields names each InvoiceRequiredDetail), invoice_number_taken
        (details.number) or draft_changed (details.totalCents and details.grossCents). After
        draft_changed the draft is up to date, and can be issued.
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: version
          in: query
          description: The version of the draft that the manager has seen.
          schema: { type: integer, minimum: 1, maximum: 999999999 }
      responses:
        '200':
          description: The issued invoice.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Invoice' }
        default: { $ref: '#/components/responses/Error' }
  /invoices/{id}/cancel:
    post:
      operationId: cancelInvoice
      description: >-
        Releases the entries. Refuses with invoice_not_issued, invoice_cancelled,
        invoice_is_cancellation or invoice_number_taken.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '201':
          description: The cancellation invoice.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Invoice' }
        default: { $ref: '#/components/responses/Error' }
  /invoices/{id}/payment:
    put:
      operationId: markInvoicePaid
      description: >-
        Refuses with invoice_not_issued, invoice_cancelled or invoice_is_cancellation. A paidOn
        after today has the cause in_future.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/InvoicePayment' }
      responses:
        '200':
          description: The paid invoice.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Invoice' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: markInvoiceUnpaid
      description: >-
        Refuses with invoice_not_issued, invoice_cancelled or invoice_is_cancellation.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The open invoice.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Invoice' }
        default: { $ref: '#/components/responses/Error' }
  /invoices/{id}/send:
    post:
      operationId: sendInvoice
      description: >-
        Mails both files to the client's current address. Refuses with invoice_not_issued,
        invoice_cancelled, client_email_missing, mail_pending or mail_not_configured.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '202':
          description: The invoice, with its pending mail.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Invoice' }
        default: { $ref: '#/components/responses/Error' }
  /invoices/{id}/preview:
    get:
      operationId: getInvoicePreview
      description: Refuses with invoice_not_draft.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: A PDF without a number, marked as a draft.
          headers:
            Content-Disposition: { required: true, schema: { type: string } }
          content:
            application/pdf:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
  /invoices/{id}/pdf:
    get:
      operationId: getInvoicePdf
      description: Refuses with invoice_not_issued.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The PDF as stored at issue.
          headers:
            Content-Disposition: { required: true, schema: { type: string } }
          content:
            application/pdf:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
  /invoices/{id}/xrechnung:
    get:
      operationId: getInvoiceXRechnung
      description: Refuses with invoice_not_issued.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The XRechnung 3 file (UBL) as stored at issue.
          headers:
            Content-Disposition: { required: true, schema: { type: string } }
          content:
            application/xml:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
