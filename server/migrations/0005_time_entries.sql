CREATE TABLE time_entries (
    id                uuid PRIMARY KEY,
    company_id        uuid NOT NULL,
    employee_id       uuid NOT NULL,
    -- NULL for an entry that a manager created without an assignment.
    assignment_id     uuid REFERENCES assignments,
    site_id           uuid NOT NULL,
    client_id         uuid NOT NULL,
    -- The company-local date of started_at.
    date              date NOT NULL,
    status            text NOT NULL CHECK (status IN ('running', 'paused', 'done')),
    started_at        timestamptz NOT NULL,
    stopped_at        timestamptz,
    worked_seconds    integer NOT NULL CHECK (worked_seconds >= 0),
    note              text,
    corrected         boolean NOT NULL,
    correction_reason text,
    voided_at         timestamptz,
    flags             text[] NOT NULL,
    reviewed_at       timestamptz,
    -- The draft or issued invoice that holds the entry; invoiced_at is set at issue.
    invoice_id        uuid,
    invoiced_at       timestamptz,
    updated_at        timestamptz NOT NULL,
    CHECK ((status = 'done') = (stopped_at IS NOT NULL)),
    FOREIGN KEY (company_id, employee_id) REFERENCES employees (company_id, id),
    FOREIGN KEY (company_id, site_id) REFERENCES sites (company_id, id),
    FOREIGN KEY (company_id, client_id) REFERENCES clients (company_id, id)
);
CREATE INDEX time_entries_company_date ON time_entries (company_id, date, started_at, id);
CREATE INDEX time_entries_employee_date ON time_entries (employee_id, date);
CREATE INDEX time_entries_assignment ON time_entries (assignment_id);

-- The pauses that count. A correction replaces them; the history keeps the originals.
CREATE TABLE pauses (
    id            uuid PRIMARY KEY,
    time_entry_id uuid NOT NULL REFERENCES time_entries,
    started_at    timestamptz NOT NULL,
    ended_at      timestamptz
);
CREATE INDEX pauses_time_entry ON pauses (time_entry_id);

CREATE TABLE gps_fixes (
    id            uuid PRIMARY KEY,
    time_entry_id uuid NOT NULL REFERENCES time_entries,
    event         text NOT NULL CHECK (event IN ('start', 'pause', 'resume', 'stop')),
    captured_at   timestamptz NOT NULL,
    lat           double precision CHECK (lat BETWEEN -90 AND 90),
    lng           double precision CHECK (lng BETWEEN -180 AND 180),
    accuracy_m    double precision CHECK (accuracy_m >= 0),
    distance_m    double precision,
    mocked        boolean NOT NULL,
    flag          text NOT NULL CHECK (flag IN ('ok', 'far', 'low_accuracy', 'no_location')),
    CHECK ((lat IS NULL) = (lng IS NULL))
);
CREATE INDEX gps_fixes_time_entry ON gps_fixes (time_entry_id);
