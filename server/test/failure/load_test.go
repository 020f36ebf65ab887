package failure_test

import (
	"bytes"
	"context"
	"encoding/json"
	"net/http"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apitest"
	"klarzeit/server/internal/database"
)

const (
	phoneCount        = 8
	maxShiftsPerPhone = 5000
	shiftsPerPhase    = 100
)

// syncLoad is phones that upload finished shifts, each once, until stop is called.
type syncLoad struct {
	t     *testing.T
	stop  func()
	mutex sync.Mutex
	// acknowledgedIDs holds the entries whose ops were all answered "accepted".
	acknowledgedIDs []uuid.UUID
}

func startSyncLoad(t *testing.T, server *apitest.Server) *syncLoad {
	manager := server.RegisterCompany()
	site := manager.CreateSite("Praxis am Park")
	ctx, cancel := context.WithTimeout(t.Context(), waitTimeout)
	var phones sync.WaitGroup
	load := &syncLoad{t: t, stop: func() { cancel(); phones.Wait() }}
	t.Cleanup(load.stop)
	for range phoneCount {
		employee := manager.CreateEmployee("Ayşe Demir")
		assignment := manager.CreateAssignment(employee.ID, site.ID)
		phone := manager.SignInPhone(employee.ID)
		phones.Go(func() { load.uploadShifts(ctx, phone, assignment.ID) })
	}
	return load
}

func (l *syncLoad) uploadShifts(ctx context.Context, phone *apitest.Phone, assignmentID uuid.UUID) {
	for index := 0; index < maxShiftsPerPhone && ctx.Err() == nil; index++ {
		startedAt := apitest.InitialTime.Add(-time.Duration(index) * 3 * time.Hour)
		ops := apitest.NewShiftOps(assignmentID, startedAt, startedAt.Add(2*time.Hour), startedAt.Add(time.Hour), startedAt.Add(75*time.Minute))
		if !isAcknowledged(ctx, phone, ops) {
			time.Sleep(50 * time.Millisecond)
			continue
		}
		l.mutex.Lock()
		l.acknowledgedIDs = append(l.acknowledgedIDs, ops[0].RecordID)
		l.mutex.Unlock()
	}
}

func isAcknowledged(ctx context.Context, phone *apitest.Phone, ops []apitest.Op) bool {
	body, _ := json.Marshal(apitest.Object{"deviceTime": time.Now(), "ops": ops})
	request, _ := http.NewRequestWithContext(ctx, http.MethodPost, phone.Server.URL+"/api/sync", bytes.NewReader(body))
	request.Header = phone.Header
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return false
	}
	defer response.Body.Close()
	var reply api.SyncResponse
	isRefused := func(result api.SyncResult) bool { return result.Status != api.SyncStatusAccepted }
	return json.NewDecoder(response.Body).Decode(&reply) == nil && len(reply.Results) == len(ops) && !slices.ContainsFunc(reply.Results, isRefused)
}

func (l *syncLoad) countAcknowledged() int {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return len(l.acknowledgedIDs)
}

func (l *syncLoad) waitForProgress() {
	expectedCount := l.countAcknowledged() + shiftsPerPhase
	waitUntil(l.t, "more shifts are acknowledged", func() bool { return l.countAcknowledged() >= expectedCount })
}

// assertNothingLost also asserts that no shift was stored in part.
func (l *syncLoad) assertNothingLost(databaseURL string) {
	l.stop()
	db, err := database.Open(databaseURL, time.Now)
	require.NoError(l.t, err)
	defer func() { assert.NoError(l.t, database.Close(db)) }()
	var counts struct{ Acknowledged, Incomplete int }
	require.NoError(l.t, db.Raw(`
		SELECT count(*) FILTER (WHERE id = ANY(?)) AS acknowledged,
			count(*) FILTER (WHERE worked_seconds <> 6300
				OR (SELECT count(*) FROM pauses WHERE time_entry_id = e.id) <> 1
				OR (SELECT count(*) FROM gps_fixes WHERE time_entry_id = e.id) <> 4) AS incomplete
		FROM time_entries AS e`, database.UUIDArray(l.acknowledgedIDs)).Scan(&counts).Error)
	assert.Equal(l.t, len(l.acknowledgedIDs), counts.Acknowledged)
	assert.Zero(l.t, counts.Incomplete)
}
