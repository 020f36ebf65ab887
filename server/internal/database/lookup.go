package database

import "fmt"

// BuildLookup returns FROM items that name "found" the rows of table whose column is in the SQL
// array keys. OFFSET 0 keeps it one index lookup per key. With `= ANY(keys)`, PostgreSQL scans the
// whole table for a long array, and in a plan that it cached while the table was small.
func BuildLookup(table, column, keys string) string {
	return fmt.Sprintf("unnest(%s) key, LATERAL (SELECT * FROM %s WHERE %s = key OFFSET 0) found", keys, table, column)
}
