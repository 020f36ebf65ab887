paths: {}
components:
  schemas:
    InvoiceStatus: { type: string, enum: [draft, issued, paid, cancelled] }
    InvoiceKind: { type: string, enum: [invoice, cancellation] }
    InvoiceFilter:
      type: string
      description: open includes overdue, and cancelled includes cancellation invoices.
      enum: [draft, open, overdue, paid, cancelled]
    VatMode: { type: string, enum: [standard, small_business, reverse_charge] }
    InvoicePeriod:
      type: object
      required: [periodFrom, periodTo]
      properties:
        periodFrom: { $ref: '#/components/schemas/Date' }
        periodTo: { $ref: '#/components/schemas/Date' }
    NewInvoice:
      type: object
      required: [clientId, periodFrom, periodTo]
      properties:
        clientId: { type: string, format: uuid }
        periodFrom: { $ref: '#/components/schemas/Date' }
        periodTo: { $ref: '#/components/schemas/Date' }
    InvoiceDraftUpdate:
      type: object
      properties:
        periodFrom: { $ref: '#/components/schemas/Date' }
        periodTo: { $ref: '#/components/schemas/Date' }
    InvoicePayment:
      type: object
      required: [paidOn]
      properties:
        paidOn: { $ref: '#/components/schemas/Date' }
    Invoice:
      type: object
      description: A cancellation invoice has negative hours and amounts.
      required:
        - id
        - companyId
        - kind
        - status
        - version
        - number
        - clientId
        - clientName
        - periodFrom
        - periodTo
        - lines
        - vatMode
        - totalCents
        - vatCents
        - grossCents
        - overdue
        - hasChangedEntries
      properties:
        id: { type: string, format: uuid }
        companyId: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/InvoiceKind' }
        status: { $ref: '#/components/schemas/InvoiceStatus' }
        version: { type: integer, description: Incremented whenever the draft changes. }
        number: { type: string, nullable: true, description: Null for a draft. }
        clientId: { type: string, format: uuid }
        clientName: { type: string }
        periodFrom: { $ref: '#/components/schemas/Date' }
        periodTo: { $ref: '#/components/schemas/Date' }
        lines: { type: array, items: { $ref: '#/components/schemas/InvoiceLine' } }
        vatMode: { $ref: '#/components/schemas/VatMode' }
        totalCents: { type: integer, description: The net sum of the lines. }
        vatCents: { type: integer }
        grossCents: { type: integer }
        issueDate: { $ref: '#/components/schemas/Date' }
        dueDate: { $ref: '#/components/schemas/Date' }
        paidOn: { $ref: '#/components/schemas/Date' }
        overdue: { type: boolean }
        hasChangedEntries:
          type: boolean
          description: An entry was corrected or voided after the issue.
        cancels: { $ref: '#/components/schemas/InvoiceReference' }
        cancelledBy: { $ref: '#/components/schemas/InvoiceReference' }
        mail: { $ref: '#/components/schemas/InvoiceMail' }
    InvoiceLine:
      type: object
      description: One site at one rate.
      required: [siteId, siteName, firstDate, lastDate, hours, rateCents, amountCents]
      properties:
        siteId: { type: string, format: uuid }
        siteName: { type: string }
        firstDate: { $ref: '#/components/schemas/Date' }
        lastDate: { $ref: '#/components/schemas/Date' }
        hours: { type: number, format: double }
        rateCents: { type: integer }
        amountCents: { type: integer }
    InvoiceReference:
      type: object
      required: [id, number]
      properties:
        id: { type: string, format: uuid }
        number: { type: string }
    InvoiceMail:
      type: object
      description: The latest mail of the invoice.
      required: [status, recipient, attemptCount]
      properties:
        status: { $ref: '#/components/schemas/InvoiceMailStatus' }
        recipient: { type: string }
        attemptCount: { type: integer }
        sentAt: { type: string, format: date-time }
    InvoiceMailStatus: { type: string, enum: [pending, sent, failed] }
    InvoiceList:
      type: object
      required: [items, totals]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Invoice' } }
        nextCursor: { type: string }
        totals: { $ref: '#/components/schemas/InvoiceTotals' }
    InvoiceTotals:
      type: object
      description: Gross amounts, whatever the filter. The open ones include the overdue ones.
      required: [draftCount, draftCents, openCount, openCents, overdueCount, overdueCents]
      properties:
        draftCount: { type: integer }
        draftCents: { type: integer }
        openCount: { type: integer }
        openCents: { type: integer }
        overdueCount: { type: integer }
        overdueCents: { type: integer }
    InvoiceDraftList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Invoice' } }
    UnbilledTimeList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/UnbilledTime' } }
    UnbilledTime:
      type: object
      required: [clientId, clientName, hours, totalCents]
      properties:
        clientId: { type: string, format: uuid }
        clientName: { type: string }
        hours: { type: number, format: double }
        totalCents: { type: integer }
    InvoiceReview:
      type: object
      required: [entries]
      properties:
        entries: { type: array, items: { $ref: '#/components/schemas/InvoiceEntry' } }
        draftCheck: { $ref: '#/components/schemas/InvoiceDraftCheck' }
    InvoiceEntry:
      type: object
      description: A time entry as it is billed.
      required:
        - id
        - lineIndex
        - employeeName
        - date
        - startedAt
        - stoppedAt
        - workedSeconds
        - needsReview
        - hasUnreviewedOverlap
      properties:
        id: { type: string, format: uuid }
        lineIndex: { type: integer }
        employeeName: { type: string }
        date: { $ref: '#/components/schemas/Date' }
        startedAt: { type: string, format: date-time }
        stoppedAt: { type: string, format: date-time }
        workedSeconds: { type: integer }
        needsReview: { type: boolean }
        hasUnreviewedOverlap: { type: boolean }
        currentWorkedSeconds:
          type: integer
          description: Present if the entry's times have changed since; 0 if it was voided.
    InvoiceDraftCheck:
      type: object
      required: [missingDetails, hasIban, openEntryIds, pendingRequestCount, olderEntryCount]
      properties:
        currentGrossCents:
          type: integer
          description: Present if entries, rates or the VAT mode have changed since the draft.
        missingDetails:
          type: array
          items: { $ref: '#/components/schemas/InvoiceRequiredDetail' }
        hasIban: { type: boolean }
        openEntryIds:
          type: array
          description: The client's running and paused entries in the period.
          items: { type: string, format: uuid }
        pendingRequestCount:
          type: integer
          description: Undecided correction requests for the client's sites in the period.
        olderEntryCount: { type: integer, description: Unbilled Done entries before the period. }
        oldestEntryDate: { $ref: '#/components/schemas/Date' }
    InvoiceRequiredDetail:
      type: string
      description: The record and its field. A vatId can stand in for company.taxNumber.
      enum:
        - company.billingAddress.street
        - company.billingAddress.postalCode
        - company.billingAddress.city
        - company.taxNumber
        - company.email
        - company.phone
        - client.billingAddress.street
        - client.billingAddress.postalCode
        - client.billingAddress.city
        - client.email
        - client.vatId
