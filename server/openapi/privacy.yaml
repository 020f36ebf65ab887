paths:
  /employees/{id}/export:
    get:
      operationId: exportEmployeeData
      description: Everything stored about a current or former employee, as a ZIP of JSON files.
      x-timeout-seconds: 120
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200': { $ref: '#/components/responses/Download' }
        default: { $ref: '#/components/responses/Error' }
