package httpapi

import "context"

// Both handlers return no response object: the upgrade has written the reply.

func (h *handler) SubscribeManagerEvents(ctx context.Context, _ SubscribeManagerEventsRequestObject) (SubscribeManagerEventsResponseObject, error) {
	c := getGinContext(ctx)
	_, manager := getManagerScope(ctx)
	return nil, h.dependencies.Events.ServeSocket(c.Writer, c.Request, manager.CompanyID, func(ctx context.Context) error {
		_, err := h.Accounts.Authenticate(ctx, manager.SessionID)
		return err
	})
}

func (h *handler) SubscribePlanEvents(ctx context.Context, _ SubscribePlanEventsRequestObject) (SubscribePlanEventsResponseObject, error) {
	c := getGinContext(ctx)
	_, phone := getPhoneScope(ctx)
	return nil, h.dependencies.Events.ServeSocket(c.Writer, c.Request, phone.EmployeeID, func(ctx context.Context) error {
		return h.Employees.CheckAccess(ctx, phone)
	})
}
