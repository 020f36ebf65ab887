package invoice_test

import (
	"fmt"
	"math/rand/v2"
	"net/http"
	"slices"
	"strconv"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apitest"
	"klarzeit/server/internal/calendar"
)

const (
	propertySeedCount = 6
	propertyStepCount = 40
	propertyDayCount  = 6
)

// billingSimulation applies random operations to a company with two clients.
type billingSimulation struct {
	*fixture
	random   *rand.Rand
	sites    []api.Site
	entryIDs []uuid.UUID
}

func (s *billingSimulation) pickDate() calendar.Date {
	return january.PeriodFrom.AddDays(s.random.IntN(propertyDayCount))
}

func (s *billingSimulation) pickPeriod() api.InvoicePeriod {
	a, b := s.pickDate(), s.pickDate()
	return api.InvoicePeriod{PeriodFrom: min(a, b), PeriodTo: max(a, b)}
}

// pickStart gives each entry a time of day of its own, so that no two overlap.
func (s *billingSimulation) pickStart(entryIndex int) string {
	return fmt.Sprintf("%s %02d:%02d", s.pickDate(), entryIndex/2, entryIndex%2*30)
}

func (s *billingSimulation) addEntry() {
	site := s.sites[s.random.IntN(len(s.sites))]
	s.entryIDs = append(s.entryIDs, s.syncEntry(site, s.pickStart(len(s.entryIDs)), 20*time.Minute))
}

// runStep may pick an operation that the invoice's status refuses.
func (s *billingSimulation) runStep() {
	invoices := s.listInvoices("?limit=200").Items
	period := s.pickPeriod()
	operations := []func(){
		s.addEntry,
		func() { s.requireNoFailure(s.postDraft(period.PeriodFrom, period.PeriodTo)) },
		func() { s.Post("/invoice-drafts", period).RequireSuccess() },
		func() {
			index := s.random.IntN(len(s.entryIDs))
			s.correctEntry(s.entryIDs[index], s.pickStart(index), 25*time.Minute)
		},
	}
	if len(invoices) > 0 {
		target := invoices[s.random.IntN(len(invoices))]
		operations = append(operations,
			func() { s.requireNoFailure(s.Delete(getPath(target, ""))) },
			func() { s.requireNoFailure(s.Patch(getPath(target, ""), period)) },
			func() { s.requireNoFailure(s.postIssue(target)) },
			func() { s.requireNoFailure(s.postIssue(invoices[0])) },
			func() { s.requireNoFailure(s.Post(getPath(target, "/cancel"), nil)) },
		)
	}
	operations[s.random.IntN(len(operations))]()
}

func (s *billingSimulation) requireNoFailure(response apitest.Response) {
	if response.Status != http.StatusConflict {
		response.RequireSuccess()
	}
}

// listHeldEntryIDs returns the entries of all drafts, open invoices and paid invoices.
func (s *billingSimulation) listHeldEntryIDs() []uuid.UUID {
	var ids []uuid.UUID
	for _, invoice := range s.listInvoices("?limit=200").Items {
		if invoice.Status != api.InvoiceStatusCancelled {
			for _, entry := range s.getReview(invoice).Entries {
				ids = append(ids, entry.ID)
			}
		}
	}
	return ids
}

func (s *billingSimulation) billRemainingTime() {
	for _, draft := range s.listInvoices("?filter=draft").Items {
		s.Delete(getPath(draft, "")).RequireSuccess()
	}
	for _, draft := range apitest.Decode[api.InvoiceDraftList](s.Post("/invoice-drafts", january)).Items {
		s.issueDraft(draft)
	}
}

func TestEachDoneEntryIsBilledExactlyOnce(t *testing.T) {
	t.Parallel()
	for seed := range uint64(propertySeedCount) {
		t.Run(fmt.Sprint("seed ", seed), func(t *testing.T) {
			t.Parallel()
			f := createFixture(t)
			hotel := f.CreateSite("Hotel", apitest.Object{"clientName": "Domblick"})
			f.SetBillingDetails(hotel.ClientID)
			simulation := &billingSimulation{fixture: f, random: rand.New(rand.NewPCG(seed, 0)), sites: []api.Site{f.site, hotel}}
			for range propertyDayCount {
				simulation.addEntry()
			}

			for step := range propertyStepCount {
				simulation.runStep()
				heldIDs := uuid.UUIDs(simulation.listHeldEntryIDs()).Strings()
				require.Len(t, slices.Compact(slices.Sorted(slices.Values(heldIDs))), len(heldIDs), "step %d", step)
			}
			simulation.billRemainingTime()

			assert.ElementsMatch(t, simulation.entryIDs, simulation.listHeldEntryIDs())
			numbers := listNumbers(f.listInvoices("?limit=200"))
			assert.Equal(t, strconv.Itoa(len(numbers)), numbers[0], "the numbers have a gap")
		})
	}
}

func TestConcurrentDraftsReserveAnEntryOnce(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.recordEntry("2027-01-05 08:00", time.Hour)

	var group sync.WaitGroup
	for range 8 {
		client := f.WithServer(f.Server)
		group.Go(func() { client.Post("/invoice-drafts", january) })
	}
	group.Wait()

	assert.Equal(t, 1, f.Server.CountRows("invoices"))
}
