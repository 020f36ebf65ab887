// Package geocoder searches addresses on the operator's Nominatim server.
package geocoder

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"net/http"
	"net/url"
	"time"

	"gorm.io/gorm"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apperror"
)

const (
	requestTimeout   = 8 * time.Second
	maxResponseBytes = 1 << 20
	// minExactPlaceRank is Nominatim's lowest rank of a house. 26 and 27 are streets.
	minExactPlaceRank = 28
)

// The refusals of Search.
var (
	ErrNotConfigured = apperror.Conflict("geocoder_not_configured", "GEOCODER_URL is not set")
	ErrBusy          = apperror.New(http.StatusTooManyRequests, "geocoder_busy", "too many searches wait for the geocoder")
	ErrUnavailable   = apperror.New(http.StatusFailedDependency, "geocoder_unavailable", "the geocoder failed or timed out")
)

// Client calls the server at BaseURL. An empty BaseURL turns geocoding off.
type Client struct {
	BaseURL   string
	UserAgent string
	DB        *gorm.DB
	Logger    *slog.Logger
}

// place is a result in Nominatim's jsonv2 format.
type place struct {
	Lat         float64 `json:"lat,string"`
	Lon         float64 `json:"lon,string"`
	PlaceRank   int     `json:"place_rank"`
	DisplayName string  `json:"display_name"`
}

// IsConfigured reports whether the operator has named a server.
func (c Client) IsConfigured() bool {
	return c.BaseURL != ""
}

// Search returns the matches for address, best first.
func (c Client) Search(ctx context.Context, address string) ([]api.AddressMatch, error) {
	if !c.IsConfigured() {
		return nil, ErrNotConfigured
	}
	if err := waitForSlot(ctx, c.DB); err != nil {
		return nil, err
	}
	places, err := c.fetchPlaces(ctx, address)
	if err != nil {
		if failure, ok := errors.AsType[*url.Error](err); ok {
			err = failure.Err // the URL holds the address, which must not reach the log
		}
		c.Logger.Warn("geocoder request failed", "error", err)
		return nil, ErrUnavailable
	}
	matches := []api.AddressMatch{}
	for _, found := range places {
		if found.hasValidCoordinates() {
			isExact := found.PlaceRank >= minExactPlaceRank
			matches = append(matches, api.AddressMatch{Label: found.DisplayName, Lat: found.Lat, Lng: found.Lon, Exact: isExact})
		}
	}
	return matches, nil
}

func (c Client) fetchPlaces(ctx context.Context, address string) ([]place, error) {
	ctx, cancel := context.WithTimeout(ctx, requestTimeout)
	defer cancel()
	baseURL, err := url.Parse(c.BaseURL)
	if err != nil {
		return nil, err
	}
	searchURL := baseURL.JoinPath("search")
	query := searchURL.Query()
	query.Set("q", address)
	query.Set("format", "jsonv2")
	query.Set("limit", "5")
	searchURL.RawQuery = query.Encode()

	request, err := http.NewRequestWithContext(ctx, http.MethodGet, searchURL.String(), nil)
	if err != nil {
		return nil, err
	}
	request.Header.Set("User-Agent", c.UserAgent)
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return nil, err
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return nil, fmt.Errorf("expected status 200, got %d", response.StatusCode)
	}
	var places []place
	err = json.NewDecoder(io.LimitReader(response.Body, maxResponseBytes)).Decode(&places)
	return places, err
}

func (p place) hasValidCoordinates() bool {
	return p.Lat >= -90 && p.Lat <= 90 && p.Lon >= -180 && p.Lon <= 180 && (p.Lat != 0 || p.Lon != 0)
}
