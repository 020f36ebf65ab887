package apitest

import (
	"strings"
	"sync"
)

// LogBuffer collects a server's log.
type LogBuffer struct {
	mutex   sync.Mutex
	content strings.Builder
}

func (b *LogBuffer) Write(data []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.content.Write(data)
}

func (b *LogBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.content.String()
}

// FilterLines returns the lines that contain substring.
func (b *LogBuffer) FilterLines(substring string) string {
	var matches strings.Builder
	for line := range strings.Lines(b.String()) {
		if strings.Contains(line, substring) {
			matches.WriteString(line)
		}
	}
	return matches.String()
}
