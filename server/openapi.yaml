# Generated from server/openapi/ by "npm run generate". DO NOT EDIT.
openapi: 3.0.3
info:
  title: Klarzeit API
  version: 1.0.0
  description: Serves the cleaners' phone app (bearer token) and the owners' console (session cookie).
    Instants are RFC 3339, ranges include both ends, and another company's id answers as an unknown
    id does. A request body is limited to 1 MiB unless its operation sets x-max-body-bytes.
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
        "200":
          description: The database is reachable.
          content:
            application/json:
              schema:
                type: object
                required:
                  - status
                properties:
                  status:
                    type: string
        default:
          $ref: "#/components/responses/Error"
  /live:
    get:
      operationId: subscribeManagerEvents
      description: WebSocket. Each message is a LiveEvent of the manager's company.
      responses:
        "101":
          description: The connection was upgraded.
        default:
          $ref: "#/components/responses/Error"
  /plan/live:
    get:
      operationId: subscribePlanEvents
      description: WebSocket. Each message is a LiveEvent of type plan_changed for the token's employee.
        The client offers the subprotocols "bearer" and its token. Revocation closes the socket.
      security:
        - phoneToken: []
      responses:
        "101":
          description: The connection was upgraded.
        default:
          $ref: "#/components/responses/Error"
  /absences:
    post:
      operationId: createAbsence
      description: Refuses with absence_overlap (details firstDate and lastDate), and lastDate with the
        causes before_start and range_too_long (over 366 days).
      parameters:
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/AbsenceInput"
      responses:
        "201":
          description: The absence.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Absence"
        default:
          $ref: "#/components/responses/Error"
  /absences/{id}:
    parameters:
      - $ref: "#/components/parameters/Id"
    get:
      operationId: getAbsence
      responses:
        "200":
          description: The absence.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Absence"
        default:
          $ref: "#/components/responses/Error"
    put:
      operationId: updateAbsence
      description: Refuses with stale_version, and as createAbsence does.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/AbsenceInput"
      responses:
        "200":
          description: The updated absence.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Absence"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteAbsence
      responses:
        "204":
          description: The absence is deleted.
        default:
          $ref: "#/components/responses/Error"
  /auth/register:
    post:
      operationId: registerCompany
      description: Refuses with email_taken or rate_limited.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/Registration"
      responses:
        "201":
          description: The company exists and its manager is signed in.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Session"
        default:
          $ref: "#/components/responses/Error"
  /auth/login:
    post:
      operationId: signInManager
      description: Refuses with invalid_credentials or rate_limited.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ManagerCredentials"
      responses:
        "200":
          description: The manager is signed in.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Session"
        default:
          $ref: "#/components/responses/Error"
  /auth/logout:
    post:
      operationId: signOutManager
      responses:
        "204":
          description: The session has ended on the server.
        default:
          $ref: "#/components/responses/Error"
  /auth/session:
    get:
      operationId: getSession
      responses:
        "200":
          description: The signed-in manager and their company.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Session"
        default:
          $ref: "#/components/responses/Error"
  /auth/password:
    post:
      operationId: changePassword
      description: Refuses with the field cause wrong_password.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PasswordChange"
      responses:
        "204":
          description: The manager's other sessions have ended.
        default:
          $ref: "#/components/responses/Error"
  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      description: Mails a link to /reset-password#<token>, valid once and for one hour.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/MailRequest"
      responses:
        "204":
          description: The same reply whether or not the account exists.
        default:
          $ref: "#/components/responses/Error"
  /auth/password-reset/confirm:
    post:
      operationId: resetPassword
      description: Refuses with invalid_token.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PasswordReset"
      responses:
        "200":
          description: The manager is signed in, and all other sessions have ended.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Session"
        default:
          $ref: "#/components/responses/Error"
  /auth/invitation/accept:
    post:
      operationId: acceptInvitation
      description: Refuses with invalid_token or email_taken.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/InvitationAcceptance"
      responses:
        "201":
          description: The new manager is signed in.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Session"
        default:
          $ref: "#/components/responses/Error"
  /managers:
    get:
      operationId: listManagers
      responses:
        "200":
          description: The managers and the open invitations.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ManagerList"
        default:
          $ref: "#/components/responses/Error"
  /managers/{id}:
    delete:
      operationId: removeManager
      description: Refuses with cannot_remove_self.
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: The manager's sessions have ended.
        default:
          $ref: "#/components/responses/Error"
  /invitations:
    post:
      operationId: inviteManager
      description: Mails a link to /accept-invitation#<token>, valid once and for 7 days. Refuses with
        already_manager or mail_not_configured.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/MailRequest"
      responses:
        "201":
          description: The mail is queued.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Invitation"
        default:
          $ref: "#/components/responses/Error"
  /invitations/{id}:
    delete:
      operationId: revokeInvitation
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: The link no longer works.
        default:
          $ref: "#/components/responses/Error"
  /assignment-series:
    post:
      operationId: createAssignmentSeries
      description: Creates one assignment per crew member and matching date. firstDate lies within a year
        of today (cause out_of_range). Refuses lastDate with the causes before_start and
        no_occurrence, employeeIds with inactive, and plannedEnd with equals_start.
      parameters:
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/AssignmentSeriesInput"
      responses:
        "201":
          description: The series.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AssignmentSeries"
        default:
          $ref: "#/components/responses/Error"
  /assignment-series/{id}:
    parameters:
      - $ref: "#/components/parameters/Id"
    get:
      operationId: getAssignmentSeries
      responses:
        "200":
          description: The series.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AssignmentSeries"
        default:
          $ref: "#/components/responses/Error"
    put:
      operationId: updateAssignmentSeries
      description: Applies the values to the occurrences from firstDate on. Past, started, deleted and
        singly edited occurrences stay as they are. Refuses with stale_version, and as
        createAssignmentSeries does.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/AssignmentSeriesInput"
      responses:
        "200":
          description: The updated series.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AssignmentSeries"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: endAssignmentSeries
      description: Deletes the occurrences from `from` on, except past and started ones.
      parameters:
        - $ref: "#/components/parameters/From"
      responses:
        "204":
          description: The series has ended.
        default:
          $ref: "#/components/responses/Error"
  /assignments:
    post:
      operationId: createAssignment
      description: Past dates are allowed. Refuses employeeId with the cause inactive, and plannedEnd with
        the cause equals_start.
      parameters:
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/NewAssignment"
      responses:
        "201":
          description: The assignment.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Assignment"
        default:
          $ref: "#/components/responses/Error"
  /assignments/{id}:
    parameters:
      - $ref: "#/components/parameters/Id"
    patch:
      operationId: updateAssignment
      description: An omitted field keeps its value. A new employeeId for an assignment that needs cover
        is a substitution. Refuses with stale_version, and as createAssignment does.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/AssignmentUpdate"
      responses:
        "200":
          description: The updated assignment.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Assignment"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteAssignment
      description: Its time entries stay, flagged assignment_deleted. Refuses with stale_version.
      parameters:
        - name: version
          in: query
          schema:
            $ref: "#/components/schemas/EditVersion"
      responses:
        "204":
          description: The assignment is deleted.
        default:
          $ref: "#/components/responses/Error"
  /assignments/{id}/restore:
    parameters:
      - $ref: "#/components/parameters/Id"
    post:
      operationId: restoreAssignment
      description: Undoes a deletion. Refuses with not_found if the site has been deleted.
      responses:
        "200":
          description: The restored assignment.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Assignment"
        default:
          $ref: "#/components/responses/Error"
  /assignments/{id}/substitutes:
    parameters:
      - $ref: "#/components/parameters/Id"
    get:
      operationId: findSubstitutes
      description: Active employees who are neither absent nor planned at the assignment's time. Those who
        know the site come first, then those with the least planned time in that week. Those who
        would rest less than 11 hours before or after another date's assignment come last.
      responses:
        "200":
          description: The substitutes.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SubstituteList"
        default:
          $ref: "#/components/responses/Error"
  /clients:
    get:
      operationId: listClients
      parameters:
        - $ref: "#/components/parameters/IncludeDeleted"
      responses:
        "200":
          description: The clients, by name.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ClientList"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createClient
      description: Refuses name with the cause taken.
      parameters:
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/NewClient"
      responses:
        "201":
          description: The new client.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Client"
        default:
          $ref: "#/components/responses/Error"
  /clients/{id}:
    get:
      operationId: getClient
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The client, even if deleted.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Client"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateClient
      description: An omitted field keeps its value. A deleted client stays editable, because its time
        entries stay billable. Refuses name with the cause taken.
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ClientUpdate"
      responses:
        "200":
          description: The updated client.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Client"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteClient
      description: Time entries and invoices stay. Refuses with client_has_sites.
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: The client is deleted.
        default:
          $ref: "#/components/responses/Error"
  /company:
    get:
      operationId: getCompany
      responses:
        "200":
          description: The manager's company.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Company"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateCompany
      description: An omitted field keeps its value. invoiceNumberStart is refused with the cause
        numbering_started once an invoice has been issued.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CompanyUpdate"
      responses:
        "200":
          description: The updated company.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Company"
        default:
          $ref: "#/components/responses/Error"
  /company/logo:
    get:
      operationId: getCompanyLogo
      responses:
        "200":
          description: The logo.
          content:
            image/png:
              schema:
                type: string
                format: binary
        default:
          $ref: "#/components/responses/Error"
    put:
      operationId: uploadCompanyLogo
      description: A PNG or JPEG of at most 2 MiB and 4,000 by 4,000 pixels. Refuses with
        unsupported_image, image_too_large or body_too_large.
      x-max-body-bytes: 2101248
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required:
                - file
              properties:
                file:
                  type: string
                  format: binary
      responses:
        "200":
          description: The updated company.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Company"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteCompanyLogo
      responses:
        "204":
          description: The company has no logo.
        default:
          $ref: "#/components/responses/Error"
  /employees:
    get:
      operationId: listEmployees
      parameters:
        - $ref: "#/components/parameters/IncludeDeleted"
      responses:
        "200":
          description: The employees, by name.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/EmployeeList"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createEmployee
      description: Refuses personnelNumber with the cause taken.
      parameters:
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/NewEmployee"
      responses:
        "201":
          description: The new employee.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Employee"
        default:
          $ref: "#/components/responses/Error"
  /employees/{id}:
    get:
      operationId: getEmployee
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The employee, even if deleted.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Employee"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateEmployee
      description: An omitted field keeps its value. Deactivating revokes the code and keeps the
        assignments. Refuses personnelNumber with the cause taken.
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/EmployeeUpdate"
      responses:
        "200":
          description: The updated employee.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Employee"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteEmployee
      description: Revokes the code. Time entries stay, and upcoming assignments stay and need cover.
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: The employee is deleted.
        default:
          $ref: "#/components/responses/Error"
  /employees/{id}/deletion-preview:
    get:
      operationId: previewEmployeeDeletion
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: What would need cover after a deletion or deactivation.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/DeletionPreview"
        default:
          $ref: "#/components/responses/Error"
  /employees/{id}/code:
    post:
      operationId: issueSignInCode
      description: Revokes the previous code. Refuses with employee_inactive.
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "201":
          description: The code, which no other reply repeats.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/IssuedSignInCode"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: revokeSignInCode
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: The employee has no valid code.
        default:
          $ref: "#/components/responses/Error"
  /sign-in-codes:
    post:
      operationId: issueSignInCodes
      description: Issues a code for each employee, or for none. Refuses with employee_inactive.
      x-timeout-seconds: 120
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SignInCodeSelection"
      responses:
        "201":
          description: The codes, which no other reply repeats.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/IssuedSignInCodeList"
        default:
          $ref: "#/components/responses/Error"
  /imports/{kind}/preview:
    post:
      operationId: previewImport
      description: Reads an XLSX or CSV file of at most 5 MiB and 5,000 rows, and writes nothing. Refuses
        with body_too_large, too_many_rows, too_many_columns, unpacked_too_large, unsupported_file,
        malformed_csv (details.rowNumber), no_rows, missing_column or duplicate_column
        (details.column) or several_sheets (details.sheets).
      x-max-body-bytes: 5246976
      x-timeout-seconds: 60
      parameters:
        - $ref: "#/components/parameters/ImportKindPath"
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              $ref: "#/components/schemas/ImportUpload"
      responses:
        "200":
          description: What an import would do with each row.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ImportReport"
        default:
          $ref: "#/components/responses/Error"
  /imports/{kind}:
    post:
      operationId: runImport
      description: Adds all new rows or none. Refuses as the preview does, and with faulty_rows.
      x-max-body-bytes: 5246976
      x-timeout-seconds: 60
      parameters:
        - $ref: "#/components/parameters/ImportKindPath"
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              $ref: "#/components/schemas/ImportUpload"
      responses:
        "200":
          description: What the import did with each row.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ImportReport"
        default:
          $ref: "#/components/responses/Error"
  /imports/{kind}/template:
    get:
      operationId: getImportTemplate
      description: The headers are German for the language de, and otherwise English.
      parameters:
        - $ref: "#/components/parameters/ImportKindPath"
        - name: language
          in: query
          schema:
            $ref: "#/components/schemas/Language"
      responses:
        "200":
          description: An XLSX file with the header row.
          headers:
            Content-Disposition:
              required: true
              schema:
                type: string
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                type: string
                format: binary
        default:
          $ref: "#/components/responses/Error"
  /invoices:
    get:
      operationId: listInvoices
      description: Drafts first, then by descending number.
      parameters:
        - name: filter
          in: query
          schema:
            $ref: "#/components/schemas/InvoiceFilter"
        - name: search
          in: query
          description: Part of the number or of the client's name.
          schema:
            type: string
            maxLength: 120
        - name: cursor
          in: query
          schema:
            type: string
            maxLength: 64
        - name: limit
          in: query
          schema:
            type: integer
            minimum: 1
            maximum: 200
      responses:
        "200":
          description: One page, and the totals of all invoices.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/InvoiceList"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createInvoiceDraft
      description: Reserves the client's unbilled Done entries of a period of at most 731 days. Refuses
        with nothing_to_bill.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/NewInvoice"
      responses:
        "201":
          description: The draft.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Invoice"
        default:
          $ref: "#/components/responses/Error"
  /invoice-drafts:
    post:
      operationId: createInvoiceDrafts
      description: Creates a draft for each client with unbilled time in the period.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/InvoicePeriod"
      responses:
        "201":
          description: The drafts, by client name; none if all time is billed.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/InvoiceDraftList"
        default:
          $ref: "#/components/responses/Error"
  /unbilled-time:
    get:
      operationId: listUnbilledTime
      parameters:
        - $ref: "#/components/parameters/From"
        - $ref: "#/components/parameters/To"
      responses:
        "200":
          description: What a draft for the period would hold, by client name.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/UnbilledTimeList"
        default:
          $ref: "#/components/responses/Error"
  /invoices/{id}:
    get:
      operationId: getInvoice
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The invoice.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Invoice"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: refreshInvoiceDraft
      description: Rebuilds the draft from the current entries and rates. An omitted date keeps its value.
        Refuses with invoice_not_draft.
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/InvoiceDraftUpdate"
      responses:
        "200":
          description: The draft.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Invoice"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteInvoiceDraft
      description: Refuses with invoice_not_draft.
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: The draft's entries are unbilled again.
        default:
          $ref: "#/components/responses/Error"
  /invoices/{id}/review:
    get:
      operationId: getInvoiceReview
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The entries behind the lines, and what needs attention.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/InvoiceReview"
        default:
          $ref: "#/components/responses/Error"
  /invoices/{id}/issue:
    post:
      operationId: issueInvoice
      description: Refuses with invoice_not_draft, nothing_to_bill, unreviewed_overlap
        (details.entryCount), missing_details (fields names each InvoiceRequiredDetail),
        invoice_number_taken (details.number) or draft_changed (details.totalCents and
        details.grossCents). After draft_changed the draft is up to date, and can be issued.
      parameters:
        - $ref: "#/components/parameters/Id"
        - name: version
          in: query
          description: The version of the draft that the manager has seen.
          schema:
            type: integer
            minimum: 1
            maximum: 999999999
      responses:
        "200":
          description: The issued invoice.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Invoice"
        default:
          $ref: "#/components/responses/Error"
  /invoices/{id}/cancel:
    post:
      operationId: cancelInvoice
      description: Releases the entries. Refuses with invoice_not_issued, invoice_cancelled,
        invoice_is_cancellation or invoice_number_taken.
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "201":
          description: The cancellation invoice.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Invoice"
        default:
          $ref: "#/components/responses/Error"
  /invoices/{id}/payment:
    put:
      operationId: markInvoicePaid
      description: Refuses with invoice_not_issued, invoice_cancelled or invoice_is_cancellation. A paidOn
        after today has the cause in_future.
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/InvoicePayment"
      responses:
        "200":
          description: The paid invoice.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Invoice"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: markInvoiceUnpaid
      description: Refuses with invoice_not_issued, invoice_cancelled or invoice_is_cancellation.
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The open invoice.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Invoice"
        default:
          $ref: "#/components/responses/Error"
  /invoices/{id}/send:
    post:
      operationId: sendInvoice
      description: Mails both files to the client's current address. Refuses with invoice_not_issued,
        invoice_cancelled, client_email_missing, mail_pending or mail_not_configured.
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "202":
          description: The invoice, with its pending mail.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Invoice"
        default:
          $ref: "#/components/responses/Error"
  /invoices/{id}/preview:
    get:
      operationId: getInvoicePreview
      description: Refuses with invoice_not_draft.
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: A PDF without a number, marked as a draft.
          headers:
            Content-Disposition:
              required: true
              schema:
                type: string
          content:
            application/pdf:
              schema:
                type: string
                format: binary
        default:
          $ref: "#/components/responses/Error"
  /invoices/{id}/pdf:
    get:
      operationId: getInvoicePdf
      description: Refuses with invoice_not_issued.
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The PDF as stored at issue.
          headers:
            Content-Disposition:
              required: true
              schema:
                type: string
          content:
            application/pdf:
              schema:
                type: string
                format: binary
        default:
          $ref: "#/components/responses/Error"
  /invoices/{id}/xrechnung:
    get:
      operationId: getInvoiceXRechnung
      description: Refuses with invoice_not_issued.
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The XRechnung 3 file (UBL) as stored at issue.
          headers:
            Content-Disposition:
              required: true
              schema:
                type: string
          content:
            application/xml:
              schema:
                type: string
                format: binary
        default:
          $ref: "#/components/responses/Error"
  /plan:
    get:
      operationId: getPlan
      description: The employee's assignments from `from` to `to` (at most 200 days), and their entries
        and correction requests from the first day of the month of `from`. An open entry and a
        pending request are included whatever their date, and so are those corrected or decided
        since that day. Refuses with 403 revoked.
      security:
        - phoneToken: []
      parameters:
        - $ref: "#/components/parameters/From"
        - $ref: "#/components/parameters/To"
        - name: If-None-Match
          in: header
          schema:
            type: string
            maxLength: 256
      responses:
        "200":
          description: The plan.
          headers:
            ETag:
              required: true
              schema:
                type: string
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Plan"
        "304":
          description: The plan has not changed.
          headers:
            ETag:
              required: true
              schema:
                type: string
        default:
          $ref: "#/components/responses/Error"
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
            schema:
              $ref: "#/components/schemas/CodeCredentials"
      responses:
        "200":
          description: The phone is signed in.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PhoneSession"
        default:
          $ref: "#/components/responses/Error"
  /sync:
    post:
      operationId: pushSyncOps
      description: Applies at most 500 ops and answers each one. Ops are validated one by one, so a bad op
        never fails the batch. A revoked token may call this route for 30 days.
      security:
        - phoneToken: []
      x-skip-body-validation: true
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SyncRequest"
      responses:
        "200":
          description: One result per op.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SyncResponse"
        default:
          $ref: "#/components/responses/Error"
  /employees/{id}/export:
    get:
      operationId: exportEmployeeData
      description: Everything stored about a current or former employee, as a ZIP of JSON files.
      x-timeout-seconds: 120
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          $ref: "#/components/responses/Download"
        default:
          $ref: "#/components/responses/Error"
  /schedule:
    get:
      operationId: getSchedule
      description: The company's plan from `from` to `to` (at most 42 days).
      parameters:
        - $ref: "#/components/parameters/From"
        - $ref: "#/components/parameters/To"
      responses:
        "200":
          description: The schedule.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Schedule"
        default:
          $ref: "#/components/responses/Error"
  /schedule/today:
    get:
      operationId: getTodaySchedule
      description: Today's assignments; earlier ones that reach into today, have an open entry or were
        missed yesterday; and those of the next 6 days that need cover or have a substitute.
      responses:
        "200":
          description: The schedule.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TodaySchedule"
        default:
          $ref: "#/components/responses/Error"
  /schedule/copy-previous-week:
    post:
      operationId: copyPreviousWeek
      description: Copies the assignments of the week before `date` into its week. Skips occurrences of a
        series, inactive or deleted employees, deleted sites, and what the week already has.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/WeekCopyRequest"
      responses:
        "200":
          description: What was copied.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/WeekCopyResult"
        default:
          $ref: "#/components/responses/Error"
  /sites:
    get:
      operationId: listSites
      parameters:
        - $ref: "#/components/parameters/IncludeDeleted"
      responses:
        "200":
          description: The sites, by name.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SiteList"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createSite
      description: clientName finds or creates the client. The rate defaults to the company's, the radius
        to 200 m. A site without coordinates is geocoded in the background.
      parameters:
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/NewSite"
      responses:
        "201":
          description: The new site.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Site"
        default:
          $ref: "#/components/responses/Error"
  /sites/{id}:
    get:
      operationId: getSite
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The site, even if deleted.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Site"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateSite
      description: An omitted field keeps its value, except that a new address without lat and lng drops
        the coordinates and is geocoded in the background. A deleted site accepts only a rate.
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SiteUpdate"
      responses:
        "200":
          description: The updated site.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Site"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteSite
      description: Deletes the upcoming assignments. Time entries stay.
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: The site is deleted.
        default:
          $ref: "#/components/responses/Error"
  /sites/{id}/deletion-preview:
    get:
      operationId: previewSiteDeletion
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: What a deletion would remove.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/DeletionPreview"
        default:
          $ref: "#/components/responses/Error"
  /sites/{id}/rates/{validFrom}:
    delete:
      operationId: deleteSiteRate
      description: Takes a rate change back. The first rate cannot be deleted.
      parameters:
        - $ref: "#/components/parameters/Id"
        - name: validFrom
          in: path
          required: true
          schema:
            $ref: "#/components/schemas/Date"
      responses:
        "204":
          description: The previous rate applies again.
        default:
          $ref: "#/components/responses/Error"
  /geocoding/search:
    post:
      operationId: searchAddress
      description: Refuses with geocoder_not_configured, geocoder_busy or geocoder_unavailable.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/AddressQuery"
      responses:
        "200":
          description: At most five matches, best first. The data is from OpenStreetMap.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AddressMatchList"
        default:
          $ref: "#/components/responses/Error"
  /time-entries:
    get:
      operationId: listTimeEntries
      description: Newest first, voided entries included. `from` and `to` filter by the entry's date.
      parameters:
        - name: from
          in: query
          schema:
            $ref: "#/components/schemas/Date"
        - name: to
          in: query
          schema:
            $ref: "#/components/schemas/Date"
        - name: employeeId
          in: query
          schema:
            type: string
            format: uuid
        - name: siteId
          in: query
          schema:
            type: string
            format: uuid
        - name: invoiceId
          in: query
          schema:
            type: string
            format: uuid
        - name: needsReview
          in: query
          description: True keeps only the entries with a flag and no review mark.
          schema:
            type: boolean
        - $ref: "#/components/parameters/RecordCursor"
        - $ref: "#/components/parameters/RecordLimit"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TimeEntryPage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createTimeEntry
      description: Creates an entry that was never started. The times are checked as for a correction.
        Refuses with 404 not_found for the employee, the site, or an assignment that was never
        theirs.
      parameters:
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/NewTimeEntry"
      responses:
        "201":
          description: The entry.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TimeEntry"
        default:
          $ref: "#/components/responses/Error"
  /time-entries/{id}:
    get:
      operationId: getTimeEntry
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The entry.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TimeEntry"
        default:
          $ref: "#/components/responses/Error"
  /time-entries/{id}/corrections:
    post:
      operationId: correctTimeEntry
      description: Sets start, end and pauses, and so closes an open entry. Refuses with 409 stale_version
        or entry_voided, and with the field causes stoppedAt before_start or duration_too_long (over
        48 hours), pauses.N.endedAt before_start, and pauses.N.startedAt or pauses.N.endedAt
        outside_entry, and pauses.N.startedAt overlapping.
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/Correction"
      responses:
        "200":
          description: The entry.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TimeEntry"
        default:
          $ref: "#/components/responses/Error"
  /time-entries/{id}/void:
    post:
      operationId: voidTimeEntry
      description: Closes the entry and takes it out of every total. Refuses with 409 stale_version or
        entry_voided.
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/TimeEntryDecision"
      responses:
        "200":
          description: The entry.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TimeEntry"
        default:
          $ref: "#/components/responses/Error"
  /time-entries/{id}/review:
    post:
      operationId: reviewTimeEntry
      description: Marks the entry's flags as reviewed. Refuses with 409 stale_version.
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/TimeEntryReview"
      responses:
        "200":
          description: The entry.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TimeEntry"
        default:
          $ref: "#/components/responses/Error"
  /review-counts:
    get:
      operationId: getReviewCounts
      description: What waits for a manager, over all dates.
      responses:
        "200":
          description: The counts.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ReviewCounts"
        default:
          $ref: "#/components/responses/Error"
  /correction-requests:
    get:
      operationId: listCorrectionRequests
      description: Newest first.
      parameters:
        - name: status
          in: query
          description: The default is pending.
          schema:
            $ref: "#/components/schemas/CorrectionRequestStatus"
        - $ref: "#/components/parameters/RecordCursor"
        - $ref: "#/components/parameters/RecordLimit"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CorrectionRequestPage"
        default:
          $ref: "#/components/responses/Error"
  /correction-requests/{id}/accept:
    post:
      operationId: acceptCorrectionRequest
      description: Corrects the entry to the proposed times and keeps its pauses within them, or creates
        the entry if the request names none. `version` is the entry's. Refuses with 409
        request_decided, stale_version or entry_voided.
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/TimeEntryDecision"
      responses:
        "200":
          description: The corrected or created entry.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TimeEntry"
        default:
          $ref: "#/components/responses/Error"
  /correction-requests/{id}/decline:
    post:
      operationId: declineCorrectionRequest
      description: Refuses with 409 request_decided.
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CorrectionRequestRefusal"
      responses:
        "204":
          description: The request is declined.
        default:
          $ref: "#/components/responses/Error"
  /rejected-ops:
    get:
      operationId: listRejectedOps
      description: The sync ops that could not be applied and are not dismissed, newest first.
      parameters:
        - $ref: "#/components/parameters/RecordCursor"
        - $ref: "#/components/parameters/RecordLimit"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/RejectedOpPage"
        default:
          $ref: "#/components/responses/Error"
  /rejected-ops/{id}/dismiss:
    post:
      operationId: dismissRejectedOp
      description: Takes the op off the list. It stays stored.
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: The op is dismissed.
        default:
          $ref: "#/components/responses/Error"
  /timesheets:
    get:
      operationId: listTimesheets
      description: Active employees, and former ones with entries or absences in the month.
      parameters:
        - $ref: "#/components/parameters/Month"
      responses:
        "200":
          description: The month's totals per employee, by name.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TimesheetList"
        default:
          $ref: "#/components/responses/Error"
  /timesheets/export:
    get:
      operationId: exportTimesheets
      x-timeout-seconds: 120
      parameters:
        - $ref: "#/components/parameters/Month"
        - name: format
          in: query
          required: true
          schema:
            $ref: "#/components/schemas/TimesheetExportFormat"
      responses:
        "200":
          $ref: "#/components/responses/Download"
        default:
          $ref: "#/components/responses/Error"
  /employees/{id}/timesheet:
    get:
      operationId: getTimesheet
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/Month"
      responses:
        "200":
          description: The employee's month.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Timesheet"
        default:
          $ref: "#/components/responses/Error"
  /employees/{id}/timesheet/pdf:
    get:
      operationId: getTimesheetPdf
      description: The record of working time that MiLoG §17 requires, in German.
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/Month"
      responses:
        "200":
          $ref: "#/components/responses/Download"
        default:
          $ref: "#/components/responses/Error"
components:
  securitySchemes:
    managerSession:
      type: apiKey
      in: cookie
      name: klarzeit_session
    phoneToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
  parameters:
    Id:
      name: id
      in: path
      required: true
      schema:
        type: string
        format: uuid
    From:
      name: from
      in: query
      required: true
      schema:
        $ref: "#/components/schemas/Date"
    To:
      name: to
      in: query
      required: true
      schema:
        $ref: "#/components/schemas/Date"
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      description: Makes a retry safe. For 7 days, a request with the same key and body creates nothing
        and returns the first one's record. Another body, or a record that has been removed since,
        is refused with idempotency_key_used. A refused request leaves its key unused.
      schema:
        type: string
        pattern: ^[A-Za-z0-9_-]+$
        minLength: 1
        maxLength: 64
    IncludeDeleted:
      name: includeDeleted
      in: query
      schema:
        type: boolean
    ImportKindPath:
      name: kind
      in: path
      required: true
      schema:
        $ref: "#/components/schemas/ImportKind"
    RecordCursor:
      name: cursor
      in: query
      description: The nextCursor of the previous page.
      schema:
        type: string
        maxLength: 128
    RecordLimit:
      name: limit
      in: query
      description: The size of the page; 100 by default.
      schema:
        type: integer
        minimum: 1
        maximum: 500
    Month:
      name: month
      in: query
      required: true
      description: YYYY-MM.
      schema:
        type: string
        pattern: ^20[0-9]{2}-(0[1-9]|1[0-2])$
        maxLength: 7
  responses:
    Download:
      description: A file, with its type and name in the headers.
      content:
        "*/*":
          schema:
            type: string
            format: binary
    Error:
      description: The request was refused or failed.
      content:
        application/json:
          schema:
            $ref: "#/components/schemas/Error"
  schemas:
    Error:
      type: object
      required:
        - code
        - message
      properties:
        code:
          type: string
          description: A stable snake_case key that clients translate.
        message:
          type: string
        fields:
          type: object
          description: Dotted field path to a snake_case cause. The general causes are required, invalid,
            too_short, too_long, too_small and too_large.
          additionalProperties:
            type: string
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
      x-go-type-import:
        path: klarzeit/server/internal/calendar
    WallTime:
      type: string
      description: HH:mm in the company's time zone.
      pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
      maxLength: 5
      x-go-type: calendar.WallTime
      x-go-type-import:
        path: klarzeit/server/internal/calendar
    Name:
      type: string
      pattern: "[^\\p{Z}\\p{Cc}\\p{Cf}]"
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
      enum:
        - de
        - tr
        - pl
        - ro
        - ar
        - bg
        - en
        - ru
        - uk
    PostalAddress:
      type: object
      description: A part that is not known yet is the empty string.
      required:
        - street
        - postalCode
        - city
        - countryCode
      properties:
        street:
          type: string
          maxLength: 120
        postalCode:
          type: string
          maxLength: 12
        city:
          type: string
          maxLength: 80
        countryCode:
          type: string
          pattern: ^[A-Z]{2}$
          maxLength: 2
    LiveEvent:
      type: object
      required:
        - type
      properties:
        type:
          $ref: "#/components/schemas/LiveEventType"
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
    AbsenceKind:
      type: string
      enum:
        - sick
        - holiday
    AbsenceInput:
      type: object
      required:
        - employeeId
        - kind
        - firstDate
        - lastDate
      properties:
        employeeId:
          type: string
          format: uuid
        kind:
          $ref: "#/components/schemas/AbsenceKind"
        firstDate:
          $ref: "#/components/schemas/Date"
        lastDate:
          $ref: "#/components/schemas/Date"
        version:
          $ref: "#/components/schemas/EditVersion"
    Absence:
      type: object
      required:
        - id
        - employeeId
        - kind
        - firstDate
        - lastDate
        - version
      properties:
        id:
          type: string
          format: uuid
        employeeId:
          type: string
          format: uuid
        kind:
          $ref: "#/components/schemas/AbsenceKind"
        firstDate:
          $ref: "#/components/schemas/Date"
        lastDate:
          $ref: "#/components/schemas/Date"
        version:
          type: integer
    NewPassword:
      type: string
      description: At most 72 bytes of UTF-8.
      minLength: 8
      maxLength: 72
    Registration:
      type: object
      required:
        - email
        - password
        - displayName
        - company
      properties:
        email:
          $ref: "#/components/schemas/Email"
        password:
          $ref: "#/components/schemas/NewPassword"
        displayName:
          $ref: "#/components/schemas/Name"
        company:
          $ref: "#/components/schemas/NewCompany"
    ManagerCredentials:
      type: object
      required:
        - email
        - password
      properties:
        email:
          $ref: "#/components/schemas/Email"
        password:
          type: string
          minLength: 1
          maxLength: 72
    PasswordChange:
      type: object
      required:
        - currentPassword
        - newPassword
      properties:
        currentPassword:
          type: string
          minLength: 1
          maxLength: 72
        newPassword:
          $ref: "#/components/schemas/NewPassword"
    MailRequest:
      type: object
      required:
        - email
      properties:
        email:
          $ref: "#/components/schemas/Email"
        language:
          $ref: "#/components/schemas/Language"
    PasswordReset:
      type: object
      required:
        - token
        - password
      properties:
        token:
          type: string
          maxLength: 64
        password:
          $ref: "#/components/schemas/NewPassword"
    InvitationAcceptance:
      type: object
      required:
        - token
        - displayName
        - password
      properties:
        token:
          type: string
          maxLength: 64
        displayName:
          $ref: "#/components/schemas/Name"
        password:
          $ref: "#/components/schemas/NewPassword"
    Session:
      type: object
      required:
        - manager
        - company
      properties:
        manager:
          $ref: "#/components/schemas/Manager"
        company:
          $ref: "#/components/schemas/Company"
    Manager:
      type: object
      required:
        - id
        - email
        - displayName
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
        displayName:
          type: string
    Invitation:
      type: object
      required:
        - id
        - email
        - expiresAt
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
        expiresAt:
          type: string
          format: date-time
    ManagerList:
      type: object
      required:
        - items
        - invitations
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Manager"
        invitations:
          type: array
          items:
            $ref: "#/components/schemas/Invitation"
    AssignmentSeriesInput:
      type: object
      required:
        - employeeIds
        - siteId
        - firstDate
        - weekdays
        - intervalWeeks
        - plannedStart
        - plannedEnd
      properties:
        employeeIds:
          type: array
          minItems: 1
          maxItems: 30
          uniqueItems: true
          items:
            type: string
            format: uuid
        siteId:
          type: string
          format: uuid
        firstDate:
          $ref: "#/components/schemas/Date"
        lastDate:
          $ref: "#/components/schemas/Date"
        weekdays:
          type: array
          description: 1 is Monday, 7 is Sunday.
          minItems: 1
          maxItems: 7
          uniqueItems: true
          items:
            type: integer
            minimum: 1
            maximum: 7
        intervalWeeks:
          type: integer
          minimum: 1
          maximum: 4
        skipHolidays:
          type: boolean
        plannedStart:
          $ref: "#/components/schemas/WallTime"
        plannedEnd:
          $ref: "#/components/schemas/WallTime"
        notes:
          $ref: "#/components/schemas/AssignmentNotes"
        version:
          $ref: "#/components/schemas/EditVersion"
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
        id:
          type: string
          format: uuid
        employeeIds:
          type: array
          items:
            type: string
            format: uuid
        siteId:
          type: string
          format: uuid
        firstDate:
          $ref: "#/components/schemas/Date"
        lastDate:
          $ref: "#/components/schemas/Date"
        weekdays:
          type: array
          items:
            type: integer
        intervalWeeks:
          type: integer
        skipHolidays:
          type: boolean
        plannedStart:
          $ref: "#/components/schemas/WallTime"
        plannedEnd:
          $ref: "#/components/schemas/WallTime"
        notes:
          type: string
        version:
          type: integer
    EditVersion:
      type: integer
      description: The version that the edit is based on. Without it the edit is unconditional.
      minimum: 1
      maximum: 2147483647
    AssignmentNotes:
      type: string
      maxLength: 1000
    NewAssignment:
      type: object
      required:
        - employeeId
        - siteId
        - date
        - plannedStart
        - plannedEnd
      properties:
        employeeId:
          type: string
          format: uuid
        siteId:
          type: string
          format: uuid
        date:
          $ref: "#/components/schemas/Date"
        plannedStart:
          $ref: "#/components/schemas/WallTime"
        plannedEnd:
          $ref: "#/components/schemas/WallTime"
        notes:
          $ref: "#/components/schemas/AssignmentNotes"
    AssignmentUpdate:
      type: object
      properties:
        employeeId:
          type: string
          format: uuid
        siteId:
          type: string
          format: uuid
        date:
          $ref: "#/components/schemas/Date"
        plannedStart:
          $ref: "#/components/schemas/WallTime"
        plannedEnd:
          $ref: "#/components/schemas/WallTime"
        notes:
          $ref: "#/components/schemas/AssignmentNotes"
        version:
          $ref: "#/components/schemas/EditVersion"
    Assignment:
      type: object
      description: A plannedEnd before plannedStart lies on the next day.
      required:
        - id
        - employeeId
        - siteId
        - date
        - plannedStart
        - plannedEnd
        - startsAt
        - endsAt
        - notes
        - version
        - updatedAt
        - status
        - overlapping
        - needsCover
        - delivered
      properties:
        id:
          type: string
          format: uuid
        employeeId:
          type: string
          format: uuid
        siteId:
          type: string
          format: uuid
        date:
          $ref: "#/components/schemas/Date"
        plannedStart:
          $ref: "#/components/schemas/WallTime"
        plannedEnd:
          $ref: "#/components/schemas/WallTime"
        startsAt:
          type: string
          format: date-time
        endsAt:
          type: string
          format: date-time
        notes:
          type: string
        version:
          type: integer
        updatedAt:
          type: string
          format: date-time
        seriesId:
          type: string
          format: uuid
        seriesDate:
          $ref: "#/components/schemas/Date"
        status:
          $ref: "#/components/schemas/AssignmentStatus"
        overlapping:
          type: boolean
          description: The employee has another assignment at the same time.
        needsCover:
          type: boolean
          description: It can still be started, and its employee is absent, inactive or deleted.
        substitutedEmployeeId:
          type: string
          format: uuid
        delivered:
          type: boolean
          description: The employee's phone has received this version.
        timeEntry:
          $ref: "#/components/schemas/ScheduleEntry"
    AssignmentStatus:
      type: string
      description: Derived from the entries of the assignment's employee, voided ones aside. Without an
        entry it is late from 10 minutes after the planned start, and missed once the start window
        closes.
      enum:
        - planned
        - late
        - running
        - paused
        - done
        - missed
    SubstituteList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Substitute"
    Substitute:
      type: object
      required:
        - employee
        - siteAssignmentCount
        - weekPlannedSeconds
      properties:
        employee:
          $ref: "#/components/schemas/ScheduleEmployee"
        siteAssignmentCount:
          type: integer
          description: Assignments at the site in the last 180 days.
        weekPlannedSeconds:
          type: integer
    NewClient:
      type: object
      required:
        - name
      properties:
        name:
          $ref: "#/components/schemas/Name"
        billingAddress:
          $ref: "#/components/schemas/PostalAddress"
        vatId:
          type: string
          maxLength: 30
        email:
          $ref: "#/components/schemas/OptionalEmail"
        buyerReference:
          type: string
          maxLength: 100
        reverseCharge:
          type: boolean
          description: The client owes the VAT (UStG §13b).
    ClientUpdate:
      type: object
      properties:
        name:
          $ref: "#/components/schemas/Name"
        billingAddress:
          $ref: "#/components/schemas/PostalAddress"
        vatId:
          type: string
          maxLength: 30
        email:
          $ref: "#/components/schemas/OptionalEmail"
        buyerReference:
          type: string
          maxLength: 100
        reverseCharge:
          type: boolean
          description: The client owes the VAT (UStG §13b).
    Client:
      type: object
      required:
        - id
        - name
        - billingAddress
        - vatId
        - email
        - buyerReference
        - reverseCharge
        - deleted
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        billingAddress:
          $ref: "#/components/schemas/PostalAddress"
        vatId:
          type: string
        email:
          type: string
        buyerReference:
          type: string
        reverseCharge:
          type: boolean
        deleted:
          type: boolean
    ClientList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Client"
    TimeZone:
      type: string
      description: An IANA name, such as Europe/Berlin.
      format: time-zone
      maxLength: 64
    FederalState:
      type: string
      description: DE observes the nationwide public holidays only.
      enum:
        - DE
        - BB
        - BE
        - BW
        - BY
        - HB
        - HE
        - HH
        - MV
        - NI
        - NW
        - RP
        - SH
        - SL
        - SN
        - ST
        - TH
    CustomHoliday:
      type: object
      required:
        - date
        - name
        - yearly
      properties:
        date:
          $ref: "#/components/schemas/Date"
        name:
          $ref: "#/components/schemas/Name"
        yearly:
          type: boolean
          description: The day and month apply in every year.
    NewCompany:
      type: object
      required:
        - name
        - timeZone
      properties:
        name:
          $ref: "#/components/schemas/Name"
        timeZone:
          $ref: "#/components/schemas/TimeZone"
    CompanyUpdate:
      type: object
      properties:
        name:
          $ref: "#/components/schemas/Name"
        timeZone:
          $ref: "#/components/schemas/TimeZone"
        defaultHourlyRateCents:
          type: integer
          minimum: 0
          maximum: 100000
        billingAddress:
          $ref: "#/components/schemas/PostalAddress"
        taxNumber:
          type: string
          maxLength: 30
        vatId:
          type: string
          maxLength: 30
        iban:
          type: string
          maxLength: 50
        email:
          $ref: "#/components/schemas/OptionalEmail"
        phone:
          type: string
          maxLength: 40
        smallBusiness:
          type: boolean
          description: Invoices carry no VAT (UStG §19).
        paymentTermDays:
          type: integer
          minimum: 0
          maximum: 120
        invoiceFooter:
          type: string
          description: Register court, register number and managing directors (GmbHG §35a).
          maxLength: 200
        invoiceNumberPrefix:
          type: string
          pattern: ^[A-Za-z0-9/_.-]*$
          maxLength: 12
        invoiceNumberStart:
          type: integer
          minimum: 1
          maximum: 999999999
        federalState:
          $ref: "#/components/schemas/FederalState"
        nightStart:
          $ref: "#/components/schemas/WallTime"
        nightEnd:
          $ref: "#/components/schemas/WallTime"
        customHolidays:
          type: array
          maxItems: 100
          items:
            $ref: "#/components/schemas/CustomHoliday"
        coordinateRetentionDays:
          type: integer
          minimum: 1
          maximum: 730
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
        id:
          type: string
          format: uuid
        name:
          $ref: "#/components/schemas/Name"
        timeZone:
          $ref: "#/components/schemas/TimeZone"
        defaultHourlyRateCents:
          type: integer
          minimum: 0
          maximum: 100000
        billingAddress:
          $ref: "#/components/schemas/PostalAddress"
        taxNumber:
          type: string
          maxLength: 30
        vatId:
          type: string
          maxLength: 30
        iban:
          type: string
          maxLength: 50
        email:
          $ref: "#/components/schemas/OptionalEmail"
        phone:
          type: string
          maxLength: 40
        smallBusiness:
          type: boolean
          description: Invoices carry no VAT (UStG §19).
        paymentTermDays:
          type: integer
          minimum: 0
          maximum: 120
        invoiceFooter:
          type: string
          description: Register court, register number and managing directors (GmbHG §35a).
          maxLength: 200
        invoiceNumberPrefix:
          type: string
          pattern: ^[A-Za-z0-9/_.-]*$
          maxLength: 12
        invoiceNumberStart:
          type: integer
          minimum: 1
          maximum: 999999999
        federalState:
          $ref: "#/components/schemas/FederalState"
        nightStart:
          $ref: "#/components/schemas/WallTime"
        nightEnd:
          $ref: "#/components/schemas/WallTime"
        customHolidays:
          type: array
          maxItems: 100
          items:
            $ref: "#/components/schemas/CustomHoliday"
        coordinateRetentionDays:
          type: integer
          minimum: 1
          maximum: 730
        numberingStarted:
          type: boolean
          description: An invoice has been issued.
        logoId:
          type: string
          format: uuid
          description: Changes with each upload.
        createdAt:
          type: string
          format: date-time
    PersonnelNumber:
      type: string
      maxLength: 30
    PhoneNumber:
      type: string
      maxLength: 40
    NewEmployee:
      type: object
      required:
        - name
        - language
      properties:
        name:
          $ref: "#/components/schemas/Name"
        language:
          $ref: "#/components/schemas/Language"
        personnelNumber:
          $ref: "#/components/schemas/PersonnelNumber"
        phone:
          $ref: "#/components/schemas/PhoneNumber"
    EmployeeUpdate:
      type: object
      properties:
        name:
          $ref: "#/components/schemas/Name"
        language:
          $ref: "#/components/schemas/Language"
        personnelNumber:
          $ref: "#/components/schemas/PersonnelNumber"
        phone:
          $ref: "#/components/schemas/PhoneNumber"
        active:
          type: boolean
    Employee:
      type: object
      required:
        - id
        - name
        - language
        - personnelNumber
        - phone
        - active
        - deleted
        - codeState
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        language:
          $ref: "#/components/schemas/Language"
        personnelNumber:
          type: string
        phone:
          type: string
        active:
          type: boolean
          description: False for a deleted employee too.
        deleted:
          type: boolean
        codeState:
          $ref: "#/components/schemas/SignInCodeState"
        codeIssuedAt:
          type: string
          format: date-time
        lastContactAt:
          type: string
          format: date-time
    EmployeeList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Employee"
    DeletionPreview:
      type: object
      required:
        - upcomingAssignmentCount
      properties:
        upcomingAssignmentCount:
          type: integer
          description: Assignments that have no time entry and whose planned start lies ahead.
    SignInCodeState:
      type: string
      enum:
        - none
        - active
        - revoked
    SignInCodeSelection:
      type: object
      required:
        - employeeIds
      properties:
        employeeIds:
          type: array
          minItems: 1
          maxItems: 500
          uniqueItems: true
          items:
            type: string
            format: uuid
    IssuedSignInCode:
      type: object
      required:
        - employeeId
        - code
      properties:
        employeeId:
          type: string
          format: uuid
        code:
          type: string
    IssuedSignInCodeList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/IssuedSignInCode"
    ImportKind:
      type: string
      enum:
        - employees
        - sites
    ImportUpload:
      type: object
      required:
        - file
      properties:
        file:
          type: string
          format: binary
    ImportColumn:
      type: string
      enum:
        - name
        - firstName
        - lastName
        - language
        - personnelNumber
        - phone
        - mobile
        - clientName
        - address
        - street
        - houseNumber
        - postalCode
        - city
        - hourlyRate
        - radius
        - lat
        - lng
        - notes
    ImportReport:
      type: object
      required:
        - rows
        - ignoredHeaders
      properties:
        rows:
          type: array
          items:
            $ref: "#/components/schemas/ImportRow"
        sheetName:
          type: string
          description: The sheet that was read, if there are several.
        ignoredHeaders:
          type: array
          description: The headers of the file that name no known column.
          items:
            type: string
    ImportRow:
      type: object
      description: Holds employee or site, as far as it could be read.
      required:
        - rowNumber
        - status
        - faults
      properties:
        rowNumber:
          type: integer
          description: As a spreadsheet program shows it.
        status:
          $ref: "#/components/schemas/ImportRowStatus"
        faults:
          type: array
          items:
            $ref: "#/components/schemas/ImportFault"
        employee:
          $ref: "#/components/schemas/NewEmployee"
        site:
          $ref: "#/components/schemas/NewSite"
        createdId:
          type: string
          format: uuid
          description: Set by an import for a new row.
    ImportRowStatus:
      type: string
      enum:
        - new
        - present
        - faulty
    ImportFault:
      type: object
      required:
        - cause
        - value
      properties:
        column:
          $ref: "#/components/schemas/ImportColumn"
        cause:
          $ref: "#/components/schemas/ImportFaultCause"
        value:
          type: string
          description: The start of the cell, the earlier row's number or the other address.
    ImportFaultCause:
      type: string
      enum:
        - required
        - invalid
        - too_long
        - out_of_range
        - ambiguous_number
        - scientific_notation
        - unreadable_text
        - taken
        - other_address
        - conflicting_row
        - extra_cells
    InvoiceStatus:
      type: string
      enum:
        - draft
        - issued
        - paid
        - cancelled
    InvoiceKind:
      type: string
      enum:
        - invoice
        - cancellation
    InvoiceFilter:
      type: string
      description: open includes overdue, and cancelled includes cancellation invoices.
      enum:
        - draft
        - open
        - overdue
        - paid
        - cancelled
    VatMode:
      type: string
      enum:
        - standard
        - small_business
        - reverse_charge
    InvoicePeriod:
      type: object
      required:
        - periodFrom
        - periodTo
      properties:
        periodFrom:
          $ref: "#/components/schemas/Date"
        periodTo:
          $ref: "#/components/schemas/Date"
    NewInvoice:
      type: object
      required:
        - clientId
        - periodFrom
        - periodTo
      properties:
        clientId:
          type: string
          format: uuid
        periodFrom:
          $ref: "#/components/schemas/Date"
        periodTo:
          $ref: "#/components/schemas/Date"
    InvoiceDraftUpdate:
      type: object
      properties:
        periodFrom:
          $ref: "#/components/schemas/Date"
        periodTo:
          $ref: "#/components/schemas/Date"
    InvoicePayment:
      type: object
      required:
        - paidOn
      properties:
        paidOn:
          $ref: "#/components/schemas/Date"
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
        id:
          type: string
          format: uuid
        companyId:
          type: string
          format: uuid
        kind:
          $ref: "#/components/schemas/InvoiceKind"
        status:
          $ref: "#/components/schemas/InvoiceStatus"
        version:
          type: integer
          description: Incremented whenever the draft changes.
        number:
          type: string
          nullable: true
          description: Null for a draft.
        clientId:
          type: string
          format: uuid
        clientName:
          type: string
        periodFrom:
          $ref: "#/components/schemas/Date"
        periodTo:
          $ref: "#/components/schemas/Date"
        lines:
          type: array
          items:
            $ref: "#/components/schemas/InvoiceLine"
        vatMode:
          $ref: "#/components/schemas/VatMode"
        totalCents:
          type: integer
          description: The net sum of the lines.
        vatCents:
          type: integer
        grossCents:
          type: integer
        issueDate:
          $ref: "#/components/schemas/Date"
        dueDate:
          $ref: "#/components/schemas/Date"
        paidOn:
          $ref: "#/components/schemas/Date"
        overdue:
          type: boolean
        hasChangedEntries:
          type: boolean
          description: An entry was corrected or voided after the issue.
        cancels:
          $ref: "#/components/schemas/InvoiceReference"
        cancelledBy:
          $ref: "#/components/schemas/InvoiceReference"
        mail:
          $ref: "#/components/schemas/InvoiceMail"
    InvoiceLine:
      type: object
      description: One site at one rate.
      required:
        - siteId
        - siteName
        - firstDate
        - lastDate
        - hours
        - rateCents
        - amountCents
      properties:
        siteId:
          type: string
          format: uuid
        siteName:
          type: string
        firstDate:
          $ref: "#/components/schemas/Date"
        lastDate:
          $ref: "#/components/schemas/Date"
        hours:
          type: number
          format: double
        rateCents:
          type: integer
        amountCents:
          type: integer
    InvoiceReference:
      type: object
      required:
        - id
        - number
      properties:
        id:
          type: string
          format: uuid
        number:
          type: string
    InvoiceMail:
      type: object
      description: The latest mail of the invoice.
      required:
        - status
        - recipient
        - attemptCount
      properties:
        status:
          $ref: "#/components/schemas/InvoiceMailStatus"
        recipient:
          type: string
        attemptCount:
          type: integer
        sentAt:
          type: string
          format: date-time
    InvoiceMailStatus:
      type: string
      enum:
        - pending
        - sent
        - failed
    InvoiceList:
      type: object
      required:
        - items
        - totals
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Invoice"
        nextCursor:
          type: string
        totals:
          $ref: "#/components/schemas/InvoiceTotals"
    InvoiceTotals:
      type: object
      description: Gross amounts, whatever the filter. The open ones include the overdue ones.
      required:
        - draftCount
        - draftCents
        - openCount
        - openCents
        - overdueCount
        - overdueCents
      properties:
        draftCount:
          type: integer
        draftCents:
          type: integer
        openCount:
          type: integer
        openCents:
          type: integer
        overdueCount:
          type: integer
        overdueCents:
          type: integer
    InvoiceDraftList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Invoice"
    UnbilledTimeList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/UnbilledTime"
    UnbilledTime:
      type: object
      required:
        - clientId
        - clientName
        - hours
        - totalCents
      properties:
        clientId:
          type: string
          format: uuid
        clientName:
          type: string
        hours:
          type: number
          format: double
        totalCents:
          type: integer
    InvoiceReview:
      type: object
      required:
        - entries
      properties:
        entries:
          type: array
          items:
            $ref: "#/components/schemas/InvoiceEntry"
        draftCheck:
          $ref: "#/components/schemas/InvoiceDraftCheck"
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
        id:
          type: string
          format: uuid
        lineIndex:
          type: integer
        employeeName:
          type: string
        date:
          $ref: "#/components/schemas/Date"
        startedAt:
          type: string
          format: date-time
        stoppedAt:
          type: string
          format: date-time
        workedSeconds:
          type: integer
        needsReview:
          type: boolean
        hasUnreviewedOverlap:
          type: boolean
        currentWorkedSeconds:
          type: integer
          description: Present if the entry's times have changed since; 0 if it was voided.
    InvoiceDraftCheck:
      type: object
      required:
        - missingDetails
        - hasIban
        - openEntryIds
        - pendingRequestCount
        - olderEntryCount
      properties:
        currentGrossCents:
          type: integer
          description: Present if entries, rates or the VAT mode have changed since the draft.
        missingDetails:
          type: array
          items:
            $ref: "#/components/schemas/InvoiceRequiredDetail"
        hasIban:
          type: boolean
        openEntryIds:
          type: array
          description: The client's running and paused entries in the period.
          items:
            type: string
            format: uuid
        pendingRequestCount:
          type: integer
          description: Undecided correction requests for the client's sites in the period.
        olderEntryCount:
          type: integer
          description: Unbilled Done entries before the period.
        oldestEntryDate:
          $ref: "#/components/schemas/Date"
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
    Plan:
      type: object
      required:
        - version
        - employee
        - company
        - assignments
        - sites
        - timeEntries
        - correctionRequests
        - utcOffsets
      properties:
        version:
          type: integer
          format: int64
        employee:
          $ref: "#/components/schemas/PhoneEmployee"
        company:
          $ref: "#/components/schemas/PhoneCompany"
        assignments:
          type: array
          items:
            $ref: "#/components/schemas/PlanAssignment"
        sites:
          type: array
          description: Every site that an assignment, entry or request of this reply refers to.
          items:
            $ref: "#/components/schemas/PlanSite"
        timeEntries:
          type: array
          items:
            $ref: "#/components/schemas/PlanTimeEntry"
        correctionRequests:
          type: array
          items:
            $ref: "#/components/schemas/PlanCorrectionRequest"
        utcOffsets:
          type: array
          description: Ascending; covers the oldest entry until a year after `to`.
          items:
            $ref: "#/components/schemas/UtcOffset"
    UtcOffset:
      type: object
      required:
        - from
        - offsetMinutes
      properties:
        from:
          type: string
          format: date-time
        offsetMinutes:
          type: integer
    PlanAssignment:
      type: object
      description: It has `absence` if the employee is absent on its date.
      required:
        - id
        - siteId
        - date
        - plannedStart
        - plannedEnd
        - startsAt
        - endsAt
        - notes
      properties:
        id:
          type: string
          format: uuid
        siteId:
          type: string
          format: uuid
        date:
          $ref: "#/components/schemas/Date"
        plannedStart:
          $ref: "#/components/schemas/WallTime"
        plannedEnd:
          $ref: "#/components/schemas/WallTime"
        startsAt:
          type: string
          format: date-time
        endsAt:
          type: string
          format: date-time
        notes:
          type: string
        absence:
          $ref: "#/components/schemas/AbsenceKind"
    PlanSite:
      type: object
      required:
        - id
        - name
        - address
        - lat
        - lng
        - radiusM
        - notes
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        address:
          type: string
        lat:
          type: number
          format: double
          nullable: true
        lng:
          type: number
          format: double
          nullable: true
        radiusM:
          type: integer
        notes:
          type: string
    PlanTimeEntry:
      type: object
      required:
        - id
        - assignmentId
        - siteId
        - date
        - status
        - startedAt
        - stoppedAt
        - workedSeconds
        - note
        - corrected
        - correctionReason
        - voided
        - pauses
        - gpsFixes
        - corrections
      properties:
        id:
          type: string
          format: uuid
        assignmentId:
          type: string
          format: uuid
          nullable: true
        siteId:
          type: string
          format: uuid
        date:
          $ref: "#/components/schemas/Date"
        status:
          $ref: "#/components/schemas/TimeEntryStatus"
        startedAt:
          type: string
          format: date-time
        stoppedAt:
          type: string
          format: date-time
          nullable: true
        workedSeconds:
          type: integer
        note:
          type: string
          nullable: true
        corrected:
          type: boolean
          description: A manager corrected, created or voided it.
        correctionReason:
          type: string
          nullable: true
        voided:
          type: boolean
        pauses:
          type: array
          items:
            $ref: "#/components/schemas/Pause"
        gpsFixes:
          type: array
          items:
            $ref: "#/components/schemas/PlanGpsFix"
        corrections:
          type: array
          description: Oldest first.
          items:
            $ref: "#/components/schemas/PlanCorrection"
    PlanCorrection:
      type: object
      required:
        - createdAt
        - reason
        - previousWorkedSeconds
        - workedSeconds
      properties:
        createdAt:
          type: string
          format: date-time
        reason:
          type: string
        previousWorkedSeconds:
          type: integer
          nullable: true
          description: Null when the entry was open or did not exist.
        workedSeconds:
          type: integer
    PlanGpsFix:
      type: object
      required:
        - id
        - event
        - capturedAt
        - distanceM
        - flag
      properties:
        id:
          type: string
          format: uuid
        event:
          $ref: "#/components/schemas/TimerEvent"
        capturedAt:
          type: string
          format: date-time
        distanceM:
          type: number
          format: double
          nullable: true
        flag:
          $ref: "#/components/schemas/GpsFlag"
    PlanCorrectionRequest:
      type: object
      required:
        - id
        - assignmentId
        - timeEntryId
        - siteId
        - reason
        - startedAt
        - stoppedAt
        - note
        - status
        - declineReason
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        assignmentId:
          type: string
          format: uuid
          nullable: true
        timeEntryId:
          type: string
          format: uuid
          nullable: true
        siteId:
          type: string
          format: uuid
        reason:
          $ref: "#/components/schemas/CorrectionRequestReason"
        startedAt:
          type: string
          format: date-time
        stoppedAt:
          type: string
          format: date-time
        note:
          type: string
          nullable: true
        status:
          $ref: "#/components/schemas/CorrectionRequestStatus"
        declineReason:
          type: string
          nullable: true
        createdAt:
          type: string
          format: date-time
    Pause:
      type: object
      required:
        - id
        - startedAt
        - endedAt
      properties:
        id:
          type: string
          format: uuid
        startedAt:
          type: string
          format: date-time
        endedAt:
          type: string
          format: date-time
          nullable: true
    TimeEntryStatus:
      type: string
      enum:
        - running
        - paused
        - done
    TimerEvent:
      type: string
      enum:
        - start
        - pause
        - resume
        - stop
    GpsFlag:
      type: string
      enum:
        - ok
        - far
        - low_accuracy
        - no_location
    CorrectionRequestReason:
      type: string
      enum:
        - forgot_start
        - forgot_stop
        - stopped_by_mistake
    CorrectionRequestStatus:
      type: string
      enum:
        - pending
        - accepted
        - declined
    CodeCredentials:
      type: object
      required:
        - code
        - deviceId
      properties:
        code:
          type: string
          maxLength: 64
        deviceId:
          type: string
          minLength: 1
          maxLength: 128
    PhoneSession:
      type: object
      required:
        - token
        - employee
        - company
      properties:
        token:
          type: string
        employee:
          $ref: "#/components/schemas/PhoneEmployee"
        company:
          $ref: "#/components/schemas/PhoneCompany"
    PhoneEmployee:
      type: object
      required:
        - id
        - name
        - language
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        language:
          $ref: "#/components/schemas/Language"
    PhoneCompany:
      type: object
      required:
        - name
        - timeZone
        - coordinateRetentionDays
      properties:
        name:
          type: string
        timeZone:
          type: string
        coordinateRetentionDays:
          type: integer
    SyncRequest:
      type: object
      required:
        - deviceTime
        - ops
      properties:
        deviceTime:
          type: string
          format: date-time
        ops:
          type: array
          maxItems: 500
          x-go-type: "[]json.RawMessage"
          items:
            $ref: "#/components/schemas/SyncOp"
    SyncOp:
      type: object
      required:
        - id
        - table
        - recordId
        - payload
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        table:
          $ref: "#/components/schemas/SyncTable"
        recordId:
          type: string
          format: uuid
        payload:
          description: The record as it stands.
          x-go-type: json.RawMessage
          anyOf:
            - $ref: "#/components/schemas/TimeEntryPayload"
            - $ref: "#/components/schemas/PausePayload"
            - $ref: "#/components/schemas/GpsFixPayload"
            - $ref: "#/components/schemas/CorrectionRequestPayload"
        createdAt:
          type: string
          format: date-time
    SyncTable:
      type: string
      enum:
        - time_entries
        - pauses
        - gps_fixes
        - correction_requests
    TimeEntryPayload:
      type: object
      required:
        - assignmentId
        - startedAt
      properties:
        assignmentId:
          type: string
          format: uuid
        siteId:
          type: string
          format: uuid
          nullable: true
        startedAt:
          type: string
          format: date-time
        stoppedAt:
          type: string
          format: date-time
          nullable: true
        note:
          type: string
          maxLength: 500
          nullable: true
    PausePayload:
      type: object
      required:
        - timeEntryId
        - startedAt
      properties:
        timeEntryId:
          type: string
          format: uuid
        startedAt:
          type: string
          format: date-time
        endedAt:
          type: string
          format: date-time
          nullable: true
    GpsFixPayload:
      type: object
      required:
        - timeEntryId
        - event
        - capturedAt
      properties:
        timeEntryId:
          type: string
          format: uuid
        event:
          $ref: "#/components/schemas/TimerEvent"
        capturedAt:
          type: string
          format: date-time
        lat:
          type: number
          format: double
          minimum: -90
          maximum: 90
          nullable: true
        lng:
          type: number
          format: double
          minimum: -180
          maximum: 180
          nullable: true
        accuracyM:
          type: number
          format: double
          minimum: 0
          nullable: true
        mocked:
          type: boolean
    CorrectionRequestPayload:
      type: object
      description: Immutable. Names the entry to correct or, if none was started, the assignment.
      required:
        - reason
        - startedAt
        - stoppedAt
      properties:
        assignmentId:
          type: string
          format: uuid
          nullable: true
        timeEntryId:
          type: string
          format: uuid
          nullable: true
        reason:
          $ref: "#/components/schemas/CorrectionRequestReason"
        startedAt:
          type: string
          format: date-time
        stoppedAt:
          type: string
          format: date-time
        note:
          type: string
          maxLength: 500
          nullable: true
    SyncResponse:
      type: object
      required:
        - results
        - accessRevoked
      properties:
        results:
          type: array
          items:
            $ref: "#/components/schemas/SyncResult"
        accessRevoked:
          type: boolean
    SyncResult:
      type: object
      required:
        - id
        - status
      properties:
        id:
          type: string
        status:
          $ref: "#/components/schemas/SyncStatus"
        code:
          type: string
    SyncStatus:
      type: string
      enum:
        - accepted
        - retry
        - rejected
    Schedule:
      type: object
      required:
        - employees
        - sites
        - assignments
        - absences
        - holidays
        - seriesLimitDate
      properties:
        employees:
          type: array
          description: Every active employee, and each other one that the reply refers to.
          items:
            $ref: "#/components/schemas/ScheduleEmployee"
        sites:
          type: array
          description: Every site that the reply refers to.
          items:
            $ref: "#/components/schemas/ScheduleSite"
        assignments:
          type: array
          description: Ordered by start.
          items:
            $ref: "#/components/schemas/Assignment"
        absences:
          type: array
          items:
            $ref: "#/components/schemas/Absence"
        holidays:
          type: array
          items:
            $ref: "#/components/schemas/ScheduleHoliday"
        seriesLimitDate:
          $ref: "#/components/schemas/Date"
    TodaySchedule:
      type: object
      required:
        - date
        - schedule
        - unplannedEntries
      properties:
        date:
          $ref: "#/components/schemas/Date"
        schedule:
          $ref: "#/components/schemas/Schedule"
        unplannedEntries:
          type: array
          description: Open entries that no assignment of the schedule shows.
          items:
            $ref: "#/components/schemas/ScheduleEntry"
    ScheduleEmployee:
      type: object
      required:
        - id
        - name
        - phone
        - active
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        phone:
          type: string
        active:
          type: boolean
          description: False for a deleted employee too.
    ScheduleSite:
      type: object
      required:
        - id
        - name
        - address
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        address:
          type: string
    ScheduleHoliday:
      type: object
      required:
        - date
        - name
      properties:
        date:
          $ref: "#/components/schemas/Date"
        name:
          type: string
    ScheduleEntry:
      type: object
      required:
        - id
        - employeeId
        - siteId
        - status
        - startedAt
        - workedSeconds
        - needsReview
      properties:
        id:
          type: string
          format: uuid
        employeeId:
          type: string
          format: uuid
        siteId:
          type: string
          format: uuid
        status:
          $ref: "#/components/schemas/TimeEntryStatus"
        startedAt:
          type: string
          format: date-time
        stoppedAt:
          type: string
          format: date-time
        workedSeconds:
          type: integer
        needsReview:
          type: boolean
    WeekCopyRequest:
      type: object
      required:
        - date
      properties:
        date:
          $ref: "#/components/schemas/Date"
    WeekCopyResult:
      type: object
      required:
        - createdCount
        - skippedCount
      properties:
        createdCount:
          type: integer
        skippedCount:
          type: integer
          description: Assignments left out because of an inactive employee or a deleted site.
    SiteAddress:
      type: string
      pattern: "[^\\p{Z}\\p{Cc}\\p{Cf}]"
      minLength: 1
      maxLength: 300
    SiteNotes:
      type: string
      maxLength: 2000
    RadiusM:
      type: integer
      minimum: 50
      maximum: 1000
    HourlyRateCents:
      type: integer
      minimum: 0
      maximum: 100000
    NewSite:
      type: object
      required:
        - name
        - clientName
        - address
      properties:
        name:
          $ref: "#/components/schemas/Name"
        clientName:
          $ref: "#/components/schemas/Name"
        address:
          $ref: "#/components/schemas/SiteAddress"
        lat:
          type: number
          format: double
          nullable: true
          minimum: -90
          maximum: 90
        lng:
          type: number
          format: double
          nullable: true
          minimum: -180
          maximum: 180
        radiusM:
          $ref: "#/components/schemas/RadiusM"
        hourlyRateCents:
          $ref: "#/components/schemas/HourlyRateCents"
        notes:
          $ref: "#/components/schemas/SiteNotes"
    SiteUpdate:
      type: object
      description: lat and lng go together; null removes them. hourlyRateCents applies from rateValidFrom
        until the next change. 2000-01-01 replaces the first rate. rateValidFrom defaults to today,
        or to 2000-01-01 for a site that has never had a rate above zero.
      properties:
        name:
          $ref: "#/components/schemas/Name"
        clientName:
          $ref: "#/components/schemas/Name"
        address:
          $ref: "#/components/schemas/SiteAddress"
        lat:
          type: number
          nullable: true
          minimum: -90
          maximum: 90
          x-go-type: nullable.Nullable[float64]
          x-go-type-import:
            path: github.com/oapi-codegen/nullable
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
        lng:
          type: number
          nullable: true
          minimum: -180
          maximum: 180
          x-go-type: nullable.Nullable[float64]
          x-go-type-import:
            path: github.com/oapi-codegen/nullable
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
        radiusM:
          $ref: "#/components/schemas/RadiusM"
        hourlyRateCents:
          $ref: "#/components/schemas/HourlyRateCents"
        rateValidFrom:
          $ref: "#/components/schemas/Date"
        notes:
          $ref: "#/components/schemas/SiteNotes"
    Site:
      type: object
      required:
        - id
        - name
        - clientId
        - clientName
        - address
        - lat
        - lng
        - locationStatus
        - radiusM
        - hourlyRateCents
        - rates
        - notes
        - deleted
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        clientId:
          type: string
          format: uuid
        clientName:
          type: string
        address:
          type: string
        lat:
          type: number
          format: double
          nullable: true
        lng:
          type: number
          format: double
          nullable: true
        locationStatus:
          $ref: "#/components/schemas/SiteLocationStatus"
        radiusM:
          type: integer
        hourlyRateCents:
          type: integer
          description: The rate of today.
        rates:
          type: array
          description: Oldest first. The first is valid from 2000-01-01.
          items:
            $ref: "#/components/schemas/SiteRate"
        notes:
          type: string
        deleted:
          type: boolean
    SiteLocationStatus:
      type: string
      description: Only a located site has coordinates. A pending one waits for the geocoder. An ambiguous
        one has matches that a manager must choose from.
      enum:
        - located
        - pending
        - ambiguous
        - not_found
        - missing
    SiteRate:
      type: object
      required:
        - validFrom
        - rateCents
      properties:
        validFrom:
          $ref: "#/components/schemas/Date"
        rateCents:
          type: integer
    SiteList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Site"
    AddressQuery:
      type: object
      required:
        - address
      properties:
        address:
          $ref: "#/components/schemas/SiteAddress"
    AddressMatch:
      type: object
      required:
        - label
        - lat
        - lng
        - exact
      properties:
        label:
          type: string
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        exact:
          type: boolean
          description: False for a whole street or area.
    AddressMatchList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/AddressMatch"
    TimeEntryFlag:
      type: string
      enum:
        - far
        - low_accuracy
        - no_location
        - mock_location
        - max_duration_exceeded
        - overlap
        - assignment_deleted
        - assignment_changed
        - sync_conflict
        - clock_skew
        - after_revocation
        - changed_after_invoice
    TimeEntryPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/TimeEntrySummary"
        nextCursor:
          type: string
        totals:
          $ref: "#/components/schemas/TimeEntryTotals"
    TimeEntryTotals:
      type: object
      description: Over all pages, without voided entries. Present on the first page of a list that is
        bounded by `from` and `to`, by `invoiceId` or by `needsReview`.
      required:
        - entryCount
        - workedSeconds
      properties:
        entryCount:
          type: integer
        workedSeconds:
          type: integer
    TimeEntrySummary:
      type: object
      required:
        - id
        - version
        - assignmentId
        - employeeId
        - employeeName
        - siteId
        - siteName
        - date
        - planned
        - status
        - startedAt
        - stoppedAt
        - workedSeconds
        - pauseSeconds
        - pauses
        - note
        - corrected
        - correctionReason
        - voided
        - flags
        - needsReview
        - reviewedAt
        - invoiceId
        - invoiced
        - updatedAt
      properties:
        id:
          type: string
          format: uuid
        version:
          type: integer
          description: Rises with every change of the entry.
        assignmentId:
          type: string
          format: uuid
          nullable: true
        employeeId:
          type: string
          format: uuid
        employeeName:
          type: string
        siteId:
          type: string
          format: uuid
        siteName:
          type: string
        date:
          $ref: "#/components/schemas/Date"
        planned:
          description: Null without an assignment.
          nullable: true
          allOf:
            - $ref: "#/components/schemas/PlannedInterval"
        status:
          $ref: "#/components/schemas/TimeEntryStatus"
        startedAt:
          type: string
          format: date-time
        stoppedAt:
          type: string
          format: date-time
          nullable: true
        workedSeconds:
          type: integer
          description: Zero while the entry is open and once it is voided.
        pauseSeconds:
          type: integer
          description: While the entry is open, up to the time of the reply.
        pauses:
          type: array
          items:
            $ref: "#/components/schemas/Pause"
        note:
          type: string
          nullable: true
        corrected:
          type: boolean
          description: A manager corrected, created or voided it.
        correctionReason:
          type: string
          nullable: true
        voided:
          type: boolean
        flags:
          type: array
          items:
            $ref: "#/components/schemas/TimeEntryFlag"
        needsReview:
          type: boolean
        reviewedAt:
          type: string
          format: date-time
          nullable: true
        invoiceId:
          type: string
          format: uuid
          nullable: true
          description: The draft or issued invoice that holds the entry.
        invoiced:
          type: boolean
          description: The invoice has been issued.
        updatedAt:
          type: string
          format: date-time
    PlannedInterval:
      type: object
      required:
        - startsAt
        - endsAt
      properties:
        startsAt:
          type: string
          format: date-time
        endsAt:
          type: string
          format: date-time
    TimeEntry:
      allOf:
        - $ref: "#/components/schemas/TimeEntrySummary"
        - type: object
          required:
            - site
            - gpsFixes
            - history
          properties:
            site:
              $ref: "#/components/schemas/TimeEntrySite"
            gpsFixes:
              type: array
              items:
                $ref: "#/components/schemas/GpsFix"
            history:
              type: array
              description: Oldest first.
              items:
                $ref: "#/components/schemas/HistoryEvent"
    TimeEntrySite:
      type: object
      description: The site as it is today. A fix keeps the distance from when it arrived.
      required:
        - address
        - lat
        - lng
        - radiusM
      properties:
        address:
          type: string
        lat:
          type: number
          format: double
          nullable: true
        lng:
          type: number
          format: double
          nullable: true
        radiusM:
          type: integer
    GpsFix:
      type: object
      description: Null coordinates with a flag other than no_location have been erased.
      required:
        - id
        - timeEntryId
        - event
        - capturedAt
        - lat
        - lng
        - accuracyM
        - distanceM
        - mocked
        - flag
      properties:
        id:
          type: string
          format: uuid
        timeEntryId:
          type: string
          format: uuid
        event:
          $ref: "#/components/schemas/TimerEvent"
        capturedAt:
          type: string
          format: date-time
        lat:
          type: number
          format: double
          nullable: true
        lng:
          type: number
          format: double
          nullable: true
        accuracyM:
          type: number
          format: double
          nullable: true
        distanceM:
          type: number
          format: double
          nullable: true
        mocked:
          type: boolean
        flag:
          $ref: "#/components/schemas/GpsFlag"
    HistoryEventKind:
      type: string
      enum:
        - created
        - corrected
        - voided
        - reviewed
        - device_conflict
    HistoryEvent:
      type: object
      description: "`created` has `after`; `corrected` and `voided` have `before` and `after`;
        `device_conflict` has `deviceRecord` and no manager."
      required:
        - id
        - kind
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: "#/components/schemas/HistoryEventKind"
        createdAt:
          type: string
          format: date-time
        managerName:
          type: string
        reason:
          type: string
        before:
          $ref: "#/components/schemas/TimeEntryTimes"
        after:
          $ref: "#/components/schemas/TimeEntryTimes"
        deviceRecord:
          $ref: "#/components/schemas/DeviceRecord"
    TimeEntryTimes:
      type: object
      required:
        - startedAt
        - stoppedAt
        - workedSeconds
        - pauses
      properties:
        startedAt:
          type: string
          format: date-time
        stoppedAt:
          type: string
          format: date-time
          nullable: true
        workedSeconds:
          type: integer
        pauses:
          type: array
          items:
            $ref: "#/components/schemas/Pause"
    DeviceRecord:
      type: object
      description: What a phone sent and the server did not apply. `startedAt` and `endedAt` are the start
        and stop of an entry, or the two ends of a pause. A GPS fix has `event`, and its capture
        time as `startedAt`.
      required:
        - table
        - recordId
        - startedAt
      properties:
        table:
          $ref: "#/components/schemas/SyncTable"
        recordId:
          type: string
          format: uuid
        startedAt:
          type: string
          format: date-time
        endedAt:
          type: string
          format: date-time
        note:
          type: string
        assignmentId:
          type: string
          format: uuid
        siteId:
          type: string
          format: uuid
        event:
          $ref: "#/components/schemas/TimerEvent"
    CorrectionReason:
      type: string
      pattern: "[^\\p{Z}\\p{Cc}\\p{Cf}]"
      minLength: 1
      maxLength: 500
    ExpectedEntryVersion:
      type: integer
      description: The version that the manager saw. The request is refused if the entry has another.
      minimum: 1
      maximum: 2147483647
    PauseInput:
      type: object
      required:
        - startedAt
        - endedAt
      properties:
        startedAt:
          type: string
          format: date-time
        endedAt:
          type: string
          format: date-time
    Correction:
      type: object
      required:
        - startedAt
        - stoppedAt
        - pauses
        - reason
      properties:
        startedAt:
          type: string
          format: date-time
        stoppedAt:
          type: string
          format: date-time
        pauses:
          type: array
          maxItems: 100
          items:
            $ref: "#/components/schemas/PauseInput"
        reason:
          $ref: "#/components/schemas/CorrectionReason"
        version:
          $ref: "#/components/schemas/ExpectedEntryVersion"
    NewTimeEntry:
      type: object
      required:
        - employeeId
        - siteId
        - startedAt
        - stoppedAt
        - pauses
        - reason
      properties:
        employeeId:
          type: string
          format: uuid
        siteId:
          type: string
          format: uuid
        assignmentId:
          type: string
          format: uuid
        startedAt:
          type: string
          format: date-time
        stoppedAt:
          type: string
          format: date-time
        pauses:
          type: array
          maxItems: 100
          items:
            $ref: "#/components/schemas/PauseInput"
        reason:
          $ref: "#/components/schemas/CorrectionReason"
    TimeEntryDecision:
      type: object
      required:
        - reason
      properties:
        reason:
          $ref: "#/components/schemas/CorrectionReason"
        version:
          $ref: "#/components/schemas/ExpectedEntryVersion"
    TimeEntryReview:
      type: object
      properties:
        version:
          $ref: "#/components/schemas/ExpectedEntryVersion"
    ReviewCounts:
      type: object
      required:
        - timeEntries
        - correctionRequests
        - rejectedOps
      properties:
        timeEntries:
          type: integer
        correctionRequests:
          type: integer
        rejectedOps:
          type: integer
    CorrectionRequestPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/CorrectionRequest"
        nextCursor:
          type: string
    CorrectionRequest:
      type: object
      required:
        - id
        - employeeId
        - employeeName
        - siteId
        - siteName
        - assignmentId
        - reason
        - startedAt
        - stoppedAt
        - note
        - proposedWorkedSeconds
        - status
        - declineReason
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        employeeId:
          type: string
          format: uuid
        employeeName:
          type: string
        siteId:
          type: string
          format: uuid
        siteName:
          type: string
        assignmentId:
          type: string
          format: uuid
          nullable: true
        timeEntry:
          $ref: "#/components/schemas/TimeEntrySummary"
        reason:
          $ref: "#/components/schemas/CorrectionRequestReason"
        startedAt:
          type: string
          format: date-time
        stoppedAt:
          type: string
          format: date-time
        note:
          type: string
          nullable: true
        proposedWorkedSeconds:
          type: integer
          description: The worked time that accepting gives.
        status:
          $ref: "#/components/schemas/CorrectionRequestStatus"
        declineReason:
          type: string
          nullable: true
        createdAt:
          type: string
          format: date-time
    CorrectionRequestRefusal:
      type: object
      required:
        - reason
      properties:
        reason:
          $ref: "#/components/schemas/CorrectionReason"
    RejectedOpPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/RejectedOp"
        nextCursor:
          type: string
    RejectionCode:
      type: string
      description: invalid_op, the op or its payload is malformed; invalid_time, an instant is outside
        1970 to 2099, or a request's times are reversed or over 48 hours apart; note_too_long;
        unknown_assignment, it was never this employee's; unknown_site, the assignment never had it;
        id_conflict, the id belongs to another record; entry_rejected, the op's entry was.
      enum:
        - invalid_op
        - invalid_time
        - note_too_long
        - unknown_assignment
        - unknown_site
        - id_conflict
        - entry_rejected
    RejectedOp:
      type: object
      required:
        - id
        - employeeId
        - employeeName
        - code
        - payload
        - receivedAt
      properties:
        id:
          type: string
          format: uuid
        employeeId:
          type: string
          format: uuid
        employeeName:
          type: string
        table:
          $ref: "#/components/schemas/SyncTable"
        recordId:
          type: string
          format: uuid
        code:
          $ref: "#/components/schemas/RejectionCode"
        payload:
          type: string
          description: The JSON text that the phone sent, without coordinates.
        startedAt:
          type: string
          format: date-time
          description: The payload's startedAt or capturedAt if it is readable.
        endedAt:
          type: string
          format: date-time
          description: The payload's stoppedAt or endedAt if it is readable.
        receivedAt:
          type: string
          format: date-time
    TimesheetExportFormat:
      type: string
      description: pdf gives a ZIP archive with one PDF per employee.
      enum:
        - csv
        - xlsx
        - pdf
    TimesheetList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/TimesheetSummary"
    Timesheet:
      type: object
      required:
        - summary
        - days
      properties:
        summary:
          $ref: "#/components/schemas/TimesheetSummary"
        days:
          type: array
          description: The days that have an entry or an absence, ascending.
          items:
            $ref: "#/components/schemas/TimesheetDay"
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
        employee:
          $ref: "#/components/schemas/TimesheetEmployee"
        totals:
          $ref: "#/components/schemas/TimesheetTotals"
        gapSeconds:
          type: integer
        workedDayCount:
          type: integer
        sickDayCount:
          type: integer
          description: Calendar days.
        holidayDayCount:
          type: integer
          description: Calendar days.
        warningCount:
          type: integer
        openEntryCount:
          type: integer
          description: Open entries count in no total.
        unreviewedEntryCount:
          type: integer
    TimesheetEmployee:
      type: object
      required:
        - id
        - name
        - personnelNumber
        - former
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        personnelNumber:
          type: string
        former:
          type: boolean
          description: Deactivated or deleted.
    TimesheetTotals:
      type: object
      description: Time that entries share counts once. Night, Sunday and public-holiday time are parts of
        the worked time, split by the clock, and may coincide.
      required:
        - workedSeconds
        - pauseSeconds
        - nightSeconds
        - sundaySeconds
        - publicHolidaySeconds
      properties:
        workedSeconds:
          type: integer
        pauseSeconds:
          type: integer
        nightSeconds:
          type: integer
        sundaySeconds:
          type: integer
        publicHolidaySeconds:
          type: integer
    TimesheetDay:
      type: object
      required:
        - date
        - entries
        - totals
        - gapSeconds
        - warnings
      properties:
        date:
          $ref: "#/components/schemas/Date"
        publicHoliday:
          type: string
        absence:
          $ref: "#/components/schemas/AbsenceKind"
        entries:
          type: array
          items:
            $ref: "#/components/schemas/TimesheetEntry"
        totals:
          $ref: "#/components/schemas/TimesheetTotals"
        gapSeconds:
          type: integer
        warnings:
          type: array
          items:
            $ref: "#/components/schemas/WorkingTimeWarning"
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
        id:
          type: string
          format: uuid
        siteName:
          type: string
        startedAt:
          type: string
          format: date-time
        stoppedAt:
          type: string
          format: date-time
          nullable: true
        pauses:
          type: array
          items:
            $ref: "#/components/schemas/TimesheetPause"
        totals:
          $ref: "#/components/schemas/TimesheetTotals"
        gapSeconds:
          type: integer
          description: The time since the day's previous entry, if that was at another site.
        overlapSeconds:
          type: integer
          description: Worked time that an earlier entry counts.
        correctionReason:
          type: string
          nullable: true
        needsReview:
          type: boolean
    TimesheetPause:
      type: object
      required:
        - startedAt
        - endedAt
      properties:
        startedAt:
          type: string
          format: date-time
        endedAt:
          type: string
          format: date-time
    WorkingTimeWarning:
      type: string
      description: A possible breach of ArbZG §§3–5. It changes no total.
      enum:
        - daily_maximum_exceeded
        - break_too_short
        - rest_too_short
