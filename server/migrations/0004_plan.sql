CREATE TABLE assignments (
    id                    uuid PRIMARY KEY,
    company_id            uuid NOT NULL REFERENCES companies,
    employee_id           uuid NOT NULL,
    site_id               uuid NOT NULL,
    date                  date NOT NULL,
    planned_start         time NOT NULL,
    planned_end           time NOT NULL CHECK (planned_end <> planned_start),
    notes                 text NOT NULL,
    -- An offline phone may still record against an earlier employee or site of the assignment.
    previous_employee_ids uuid[] NOT NULL DEFAULT '{}',
    previous_site_ids     uuid[] NOT NULL DEFAULT '{}',
    version               integer NOT NULL DEFAULT 1,
    updated_at            timestamptz NOT NULL,
    deleted_at            timestamptz,
    FOREIGN KEY (company_id, employee_id) REFERENCES employees (company_id, id),
    FOREIGN KEY (company_id, site_id) REFERENCES sites (company_id, id)
);
CREATE INDEX assignments_company_date ON assignments (company_id, date);
CREATE INDEX assignments_employee_date ON assignments (employee_id, date);
CREATE INDEX assignments_site_date ON assignments (site_id, date);
