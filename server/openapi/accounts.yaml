paths:
  /auth/register:
    post:
      operationId: registerCompany
      description: Refuses with email_taken or rate_limited.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Registration' }
      responses:
        '201':
          description: The company exists and its manager is signed in.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/login:
    post:
      operationId: signInManager
      description: Refuses with invalid_credentials or rate_limited.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ManagerCredentials' }
      responses:
        '200':
          description: The manager is signed in.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/logout:
    post:
      operationId: signOutManager
      responses:
        '204': { description: The session has ended on the server. }
        default: { $ref: '#/components/responses/Error' }
  /auth/session:
    get:
      operationId: getSession
      responses:
        '200':
          description: The signed-in manager and their company.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/password:
    post:
      operationId: changePassword
      description: Refuses with the field cause wrong_password.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordChange' }
      responses:
        '204': { description: The manager's other sessions have ended. }
        default: { $ref: '#/components/responses/Error' }
  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      description: Mails a link to /reset-password#<token>, valid once and for one hour.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MailRequest' }
      responses:
        '204': { description: The same reply whether or not the account exists. }
        default: { $ref: '#/components/responses/Error' }
  /auth/password-reset/confirm:
    post:
      operationId: resetPassword
      description: Refuses with invalid_token.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordReset' }
      responses:
        '200':
          description: The manager is signed in, and all other sessions have ended.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/invitation/accept:
    post:
      operationId: acceptInvitation
      description: Refuses with invalid_token or email_taken.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/InvitationAcceptance' }
      responses:
        '201':
          description: The new manager is signed in.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
  /managers:
    get:
      operationId: listManagers
      responses:
        '200':
          description: The managers and the open invitations.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ManagerList' }
        default: { $ref: '#/components/responses/Error' }
  /managers/{id}:
    delete:
      operationId: removeManager
      description: Refuses with cannot_remove_self.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: The manager's sessions have ended. }
        default: { $ref: '#/components/responses/Error' }
  /invitations:
    post:
      operationId: inviteManager
      description: Mails a link to /accept-invitation#<token>, valid once and for 7 days. Refuses with already_manager or mail_not_configured.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MailRequest' }
      responses:
        '201':
          description: The mail is queued.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Invitation' }
        default: { $ref: '#/components/responses/Error' }
  /invitations/{id}:
    delete:
      operationId: revokeInvitation
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: The link no longer works. }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    NewPassword:
      type: string
      description: At most 72 bytes of UTF-8.
      minLength: 8
      maxLength: 72
    Registration:
      type: object
      required: [email, password, displayName, company]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        password: { $ref: '#/components/schemas/NewPassword' }
        displayName: { $ref: '#/components/schemas/Name' }
        company: { $ref: '#/components/schemas/NewCompany' }
    ManagerCredentials:
      type: object
      required: [email, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        password: { type: string, minLength: 1, maxLength: 72 }
    PasswordChange:
      type: object
      required: [currentPassword, newPassword]
      properties:
        currentPassword: { type: string, minLength: 1, maxLength: 72 }
        newPassword: { $ref: '#/components/schemas/NewPassword' }
    MailRequest:
      type: object
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        language: { $ref: '#/components/schemas/Language' }
    PasswordReset:
      type: object
      required: [token, password]
      properties:
        token: { type: string, maxLength: 64 }
        password: { $ref: '#/components/schemas/NewPassword' }
    InvitationAcceptance:
      type: object
      required: [token, displayName, password]
      properties:
        token: { type: string, maxLength: 64 }
        displayName: { $ref: '#/components/schemas/Name' }
        password: { $ref: '#/components/schemas/NewPassword' }
    Session:
      type: object
      required: [manager, company]
      properties:
        manager: { $ref: '#/components/schemas/Manager' }
        company: { $ref: '#/components/schemas/Company' }
    Manager:
      type: object
      required: [id, email, displayName]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        displayName: { type: string }
    Invitation:
      type: object
      required: [id, email, expiresAt]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        expiresAt: { type: string, format: date-time }
    ManagerList:
      type: object
      required: [items, invitations]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Manager' } }
        invitations: { type: array, items: { $ref: '#/components/schemas/Invitation' } }
