package calendar

import (
	"errors"
	"regexp"
	"sync"
	"time"
	_ "time/tzdata" // the binary must not depend on the host's zone files
)

var (
	zonesByName         sync.Map
	areaLocationPattern = regexp.MustCompile(`^[A-Z][A-Za-z]+(/[A-Z][A-Za-z0-9_+-]*)+$`)
)

// LoadZone returns the IANA time zone called name. It caches, as time.LoadLocation reads a file.
func LoadZone(name string) (*time.Location, error) {
	if zone, ok := zonesByName.Load(name); ok {
		return zone.(*time.Location), nil
	}
	zone, err := time.LoadLocation(name)
	if err != nil || !isCanonicalZoneName(name) {
		return nil, errors.New("time zone must be an IANA name, such as Europe/Berlin")
	}
	zonesByName.Store(name, zone)
	return zone, nil
}

// isCanonicalZoneName excludes what time.LoadLocation accepts but a browser doesn't.
func isCanonicalZoneName(name string) bool {
	return name == "UTC" || areaLocationPattern.MatchString(name)
}
