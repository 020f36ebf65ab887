paths:
  /sites:
    get:
      operationId: listSites
      parameters:
        - $ref: '#/components/parameters/IncludeDeleted'
      responses:
        '200':
          description: The sites, by name.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SiteList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createSite
      description: >-
        clientName finds or creates the client. The rate defaults to the company's, the radius to
        200 m. A site without coordinates is geocoded in the background.
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewSite' }
      responses:
        '201':
          description: The new site.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Site' }
        default: { $ref: '#/components/responses/Error' }
  /sites/{id}:
    get:
      operationId: getSite
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The site, even if deleted.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Site' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateSite
      description: >-
        An omitted field keeps its value, except that a new address without lat and lng drops the
        coordinates and is geocoded in the background. A deleted site accepts only a rate.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SiteUpdate' }
      responses:
        '200':
          description: The updated site.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Site' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteSite
      description: >-
        Deletes the upcoming assignments. Time entries stay.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: The site is deleted. }
        default: { $ref: '#/components/responses/Error' }
  /sites/{id}/deletion-preview:
    get:
      operationId: previewSiteDeletion
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: What a deletion would remove.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeletionPreview' }
        default: { $ref: '#/components/responses/Error' }
  /sites/{id}/rates/{validFrom}:
    delete:
      operationId: deleteSiteRate
      description: >-
        Takes a rate change back. The first rate cannot be deleted.
      parameters:
        - $ref: '#/components/parameters/Id'
        - {
            name: validFrom,
            in: path,
            required: true,
            schema: { $ref: '#/components/schemas/Date' },
          }
      responses:
        '204': { description: The previous rate applies again. }
        default: { $ref: '#/components/responses/Error' }
  /geocoding/search:
    post:
      operationId: searchAddress
      description: >-
        Refuses with geocoder_not_configured, geocoder_busy or geocoder_unavailable.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AddressQuery' }
      responses:
        '200':
          description: At most five matches, best first. The data is from OpenStreetMap.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AddressMatchList' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    SiteAddress: { type: string, pattern: '[^\p{Z}\p{Cc}\p{Cf}]', minLength: 1, maxLength: 300 }
    SiteNotes: { type: string, maxLength: 2000 }
    RadiusM: { type: integer, minimum: 50, maximum: 1000 }
    HourlyRateCents: { type: integer, minimum: 0, maximum: 100000 }
    NewSite:
      type: object
      required: [name, clientName, address]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        clientName: { $ref: '#/components/schemas/Name' }
        address: { $ref: '#/components/schemas/SiteAddress' }
        lat: { type: number, format: double, nullable: true, minimum: -90, maximum: 90 }
        lng: { type: number, format: double, nullable: true, minimum: -180, maximum: 180 }
        radiusM: { $ref: '#/components/schemas/RadiusM' }
        hourlyRateCents: { $ref: '#/components/schemas/HourlyRateCents' }
        notes: { $ref: '#/components/schemas/SiteNotes' }
    SiteUpdate:
      type: object
      description: >-
        lat and lng go together; null removes them. hourlyRateCents applies from rateValidFrom
        until the next change. 2000-01-01 replaces the first rate. rateValidFrom defaults to today,
        or to 2000-01-01 for a site that has never had a rate above zero.
      properties:
        name: { $ref: '#/components/schemas/Name' }
        clientName: { $ref: '#/components/schemas/Name' }
        address: { $ref: '#/components/schemas/SiteAddress' }
        lat:
          type: number
          nullable: true
          minimum: -90
          maximum: 90
          x-go-type: nullable.Nullable[float64]
          x-go-type-import: { path: github.com/oapi-codegen/nullable }
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
        lng:
          type: number
          nullable: true
          minimum: -180
          maximum: 180
          x-go-type: nullable.Nullable[float64]
          x-go-type-import: { path: github.com/oapi-codegen/nullable }
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
        radiusM: { $ref: '#/components/schemas/RadiusM' }
        hourlyRateCents: { $ref: '#/components/schemas/HourlyRateCents' }
        rateValidFrom: { $ref: '#/components/schemas/Date' }
        notes: { $ref: '#/components/schemas/SiteNotes' }
    Site:
      type: object
      required:
        [
          id,
          name,
          clientId,
          clientName,
          address,
          lat,
          lng,
          locationStatus,
          radiusM,
          hourlyRateCents,
          rates,
          notes,
          deleted,
        ]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        clientId: { type: string, format: uuid }
        clientName: { type: string }
        address: { type: string }
        lat: { type: number, format: double, nullable: true }
        lng: { type: number, format: double, nullable: true }
        locationStatus: { $ref: '#/components/schemas/SiteLocationStatus' }
        radiusM: { type: integer }
        hourlyRateCents: { type: integer, description: The rate of today. }
        rates:
          type: array
          description: Oldest first. The first is valid from 2000-01-01.
          items: { $ref: '#/components/schemas/SiteRate' }
        notes: { type: string }
        deleted: { type: boolean }
    SiteLocationStatus:
      type: string
      description: >-
        Only a located site has coordinates. A pending one waits for the geocoder. An ambiguous one
        has matches that a manager must choose from.
      enum: [located, pending, ambiguous, not_found, missing]
    SiteRate:
      type: object
      required: [validFrom, rateCents]
      properties:
        validFrom: { $ref: '#/components/schemas/Date' }
        rateCents: { type: integer }
    SiteList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Site' } }
    AddressQuery:
      type: object
      required: [address]
      properties:
        address: { $ref: '#/components/schemas/SiteAddress' }
    AddressMatch:
      type: object
      required: [label, lat, lng, exact]
      properties:
        label: { type: string }
        lat: { type: number, format: double }
        lng: { type: number, format: double }
        exact: { type: boolean, description: False for a whole street or area. }
    AddressMatchList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AddressMatch' } }
