-- The values that a series had before its latest edit, oldest first, for the dates before first_date.
ALTER TABLE assignment_series ADD COLUMN earlier_rules jsonb NOT NULL DEFAULT '[]';

-- The record that a request with an Idempotency-Key header created.
CREATE TABLE idempotency_keys (
    company_id uuid NOT NULL REFERENCES companies,
    key        text NOT NULL,
    input_hash bytea NOT NULL,
    record_id  uuid NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (company_id, key)
);
