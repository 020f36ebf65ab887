package apitest

import (
	"strings"

	"github.com/stretchr/testify/require"
)

// HashRows returns a hash of every row, except the counted attempts.
func (s *Server) HashRows() []string {
	tableNames, err := s.DB.Migrator().GetTables()
	require.NoError(s.T, err)
	var selects []string
	for _, tableName := range tableNames {
		if tableName != "rate_limit_attempts" {
			selects = append(selects, "SELECT md5(r::text) || ' in "+tableName+"' FROM "+tableName+" AS r")
		}
	}
	var rows []string
	require.NoError(s.T, s.DB.Raw(strings.Join(selects, " UNION ALL ")+" ORDER BY 1").Scan(&rows).Error)
	return rows
}
