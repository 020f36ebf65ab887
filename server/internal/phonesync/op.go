package phonesync

import (
	"encoding/json"
	"strings"
	"time"
	"unicode/utf8"

	jsonv1 "github.com/go-json-experiment/json/v1"
	"github.com/google/uuid"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/timeentry"
)

const maxNoteLength = 500

// op is one element of a batch. Exactly one of entry, pause, fix and request is set, unless the op
// is invalid.
type op struct {
	raw      json.RawMessage
	envelope envelope
	recordID uuid.UUID
	// invalidCode is empty for a valid op.
	invalidCode api.RejectionCode

	entry   *api.TimeEntryPayload
	pause   *api.PausePayload
	fix     *api.GpsFixPayload
	request *api.CorrectionRequestPayload
}

// envelope is api.SyncOp with loose types, so that a malformed op can still be answered by its id.
type envelope struct {
	ID       string          `json:"id"`
	Table    api.SyncTable   `json:"table"`
	RecordID string          `json:"recordId"`
	Payload  json.RawMessage `json:"payload"`
}

// parseOp validates raw and normalizes its instants and note. jsonv1 decodes by the rules of
// encoding/json, in half the time.
func parseOp(raw json.RawMessage) op {
	parsed := op{raw: raw, invalidCode: api.RejectionCodeInvalidOp}
	envelopeErr := jsonv1.Unmarshal(raw, &parsed.envelope)
	recordID, recordIDErr := uuid.Parse(parsed.envelope.RecordID)
	if recordIDErr != nil {
		return parsed
	}
	parsed.recordID = recordID
	if envelopeErr != nil || recordID == uuid.Nil || uuid.Validate(parsed.envelope.ID) != nil {
		return parsed
	}
	switch payload := parsed.envelope.Payload; parsed.envelope.Table {
	case api.SyncTableTimeEntries:
		parsed.entry, parsed.invalidCode = parsePayload(payload, normalizeEntry)
	case api.SyncTablePauses:
		parsed.pause, parsed.invalidCode = parsePayload(payload, normalizePause)
	case api.SyncTableGpsFixes:
		parsed.fix, parsed.invalidCode = parsePayload(payload, normalizeFix)
	case api.SyncTableCorrectionRequests:
		parsed.request, parsed.invalidCode = parsePayload(payload, normalizeRequest)
	}
	return parsed
}

func parsePayload[T any](raw json.RawMessage, normalize func(*T) api.RejectionCode) (*T, api.RejectionCode) {
	var payload T
	if jsonv1.Unmarshal(raw, &payload) != nil {
		return nil, api.RejectionCodeInvalidOp
	}
	if code := normalize(&payload); code != "" {
		return nil, code
	}
	return &payload, ""
}

func normalizeEntry(entry *api.TimeEntryPayload) api.RejectionCode {
	entry.Note = normalizeNote(entry.Note)
	switch {
	case entry.AssignmentID == uuid.Nil || entry.StartedAt.IsZero():
		return api.RejectionCodeInvalidOp
	case isNoteTooLong(entry.Note):
		return api.RejectionCodeNoteTooLong
	}
	return normalizeInstants(&entry.StartedAt, entry.StoppedAt)
}

func normalizePause(pause *api.PausePayload) api.RejectionCode {
	if pause.TimeEntryID == uuid.Nil || pause.StartedAt.IsZero() {
		return api.RejectionCodeInvalidOp
	}
	return normalizeInstants(&pause.StartedAt, pause.EndedAt)
}

func normalizeFix(fix *api.GpsFixPayload) api.RejectionCode {
	hasValidPosition := fix.Lat == nil && fix.Lng == nil ||
		fix.Lat != nil && fix.Lng != nil && *fix.Lat >= -90 && *fix.Lat <= 90 && *fix.Lng >= -180 && *fix.Lng <= 180
	hasValidAccuracy := fix.AccuracyM == nil || *fix.AccuracyM >= 0
	if fix.TimeEntryID == uuid.Nil || fix.CapturedAt.IsZero() || !fix.Event.Valid() || !hasValidPosition || !hasValidAccuracy {
		return api.RejectionCodeInvalidOp
	}
	return normalizeInstants(&fix.CapturedAt)
}

func normalizeRequest(request *api.CorrectionRequestPayload) api.RejectionCode {
	request.Note = normalizeNote(request.Note)
	switch {
	case request.AssignmentID == nil && request.TimeEntryID == nil,
		!request.Reason.Valid(), request.StartedAt.IsZero(), request.StoppedAt.IsZero():
		return api.RejectionCodeInvalidOp
	case isNoteTooLong(request.Note):
		return api.RejectionCodeNoteTooLong
	}
	code := normalizeInstants(&request.StartedAt, &request.StoppedAt)
	if duration := request.StoppedAt.Sub(request.StartedAt); duration <= 0 || duration > timeentry.MaxCorrectedDuration {
		return api.RejectionCodeInvalidTime
	}
	return code
}

// normalizeInstants accepts 1970, where the clock of a phone can restart after a flat battery.
func normalizeInstants(instants ...*time.Time) api.RejectionCode {
	for _, instant := range instants {
		if instant == nil {
			continue
		}
		if instant.Unix() < 0 || !instant.Before(timeentry.EndOfTime) {
			return api.RejectionCodeInvalidTime
		}
		*instant = timeentry.NormalizeInstant(*instant)
	}
	return ""
}

// normalizeNote drops NUL characters: PostgreSQL can't store them, and they must not cost a Stop.
func normalizeNote(note *string) *string {
	if note == nil {
		return nil
	}
	if text := strings.ReplaceAll(*note, "\x00", ""); text != "" {
		return &text
	}
	return nil
}

func isNoteTooLong(note *string) bool {
	return note != nil && utf8.RuneCountInString(*note) > maxNoteLength
}
