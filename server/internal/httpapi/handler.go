package httpapi

import (
	"klarzeit/server/internal/account"
	"klarzeit/server/internal/company"
	"klarzeit/server/internal/employee"
	"klarzeit/server/internal/importer"
	"klarzeit/server/internal/invoice"
	"klarzeit/server/internal/phoneplan"
	"klarzeit/server/internal/phonesync"
	"klarzeit/server/internal/plan"
	"klarzeit/server/internal/platform"
	"klarzeit/server/internal/privacy"
	"klarzeit/server/internal/site"
	"klarzeit/server/internal/timeentry"
	"klarzeit/server/internal/timesheet"
)

// Services holds the feature services that the handlers call.
type Services struct {
	Accounts    *account.Service
	Companies   *company.Service
	Employees   *employee.Service
	Sites       *site.Service
	Imports     *importer.Service
	Plans       *plan.Service
	TimeEntries *timeentry.Service
	PhoneSync   *phonesync.Service
	PhonePlans  *phoneplan.Service
	Invoices    *invoice.Service
	Timesheets  *timesheet.Service
	Privacy     *privacy.Service
}

// handler implements StrictServerInterface.
type handler struct {
	Services
	dependencies platform.Dependencies
}
