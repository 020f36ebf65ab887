-- A company whose Wednesday series was edited to start at 09:00 from 2027-01-27 on.
INSERT INTO companies VALUES (
    '00000000-0000-7000-8000-000000000001', 'Rheinglanz GmbH', 'Europe/Berlin', 2500, '', '', '', 'DE', '', '', '', '', '',
    false, 14, '', '', 1, NULL, NULL, 'NW', '22:00', '05:00', '[]', 90, '2027-01-04T08:00Z');
INSERT INTO employees (id, company_id, name, language, active, personnel_number, phone, created_at)
SELECT '00000000-0000-7000-8000-000000000002', id, 'Ayşe Demir', 'tr', true, '007', '', created_at FROM companies;
INSERT INTO clients
SELECT '00000000-0000-7000-8000-000000000003', id, 'Weber', 'weber', '', '', '', 'DE', '', '', '', false, created_at FROM companies;
INSERT INTO sites
SELECT '00000000-0000-7000-8000-000000000004', company_id, id, 'Praxis am Park', 'Parkstraße 12', NULL, NULL, 'missing', NULL, 0, 200, '', created_at
FROM clients;
INSERT INTO site_rates SELECT id, '2000-01-01', 2500 FROM sites;
INSERT INTO assignment_series
SELECT '00000000-0000-7000-8000-000000000005', company_id, id, '["00000000-0000-7000-8000-000000000002"]', '[3]', 1,
    '2027-01-11', '2027-01-27', '2027-01-27', true, '09:00', '11:00', '', '2027-07-13', 'of earlier holiday settings', 2
FROM sites;
INSERT INTO assignments (
    id, company_id, employee_id, site_id, date, planned_start, planned_end, notes, series_id, series_date, series_employee_id, updated_at)
SELECT gen_random_uuid(), series.company_id, employees.id, site_id, date, start, '11:00', '', series.id, date, employees.id, created_at
FROM assignment_series series, employees,
    (VALUES (date '2027-01-13', time '08:00'), ('2027-01-20', '08:00'), ('2027-01-27', '09:00')) occurrences (date, start);
INSERT INTO time_entries (
    id, company_id, employee_id, site_id, client_id, date, status, started_at, stopped_at, worked_seconds, corrected, flags, updated_at)
SELECT gen_random_uuid(), sites.company_id, employees.id, sites.id, client_id, '2027-01-06', 'done',
    '2027-01-06T07:00Z', '2027-01-06T09:00Z', 7200, false, '{}', '2027-01-06T09:00Z'
FROM sites, employees;
