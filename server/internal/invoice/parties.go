package invoice

import (
	"cmp"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/company"
	"klarzeit/server/internal/invoice/document"
	"klarzeit/server/internal/site"
)

// getVATMode lets small business win: UStG §13b(5) excludes its services from reverse charge.
func getVATMode(seller company.Company, client site.Client) api.VatMode {
	switch {
	case seller.SmallBusiness:
		return api.VatModeSmallBusiness
	case client.ReverseCharge:
		return api.VatModeReverseCharge
	default:
		return api.VatModeStandard
	}
}

func getParties(seller company.Company, client site.Client) *document.Parties {
	return &document.Parties{
		Seller: document.Seller{
			Party:     document.Party{Name: seller.Name, Address: seller.BillingAddress, VATID: seller.VATID, Email: seller.Email},
			TaxNumber: seller.TaxNumber, IBAN: seller.IBAN, Phone: seller.Phone, LegalNotice: seller.InvoiceFooter,
		},
		Buyer:          document.Party{Name: client.Name, Address: client.BillingAddress, VATID: client.VATID, Email: client.Email},
		BuyerReference: client.BuyerReference,
	}
}

// listMissingDetails applies UStG §14(4). The e-mail addresses, the phone number and the VAT id
// under reverse charge are what XRechnung demands on top.
func listMissingDetails(seller company.Company, client site.Client) []api.InvoiceRequiredDetail {
	missing := []api.InvoiceRequiredDetail{}
	check := func(detail api.InvoiceRequiredDetail, value string) {
		if value == "" {
			missing = append(missing, detail)
		}
	}
	check(api.InvoiceRequiredDetailCompanyBillingAddressStreet, seller.BillingAddress.Street)
	check(api.InvoiceRequiredDetailCompanyBillingAddressPostalCode, seller.BillingAddress.PostalCode)
	check(api.InvoiceRequiredDetailCompanyBillingAddressCity, seller.BillingAddress.City)
	check(api.InvoiceRequiredDetailCompanyTaxNumber, cmp.Or(seller.TaxNumber, seller.VATID))
	check(api.InvoiceRequiredDetailCompanyEmail, seller.Email)
	check(api.InvoiceRequiredDetailCompanyPhone, seller.Phone)
	check(api.InvoiceRequiredDetailClientBillingAddressStreet, client.BillingAddress.Street)
	check(api.InvoiceRequiredDetailClientBillingAddressPostalCode, client.BillingAddress.PostalCode)
	check(api.InvoiceRequiredDetailClientBillingAddressCity, client.BillingAddress.City)
	check(api.InvoiceRequiredDetailClientEmail, client.Email)
	if getVATMode(seller, client) == api.VatModeReverseCharge {
		check(api.InvoiceRequiredDetailClientVatID, client.VATID)
	}
	return missing
}
