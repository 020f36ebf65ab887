package importer

import (
	"reflect"
	"strings"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/site"
	"klarzeit/server/internal/textkey"
)

type siteName struct{ name, clientName string }

type siteKey struct {
	siteName
	address string
}

// createSiteKey also ignores punctuation and the abbreviation "Str." in the address.
func createSiteKey(name, clientName, address string) siteKey {
	addressKey := strings.ReplaceAll(textkey.Create(address), "strasse", "str")
	return siteKey{
		siteName: siteName{name: textkey.Create(name), clientName: textkey.Create(clientName)},
		address:  nonAlphanumericPattern.ReplaceAllString(addressKey, ""),
	}
}

// matchSites marks the new rows that repeat an earlier row or an existing site.
func matchSites(rows []api.ImportRow, existing []site.SiteWithClient) {
	rowsByKey := map[siteKey]*api.ImportRow{}
	for current := range iterateNewRows(rows) {
		key := createSiteKey(current.Site.Name, current.Site.ClientName, current.Site.Address)
		if earlier := rowsByKey[key]; earlier != nil {
			markRepetition(current, earlier, reflect.DeepEqual(current.Site, earlier.Site))
		} else {
			rowsByKey[key] = current
		}
	}

	unmatchedAddresses := map[siteName]string{}
	for _, current := range existing {
		key := createSiteKey(current.Name, current.ClientName, current.Address)
		if matched := rowsByKey[key]; matched != nil {
			matched.Status = api.ImportRowStatusPresent
		} else {
			unmatchedAddresses[key.siteName] = current.Address
		}
	}
	// The same name at another address may be a move or a second branch, which only the manager knows.
	for key, current := range rowsByKey {
		if address, exists := unmatchedAddresses[key.siteName]; exists && current.Status == api.ImportRowStatusNew {
			markFaulty(current, new(api.ImportColumnName), api.ImportFaultCauseOtherAddress, address)
		}
	}
}
