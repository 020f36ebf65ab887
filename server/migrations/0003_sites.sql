CREATE TABLE clients (
    id                   uuid PRIMARY KEY,
    company_id           uuid NOT NULL REFERENCES companies,
    name                 text NOT NULL,
    -- name, trimmed and case-folded by the server.
    name_key             text NOT NULL,
    billing_street       text NOT NULL,
    billing_postal_code  text NOT NULL,
    billing_city         text NOT NULL,
    billing_country_code text NOT NULL,
    vat_id               text NOT NULL,
    email                text NOT NULL,
    buyer_reference      text NOT NULL,
    reverse_charge       boolean NOT NULL,
    created_at           timestamptz NOT NULL,
    deleted_at           timestamptz,
    UNIQUE (company_id, id)
);
CREATE UNIQUE INDEX clients_name ON clients (company_id, name_key) WHERE deleted_at IS NULL;

CREATE TABLE sites (
    id                      uuid PRIMARY KEY,
    company_id              uuid NOT NULL REFERENCES companies,
    client_id               uuid NOT NULL,
    name                    text NOT NULL,
    address                 text NOT NULL,
    lat                     double precision CHECK (lat BETWEEN -90 AND 90),
    lng                     double precision CHECK (lng BETWEEN -180 AND 180),
    location_status         text NOT NULL
        CHECK (location_status IN ('located', 'pending', 'ambiguous', 'not_found', 'missing')),
    -- Both have a meaning only while location_status is 'pending'.
    geocoding_due_at        timestamptz,
    geocoding_failure_count integer NOT NULL,
    radius_m                integer NOT NULL CHECK (radius_m BETWEEN 50 AND 1000),
    notes                   text NOT NULL,
    created_at              timestamptz NOT NULL,
    deleted_at              timestamptz,
    CHECK ((lat IS NULL) = (lng IS NULL)),
    CHECK ((lat IS NOT NULL) = (location_status = 'located')),
    UNIQUE (company_id, id),
    FOREIGN KEY (company_id, client_id) REFERENCES clients (company_id, id)
);
CREATE INDEX sites_client ON sites (client_id);
CREATE INDEX sites_geocoding_due ON sites (geocoding_due_at) WHERE location_status = 'pending';

-- Every site has a rate from 2000-01-01, the earliest date that the API accepts.
CREATE TABLE site_rates (
    site_id    uuid NOT NULL REFERENCES sites,
    valid_from date NOT NULL,
    rate_cents integer NOT NULL CHECK (rate_cents >= 0),
    PRIMARY KEY (site_id, valid_from)
);

-- One row, which spaces the geocoder requests of all instances.
CREATE TABLE geocoder_throttle (
    next_request_at timestamptz NOT NULL
);
INSERT INTO geocoder_throttle VALUES (now());
