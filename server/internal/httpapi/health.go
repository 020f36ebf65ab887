package httpapi

import (
	"context"
	"net/http"

	"klarzeit/server/internal/apperror"
)

func (h *handler) GetHealth(ctx context.Context, _ GetHealthRequestObject) (GetHealthResponseObject, error) {
	ctx, _ = getPublicScope(ctx)
	if err := h.dependencies.DB.WithContext(ctx).Exec("SELECT 1").Error; err != nil {
		return nil, apperror.New(http.StatusServiceUnavailable, "unavailable", "the database is unreachable")
	}
	return GetHealth200JSONResponse{Status: "ok"}, nil
}
