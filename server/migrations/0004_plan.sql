-- A series holds the values of its latest edit, which apply from first_date on. Its occurrences
-- are rows of assignments.
CREATE TABLE assignment_series (
    id                 uuid PRIMARY KEY,
    company_id         uuid NOT NULL REFERENCES companies,
    site_id            uuid NOT NULL,
    employee_ids       jsonb NOT NULL,
    weekdays           jsonb NOT NULL,
    interval_weeks     integer NOT NULL CHECK (interval_weeks BETWEEN 1 AND 4),
    -- The Monday from which interval_weeks counts.
    anchor_date        date NOT NULL,
    first_date         date NOT NULL,
    last_date          date,
    skip_holidays      boolean NOT NULL,
    planned_start      time NOT NULL,
    planned_end        time NOT NULL CHECK (planned_end <> planned_start),
    notes              text NOT NULL,
    -- Occurrences exist up to this date.
    materialized_until date NOT NULL,
    -- A hash of the company's holiday settings that the occurrences reflect.
    holiday_hash       text NOT NULL,
    version            integer NOT NULL,
    FOREIGN KEY (company_id, site_id) REFERENCES sites (company_id, id)
);
CREATE INDEX assignment_series_company ON assignment_series (company_id);

CREATE TABLE assignments (
    id                      uuid PRIMARY KEY,
    company_id              uuid NOT NULL REFERENCES companies,
    employee_id             uuid NOT NULL,
    site_id                 uuid NOT NULL,
    date                    date NOT NULL,
    planned_start           time NOT NULL,
    planned_end             time NOT NULL CHECK (planned_end <> planned_start),
    notes                   text NOT NULL,
    -- An offline phone may still record against an earlier employee or site of the assignment.
    previous_employee_ids   uuid[] NOT NULL DEFAULT '{}',
    previous_site_ids       uuid[] NOT NULL DEFAULT '{}',
    -- The date and crew member that the series created this occurrence for.
    series_id               uuid REFERENCES assignment_series,
    series_date             date,
    series_employee_id      uuid,
    -- The occurrence was edited singly, so edits of the series leave it alone.
    detached                boolean NOT NULL DEFAULT false,
    substituted_employee_id uuid,
    copied_from_id          uuid,
    -- The employee's plan_version that first held this version of the assignment.
    plan_version            bigint NOT NULL DEFAULT 0,
    version                 integer NOT NULL DEFAULT 1,
    updated_at              timestamptz NOT NULL,
    deleted_at              timestamptz,
    CHECK (num_nulls(series_id, series_date, series_employee_id) IN (0, 3)),
    FOREIGN KEY (company_id, employee_id) REFERENCES employees (company_id, id),
    FOREIGN KEY (company_id, substituted_employee_id) REFERENCES employees (company_id, id),
    FOREIGN KEY (company_id, site_id) REFERENCES sites (company_id, id)
);
CREATE INDEX assignments_company_date ON assignments (company_id, date);
CREATE INDEX assignments_employee_date ON assignments (employee_id, date);
CREATE INDEX assignments_site_date ON assignments (site_id, date);
CREATE INDEX assignments_series_date ON assignments (series_id, series_date) WHERE series_id IS NOT NULL;

-- An absence has no free text, so that it can hold no diagnosis.
CREATE TABLE absences (
    id          uuid PRIMARY KEY,
    company_id  uuid NOT NULL REFERENCES companies,
    employee_id uuid NOT NULL,
    kind        text NOT NULL CHECK (kind IN ('sick', 'holiday')),
    first_date  date NOT NULL,
    last_date   date NOT NULL CHECK (last_date >= first_date),
    version     integer NOT NULL DEFAULT 1,
    FOREIGN KEY (company_id, employee_id) REFERENCES employees (company_id, id)
);
CREATE INDEX absences_company_last_date ON absences (company_id, last_date);
CREATE INDEX absences_employee_last_date ON absences (employee_id, last_date);
