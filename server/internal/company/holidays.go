package company

import (
	"fmt"
	"slices"
	"time"

	"github.com/rickar/cal/v2"
	"github.com/rickar/cal/v2/de"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/calendar"
)

// The statutory holidays that rickar/cal lacks.
var (
	easterSunday           = &cal.Holiday{Name: "Ostersonntag", Func: cal.CalcEasterOffset}
	whitSunday             = &cal.Holiday{Name: "Pfingstsonntag", Offset: 49, Func: cal.CalcEasterOffset}
	womensDayInMecklenburg = de.Frauentag.Clone(&cal.Holiday{StartYear: 2023})
)

var holidaysByState = map[api.FederalState][]*cal.Holiday{
	api.FederalStateDE: de.Holidays,
	api.FederalStateBB: slices.Concat(de.HolidaysBB, []*cal.Holiday{easterSunday, whitSunday}),
	api.FederalStateBE: de.HolidaysBE,
	api.FederalStateBW: de.HolidaysBW,
	api.FederalStateBY: de.HolidaysBY,
	api.FederalStateHB: de.HolidaysHB,
	api.FederalStateHE: de.HolidaysHE,
	api.FederalStateHH: de.HolidaysHH,
	api.FederalStateMV: slices.Concat(de.HolidaysMV, []*cal.Holiday{womensDayInMecklenburg}),
	api.FederalStateNI: de.HolidaysNI,
	api.FederalStateNW: de.HolidaysNW,
	api.FederalStateRP: de.HolidaysRP,
	api.FederalStateSH: de.HolidaysSH,
	api.FederalStateSL: de.HolidaysSL,
	api.FederalStateSN: de.HolidaysSN,
	api.FederalStateST: de.HolidaysST,
	api.FederalStateTH: de.HolidaysTH,
}

// ListHolidays returns the names of the state's and the company's own holidays from from to to.
func (c Company) ListHolidays(from, to calendar.Date) map[calendar.Date]string {
	namesByDate := map[calendar.Date]string{}
	add := func(date calendar.Date, name string) {
		if from <= date && date <= to {
			namesByDate[date] = name
		}
	}
	for year := from.ToUTCMidnight().Year(); year <= to.ToUTCMidnight().Year(); year++ {
		for _, holiday := range c.CustomHolidays {
			if !holiday.Yearly {
				add(holiday.Date, holiday.Name)
			} else if date, err := calendar.ParseDate(fmt.Sprint(year) + string(holiday.Date[4:])); err == nil {
				add(date, holiday.Name) // 29 February exists in leap years only
			}
		}
		for _, holiday := range holidaysByState[c.FederalState] {
			actual, _ := holiday.Calc(year)
			add(calendar.Date(actual.Format(time.DateOnly)), holiday.Name)
		}
	}
	return namesByDate
}
