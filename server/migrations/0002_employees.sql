CREATE TABLE employees (
    id                     uuid PRIMARY KEY,
    company_id             uuid NOT NULL REFERENCES companies,
    name                   text NOT NULL,
    language               text NOT NULL
        CHECK (language IN ('de', 'tr', 'pl', 'ro', 'ar', 'bg', 'en', 'ru', 'uk')),
    active                 boolean NOT NULL,
    personnel_number       text NOT NULL,
    phone                  text NOT NULL,
    -- Incremented by every write that changes this employee's GET /plan reply.
    plan_version           bigint NOT NULL DEFAULT 1,
    -- The highest plan_version that a phone has received.
    delivered_plan_version bigint NOT NULL DEFAULT 0,
    last_contact_at        timestamptz,
    created_at             timestamptz NOT NULL,
    deleted_at             timestamptz,
    UNIQUE (company_id, id)
);
CREATE UNIQUE INDEX employees_personnel_number ON employees (company_id, personnel_number)
    WHERE deleted_at IS NULL AND personnel_number <> '';

CREATE TABLE sign_in_codes (
    id           uuid PRIMARY KEY,
    employee_id  uuid NOT NULL REFERENCES employees,
    lookup_index bytea NOT NULL UNIQUE,
    code_hash    text NOT NULL,
    issued_at    timestamptz NOT NULL,
    revoked_at   timestamptz
);
CREATE INDEX sign_in_codes_employee ON sign_in_codes (employee_id, issued_at);
CREATE UNIQUE INDEX sign_in_codes_one_active ON sign_in_codes (employee_id) WHERE revoked_at IS NULL;
