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
    -- Zero while the entry is open and once it is voided.
    worked_seconds    bigint NOT NULL CHECK (worked_seconds >= 0),
    note              text,
    corrected         boolean NOT NULL,
    correction_reason text,
    voided_at         timestamptz,
    flags             text[] NOT NULL,
    reviewed_at       timestamptz,
    -- The draft or issued invoice that holds the entry; invoiced_at is set at issue.
    invoice_id        uuid,
    invoiced_at       timestamptz,
    -- Incremented by the trigger time_entries_increment_version.
    version           integer NOT NULL DEFAULT 1,
    updated_at        timestamptz NOT NULL,
    CHECK ((status = 'done') = (stopped_at IS NOT NULL)),
    FOREIGN KEY (company_id, employee_id) REFERENCES employees (company_id, id),
    FOREIGN KEY (company_id, site_id) REFERENCES sites (company_id, id),
    FOREIGN KEY (company_id, client_id) REFERENCES clients (company_id, id)
);
CREATE INDEX time_entries_company_date ON time_entries (company_id, date, started_at, id);
CREATE INDEX time_entries_employee_date ON time_entries (employee_id, date);
CREATE INDEX time_entries_employee_stop ON time_entries (employee_id, stopped_at);
CREATE INDEX time_entries_corrected ON time_entries (employee_id, updated_at) WHERE corrected;
CREATE INDEX time_entries_assignment ON time_entries (assignment_id);
CREATE INDEX time_entries_open ON time_entries (company_id) WHERE stopped_at IS NULL;
CREATE INDEX time_entries_unreviewed ON time_entries (company_id) WHERE flags <> '{}' AND reviewed_at IS NULL;
-- The entries that the overlap check can't find through a range on stopped_at.
CREATE INDEX time_entries_overlap_candidates ON time_entries (employee_id)
    WHERE voided_at IS NULL AND (stopped_at IS NULL OR flags && '{overlap,max_duration_exceeded}');

-- Every update increments version. An update that sets version itself states the value that it
-- read, and fails with its whole statement if another writer came in between.
CREATE FUNCTION increment_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF NEW.version <> OLD.version THEN
        RAISE serialization_failure USING MESSAGE = 'the row was updated after it was read';
    END IF;
    NEW.version = OLD.version + 1;
    RETURN NEW;
END $$;
CREATE TRIGGER time_entries_increment_version BEFORE UPDATE ON time_entries
    FOR EACH ROW EXECUTE FUNCTION increment_version();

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
    -- By the server's clock, which the retention of coordinates relies on.
    received_at   timestamptz NOT NULL,
    CHECK ((lat IS NULL) = (lng IS NULL))
);
CREATE INDEX gps_fixes_time_entry ON gps_fixes (time_entry_id);
CREATE INDEX gps_fixes_with_coordinates ON gps_fixes (received_at) WHERE lat IS NOT NULL;

CREATE TABLE history_events (
    id            uuid PRIMARY KEY,
    sequence      bigint GENERATED ALWAYS AS IDENTITY,
    time_entry_id uuid NOT NULL REFERENCES time_entries,
    kind          text NOT NULL
        CHECK (kind IN ('created', 'corrected', 'voided', 'reviewed', 'device_conflict')),
    manager_id    uuid REFERENCES managers,
    reason        text,
    times_before  jsonb,
    times_after   jsonb,
    device_record jsonb,
    -- The only column that holds a position, and the only one that may be erased.
    coordinates   text,
    created_at    timestamptz NOT NULL,
    CHECK ((kind = 'device_conflict') = (manager_id IS NULL)),
    CHECK ((kind IN ('created', 'corrected', 'voided')) = (reason IS NOT NULL))
);
CREATE INDEX history_events_time_entry ON history_events (time_entry_id, sequence);

CREATE FUNCTION refuse_history_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF TG_OP = 'UPDATE' THEN
        OLD.coordinates = NULL;
        IF NEW IS NOT DISTINCT FROM OLD THEN
            RETURN NEW;
        END IF;
    END IF;
    RAISE EXCEPTION 'history_events is append-only: only coordinates may be set to NULL';
END $$;
CREATE TRIGGER history_events_append_only BEFORE UPDATE OR DELETE ON history_events
    FOR EACH ROW EXECUTE FUNCTION refuse_history_change();
CREATE TRIGGER history_events_no_truncate BEFORE TRUNCATE ON history_events
    FOR EACH STATEMENT EXECUTE FUNCTION refuse_history_change();

CREATE TABLE correction_requests (
    id             uuid PRIMARY KEY,
    company_id     uuid NOT NULL,
    employee_id    uuid NOT NULL,
    assignment_id  uuid REFERENCES assignments,
    -- NULL if no entry was started, until accepting the request creates one.
    time_entry_id  uuid REFERENCES time_entries,
    site_id        uuid NOT NULL,
    reason         text NOT NULL CHECK (reason IN ('forgot_start', 'forgot_stop', 'stopped_by_mistake')),
    started_at     timestamptz NOT NULL,
    stopped_at     timestamptz NOT NULL CHECK (stopped_at > started_at),
    note           text,
    status         text NOT NULL CHECK (status IN ('pending', 'accepted', 'declined')),
    decline_reason text,
    decided_by     uuid REFERENCES managers,
    decided_at     timestamptz,
    created_at     timestamptz NOT NULL,
    CHECK (assignment_id IS NOT NULL OR time_entry_id IS NOT NULL),
    CHECK ((status = 'declined') = (decline_reason IS NOT NULL)),
    FOREIGN KEY (company_id, employee_id) REFERENCES employees (company_id, id),
    FOREIGN KEY (company_id, site_id) REFERENCES sites (company_id, id)
);
CREATE INDEX correction_requests_company ON correction_requests (company_id, status, created_at, id);
CREATE INDEX correction_requests_employee ON correction_requests (employee_id, started_at);

CREATE TABLE rejected_ops (
    -- Derived from the employee and the op's content, so that a replay adds no row.
    id           uuid PRIMARY KEY,
    company_id   uuid NOT NULL,
    employee_id  uuid NOT NULL,
    -- NULL where the op's own value is malformed.
    sync_table   text,
    record_id    uuid,
    code         text NOT NULL,
    -- JSON as text: jsonb refuses \u0000 and lone surrogates.
    payload      text NOT NULL,
    -- The only column that holds a position, so that it can be erased.
    coordinates  text,
    received_at  timestamptz NOT NULL,
    dismissed_at timestamptz,
    FOREIGN KEY (company_id, employee_id) REFERENCES employees (company_id, id)
);
CREATE INDEX rejected_ops_listed ON rejected_ops (company_id, received_at, id) WHERE dismissed_at IS NULL;
CREATE INDEX rejected_ops_employee ON rejected_ops (employee_id, record_id);
