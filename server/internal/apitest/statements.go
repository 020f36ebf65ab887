package apitest

import (
	"context"
	"sync/atomic"
	"time"

	"gorm.io/gorm/logger"
)

// statementCounter is a GORM logger, whose Trace GORM calls once per statement.
type statementCounter struct {
	logger.Interface
	count atomic.Int64
}

func (c *statementCounter) Trace(context.Context, time.Time, func() (string, int64), error) {
	c.count.Add(1)
}

// CountStatements returns the number of SQL statements that the server runs during action.
func (s *Server) CountStatements(action func()) int {
	countBefore := s.statements.count.Load()
	action()
	return int(s.statements.count.Load() - countBefore)
}
