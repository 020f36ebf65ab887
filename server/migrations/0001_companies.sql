CREATE TABLE companies (
    id                        uuid PRIMARY KEY,
    name                      text NOT NULL,
    time_zone                 text NOT NULL,
    default_hourly_rate_cents integer NOT NULL CHECK (default_hourly_rate_cents >= 0),
    billing_street            text NOT NULL,
    billing_postal_code       text NOT NULL,
    billing_city              text NOT NULL,
    billing_country_code      text NOT NULL,
    tax_number                text NOT NULL,
    vat_id                    text NOT NULL,
    iban                      text NOT NULL,
    email                     text NOT NULL,
    phone                     text NOT NULL,
    small_business            boolean NOT NULL,
    payment_term_days         integer NOT NULL CHECK (payment_term_days >= 0),
    invoice_footer            text NOT NULL,
    invoice_number_prefix     text NOT NULL,
    invoice_number_start      integer NOT NULL CHECK (invoice_number_start >= 1),
    -- NULL until the first invoice is issued.
    last_invoice_number       integer CHECK (last_invoice_number >= invoice_number_start),
    logo_id                   uuid,
    federal_state             text NOT NULL,
    night_start               time NOT NULL,
    night_end                 time NOT NULL,
    custom_holidays           jsonb NOT NULL,
    coordinate_retention_days integer NOT NULL CHECK (coordinate_retention_days >= 1),
    created_at                timestamptz NOT NULL
);

CREATE TABLE managers (
    id            uuid PRIMARY KEY,
    company_id    uuid NOT NULL REFERENCES companies,
    email         text NOT NULL CHECK (email <> ''),
    password_hash text NOT NULL,
    display_name  text NOT NULL,
    created_at    timestamptz NOT NULL,
    -- A removed manager stays on record as the author of corrections.
    deleted_at    timestamptz
);
CREATE UNIQUE INDEX managers_email ON managers (email) WHERE deleted_at IS NULL;
CREATE INDEX managers_company ON managers (company_id);

CREATE TABLE manager_sessions (
    id         uuid PRIMARY KEY,
    manager_id uuid NOT NULL REFERENCES managers,
    expires_at timestamptz NOT NULL
);
CREATE INDEX manager_sessions_manager ON manager_sessions (manager_id);

CREATE TABLE password_resets (
    token_hash bytea PRIMARY KEY,
    manager_id uuid NOT NULL REFERENCES managers,
    expires_at timestamptz NOT NULL
);
CREATE INDEX password_resets_manager ON password_resets (manager_id);

CREATE TABLE invitations (
    id         uuid PRIMARY KEY,
    company_id uuid NOT NULL REFERENCES companies,
    invited_by uuid NOT NULL REFERENCES managers,
    email      text NOT NULL,
    token_hash bytea NOT NULL UNIQUE,
    expires_at timestamptz NOT NULL,
    UNIQUE (company_id, email)
);

CREATE TABLE rate_limit_attempts (
    id         uuid PRIMARY KEY,
    key_hash   bytea NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX rate_limit_attempts_key ON rate_limit_attempts (key_hash, expires_at);

CREATE TABLE outgoing_mails (
    id              uuid PRIMARY KEY,
    recipient       text NOT NULL,
    reply_to        text NOT NULL,
    subject         text NOT NULL,
    -- body and attachments are cleared once status leaves 'pending': they can hold a token.
    body            text NOT NULL,
    attachments     jsonb,
    status          text NOT NULL CHECK (status IN ('pending', 'sent', 'failed')),
    attempt_count   integer NOT NULL,
    next_attempt_at timestamptz NOT NULL,
    sent_at         timestamptz,
    created_at      timestamptz NOT NULL
);
CREATE INDEX outgoing_mails_pending ON outgoing_mails (next_attempt_at) WHERE status = 'pending';
