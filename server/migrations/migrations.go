// Package migrations embeds the numbered SQL files that define the schema.
package migrations

import "embed"

// Files holds the migrations, which apply in the order of their names.
//
//go:embed *.sql
var Files embed.FS
