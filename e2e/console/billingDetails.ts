import { createUniqueEmail, type TestCompany } from '../fixtures';

const billingAddress = { street: 'Ring 7', postalCode: '50667', city: 'Köln', countryCode: 'DE' };

/** Stores the details that issuing an invoice requires, and returns the client's e-mail address. */
export async function addBillingDetails(company: TestCompany, clientId: string): Promise<string> {
  const clientEmail = createUniqueEmail();
  const contact = { email: 'buero@klarzeit.example', phone: '0221 123456' };
  await company.api.patch('/company', {
    body: { billingAddress, taxNumber: '214/5678/9012', ...contact },
  });
  await company.api.patch('/clients/{id}', {
    path: { id: clientId },
    body: { billingAddress, email: clientEmail },
  });
  return clientEmail;
}
