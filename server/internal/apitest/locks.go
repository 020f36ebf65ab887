package apitest

import (
	"time"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
)

// HoldLocks runs statement in a transaction that stays open until the test commits it or ends.
func (s *Server) HoldLocks(statement string) *gorm.DB {
	s.T.Helper()
	tx := s.DB.Begin()
	s.T.Cleanup(func() { tx.Rollback() })
	require.NoError(s.T, tx.Exec(statement).Error)
	return tx
}

// WaitUntilBlockedBy returns once another connection waits for a lock that tx holds.
func (s *Server) WaitUntilBlockedBy(tx *gorm.DB) {
	s.T.Helper()
	var processID int
	require.NoError(s.T, tx.Raw("SELECT pg_backend_pid()").Scan(&processID).Error)
	require.Eventually(s.T, func() bool {
		return s.DB.Exec("SELECT FROM pg_locks WHERE NOT granted AND ? = ANY(pg_blocking_pids(pid))", processID).RowsAffected > 0
	}, WaitTimeout, 10*time.Millisecond)
}
