paths:
  /clients:
    get:
      operationId: listClients
      parameters:
        - $ref: '#/components/parameters/IncludeDeleted'
      responses:
        '200':
          description: The clients, by name.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ClientList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createClient
      description: >-
        Refuses name with the cause taken.
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewClient' }
      responses:
        '201':
          description: The new client.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Client' }
        default: { $ref: '#/components/responses/Error' }
  /clients/{id}:
    get:
      operationId: getClient
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The client, even if deleted.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Client' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateClient
      description: >-
        An omitted field keeps its value. A deleted client stays editable, because its time entries
        stay billable. Refuses name with the cause taken.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ClientUpdate' }
      responses:
        '200':
          description: The updated client.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Client' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteClient
      description: >-
        Time entries and invoices stay. Refuses with client_has_sites.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: The client is deleted. }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    NewClient:
      type: object
      required: [name]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        billingAddress: { $ref: '#/components/schemas/PostalAddress' }
        vatId: { type: string, maxLength: 30 }
        email: { $ref: '#/components/schemas/OptionalEmail' }
        buyerReference: { type: string, maxLength: 100 }
        reverseCharge: { type: boolean, description: The client owes the VAT (UStG §13b). }
    ClientUpdate:
      type: object
      properties:
        name: { $ref: '#/components/schemas/Name' }
        billingAddress: { $ref: '#/components/schemas/PostalAddress' }
        vatId: { type: string, maxLength: 30 }
        email: { $ref: '#/components/schemas/OptionalEmail' }
        buyerReference: { type: string, maxLength: 100 }
        reverseCharge: { type: boolean, description: The client owes the VAT (UStG §13b). }
    Client:
      type: object
      required: [id, name, billingAddress, vatId, email, buyerReference, reverseCharge, deleted]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        billingAddress: { $ref: '#/components/schemas/PostalAddress' }
        vatId: { type: string }
        email: { type: string }
        buyerReference: { type: string }
        reverseCharge: { type: boolean }
        deleted: { type: boolean }
    ClientList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Client' } }
