package contract_test

import (
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apitest"
)

// resourcesByField names the resource, by its path segment, that an id field refers to.
var resourcesByField = map[string]string{
	"assignmentId": "assignments",
	"clientId":     "clients",
	"employeeId":   "employees",
	"employeeIds":  "employees",
	"invoiceId":    "invoices",
	"siteId":       "sites",
}

// tenant is a company with one record of every kind. Each name in it contains its marker.
type tenant struct {
	*apitest.Manager
	phone         *apitest.Phone
	marker        string
	idsByResource map[string]uuid.UUID
}

func (t tenant) getID(resource string) uuid.UUID {
	require.Contains(t.Server.T, t.idsByResource, resource, "createTenant and resourcesByField must cover every id")
	return t.idsByResource[resource]
}

// withUnknownIDs returns a tenant none of whose records exist.
func (t tenant) withUnknownIDs() tenant {
	unknownIDs := map[string]uuid.UUID{}
	for resource := range t.idsByResource {
		unknownIDs[resource] = uuid.New()
	}
	t.idsByResource = unknownIDs
	return t
}

func createTenant(server *apitest.Server, marker string) tenant {
	type identified struct{ ID uuid.UUID }
	manager := server.RegisterCompany()
	create := func(path string, body apitest.Object) uuid.UUID {
		return apitest.Decode[identified](manager.Post(path, body)).ID
	}
	employee := manager.CreateEmployee(marker + " employee")
	site := manager.CreateSite(marker+" site", apitest.Object{"clientName": marker + " client"})
	manager.SetBillingDetails(site.ClientID)
	assignment := manager.CreateAssignment(employee.ID, site.ID, apitest.Object{"notes": marker})

	phone := manager.SignInPhone(employee.ID)
	startedAt, stoppedAt := apitest.InitialTime.Add(-time.Hour), apitest.InitialTime
	entryID := phone.RecordShift(assignment.ID, startedAt, stoppedAt)
	correctionRequest := apitest.NewOp(api.SyncTableCorrectionRequests, uuid.New(),
		apitest.Object{"timeEntryId": entryID, "reason": "forgot_stop", "startedAt": startedAt, "stoppedAt": stoppedAt, "note": marker})
	phone.PushAccepted(correctionRequest)
	phone.Push(apitest.NewStartOp(uuid.New(), startedAt).With(apitest.Object{"note": marker}))

	invoiceID := create("/invoices", apitest.Object{"clientId": site.ClientID, "periodFrom": "2027-01-01", "periodTo": "2027-01-12"})
	manager.Post("/invoices/"+invoiceID.String()+"/issue", nil).RequireSuccess()

	return tenant{Manager: manager, phone: phone, marker: marker, idsByResource: map[string]uuid.UUID{
		"managers":            manager.ID,
		"employees":           employee.ID,
		"sites":               site.ID,
		"clients":             site.ClientID,
		"assignments":         assignment.ID,
		"time-entries":        entryID,
		"correction-requests": correctionRequest.RecordID,
		"invoices":            invoiceID,
		"invitations":         create("/invitations", apitest.Object{"email": marker + "@example.org"}),
		"absences":            manager.CreateAbsence(employee.ID, api.AbsenceKindSick, "2027-01-20", "2027-01-21").ID,
		"rejected-ops":        apitest.Decode[struct{ Items []identified }](manager.Get("/rejected-ops")).Items[0].ID,
		"assignment-series": create("/assignment-series", apitest.Object{
			"employeeIds": []uuid.UUID{employee.ID}, "siteId": site.ID, "firstDate": "2027-01-12", "lastDate": "2027-01-31",
			"weekdays": []int{5}, "intervalWeeks": 1, "plannedStart": "18:00", "plannedEnd": "19:00",
		}),
	}}
}
