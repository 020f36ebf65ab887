CREATE TABLE invoices (
    id                 uuid PRIMARY KEY,
    company_id         uuid NOT NULL REFERENCES companies,
    client_id          uuid NOT NULL,
    kind               text NOT NULL CHECK (kind IN ('invoice', 'cancellation')),
    status             text NOT NULL CHECK (status IN ('draft', 'issued', 'paid', 'cancelled')),
    version            integer NOT NULL,
    client_name        text NOT NULL,
    period_from        date NOT NULL,
    period_to          date NOT NULL CHECK (period_to >= period_from),
    lines              jsonb NOT NULL,
    -- The times of the entries as they are billed; time_entries holds their current times.
    entries            jsonb NOT NULL,
    vat_mode           text NOT NULL
        CHECK (vat_mode IN ('standard', 'small_business', 'reverse_charge')),
    total_cents        bigint NOT NULL,
    vat_cents          bigint NOT NULL,
    -- The columns from sequence_number to parties are set at issue.
    sequence_number    integer,
    number             text,
    issue_date         date,
    due_date           date,
    parties            jsonb,
    -- Lists drafts above all numbers.
    sort_key           integer NOT NULL GENERATED ALWAYS AS (coalesce(sequence_number, 2147483647)) STORED,
    cancels_invoice_id uuid UNIQUE REFERENCES invoices,
    paid_on            date,
    -- The latest mail to the client.
    mail_id            uuid REFERENCES outgoing_mails,
    created_at         timestamptz NOT NULL,
    CHECK (num_nulls(sequence_number, number, issue_date, parties) = CASE status WHEN 'draft' THEN 4 ELSE 0 END),
    CHECK ((kind = 'cancellation') = (cancels_invoice_id IS NOT NULL)),
    CHECK (kind = 'invoice' OR status = 'issued'),
    CHECK (status = 'cancelled' OR (status = 'paid') = (paid_on IS NOT NULL)),
    UNIQUE (company_id, sequence_number),
    CONSTRAINT invoices_number UNIQUE (company_id, number),
    FOREIGN KEY (company_id, client_id) REFERENCES clients (company_id, id)
);
CREATE INDEX invoices_list ON invoices (company_id, sort_key, id);
CREATE INDEX invoices_unsettled ON invoices (company_id) WHERE kind = 'invoice' AND status IN ('draft', 'issued');

CREATE TABLE invoice_files (
    invoice_id uuid PRIMARY KEY REFERENCES invoices,
    pdf        bytea NOT NULL,
    xrechnung  bytea NOT NULL
);

ALTER TABLE time_entries ADD FOREIGN KEY (invoice_id) REFERENCES invoices;
CREATE INDEX time_entries_invoice ON time_entries (invoice_id) WHERE invoice_id IS NOT NULL;
CREATE INDEX time_entries_unbilled ON time_entries (company_id, date) WHERE invoice_id IS NULL AND voided_at IS NULL;

CREATE FUNCTION refuse_change_of_issued_invoice() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION '% on % refused: an issued invoice is immutable', TG_OP, TG_TABLE_NAME;
END $$;

CREATE TRIGGER keep_content AFTER UPDATE ON invoices FOR EACH ROW
    WHEN (OLD.status <> 'draft' AND (
        to_jsonb(OLD) - '{status,paid_on,mail_id}'::text[] <> to_jsonb(NEW) - '{status,paid_on,mail_id}'::text[]
        OR (OLD.status = 'cancelled' AND NEW.status <> 'cancelled')))
    EXECUTE FUNCTION refuse_change_of_issued_invoice();
CREATE TRIGGER keep_row BEFORE DELETE ON invoices FOR EACH ROW WHEN (OLD.status <> 'draft')
    EXECUTE FUNCTION refuse_change_of_issued_invoice();
CREATE TRIGGER keep_files BEFORE UPDATE OR DELETE ON invoice_files FOR EACH ROW
    EXECUTE FUNCTION refuse_change_of_issued_invoice();
