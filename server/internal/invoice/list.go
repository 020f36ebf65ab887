package invoice

import (
	"context"
	"fmt"
	"strconv"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/calendar"
	"klarzeit/server/internal/company"
	"klarzeit/server/internal/paging"
)

const defaultPageSize = 50

// ListInvoices returns one page, drafts first and then by descending number.
func (s *Service) ListInvoices(ctx context.Context, companyID uuid.UUID, params api.ListInvoicesParams) (api.InvoiceList, error) {
	db := s.DB.WithContext(ctx)
	seller, err := company.Get(db, companyID)
	if err != nil {
		return api.InvoiceList{}, err
	}
	today := seller.GetLocalDate(s.Now())
	query, err := applyListParams(querySummaries(db, companyID, today), params, today)
	if err != nil {
		return api.InvoiceList{}, err
	}
	pageSize := paging.GetSize(params.Limit, defaultPageSize)
	var rows []summary
	if err := query.Order("i.sort_key DESC, i.id DESC").Limit(pageSize + 1).Find(&rows).Error; err != nil {
		return api.InvoiceList{}, err
	}

	list := api.InvoiceList{Items: []api.Invoice{}}
	rows, list.NextCursor = paging.TruncateRows(rows, pageSize, func(row summary) string {
		return fmt.Sprintf("%d_%s", row.SortKey, row.ID)
	})
	for _, row := range rows {
		list.Items = append(list.Items, row.toAPI())
	}
	list.Totals, err = sumUnsettled(db, companyID, today)
	return list, err
}

func applyListParams(query *gorm.DB, params api.ListInvoicesParams, today calendar.Date) (*gorm.DB, error) {
	if params.Filter != nil {
		switch *params.Filter {
		case api.InvoiceFilterDraft, api.InvoiceFilterPaid:
			query = query.Where("i.status = ?", *params.Filter)
		case api.InvoiceFilterOpen:
			query = query.Where(isOpenCondition)
		case api.InvoiceFilterOverdue:
			query = query.Where(isOverdueCondition, today)
		case api.InvoiceFilterCancelled:
			query = query.Where("i.status = 'cancelled' OR i.kind = 'cancellation'")
		}
	}
	if params.Search != nil {
		query = query.Where("strpos(lower(concat_ws(' ', i.number, i.client_name)), lower(?)) > 0", strings.TrimSpace(*params.Search))
	}
	if params.Cursor != nil {
		sortKeyText, idText, _ := strings.Cut(*params.Cursor, "_")
		sortKey, sortKeyErr := strconv.ParseInt(sortKeyText, 10, 32)
		id, idErr := uuid.Parse(idText)
		if sortKeyErr != nil || idErr != nil {
			return nil, paging.ErrInvalidCursor
		}
		query = query.Where("(i.sort_key, i.id) < (?, ?)", sortKey, id)
	}
	return query, nil
}

func sumUnsettled(db *gorm.DB, companyID uuid.UUID, today calendar.Date) (api.InvoiceTotals, error) {
	var totals api.InvoiceTotals
	err := db.Raw(`SELECT
			count(*) FILTER (WHERE is_draft) AS draft_count,
			coalesce(sum(gross_cents) FILTER (WHERE is_draft), 0)::bigint AS draft_cents,
			count(*) FILTER (WHERE NOT is_draft) AS open_count,
			coalesce(sum(gross_cents) FILTER (WHERE NOT is_draft), 0)::bigint AS open_cents,
			count(*) FILTER (WHERE is_overdue) AS overdue_count,
			coalesce(sum(gross_cents) FILTER (WHERE is_overdue), 0)::bigint AS overdue_cents
		FROM (SELECT i.total_cents + i.vat_cents AS gross_cents, i.status = 'draft' AS is_draft,
				(`+isOverdueCondition+`) AS is_overdue
			FROM invoices i WHERE i.company_id = ? AND i.kind = 'invoice' AND i.status IN ('draft', 'issued')) unsettled`,
		today, companyID).Scan(&totals).Error
	return totals, err
}
