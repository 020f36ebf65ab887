import { Box, Tabs } from '@mantine/core';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { PageHeader } from '../../components/PageHeader';
import { useReturnPath } from '../../hooks/useReturnPath';
import { useUrlState } from '../../hooks/useUrlState';
import { BillingFields } from './BillingFields';
import { CompanyForm } from './CompanyForm';
import { GeneralFields } from './GeneralFields';
import { InvoiceFields } from './InvoiceFields';
import { ManagersSection } from './ManagersSection';
import { PrivacyFields } from './PrivacyFields';
import { resolveSection, sectionNames } from './sections';
import { WorkingTimeFields } from './WorkingTimeFields';

const fieldsBySection = {
  general: GeneralFields,
  billing: BillingFields,
  invoices: InvoiceFields,
  workingTime: WorkingTimeFields,
  privacy: PrivacyFields,
};

export function CompanyPage() {
  const { t } = useTranslation(['company', 'common']);
  const [{ section, field }, updateUrl] = useUrlState({ section: 'general', field: '' });
  const activeSection = resolveSection(section, field);
  const returnPath = useReturnPath();
  const panelRef = useRef<HTMLDivElement>(null);

  useEffect(() => {
    const inputs = [...(panelRef.current?.querySelectorAll<HTMLElement>('[data-path]') ?? [])];
    const matches = inputs.filter(input => `${input.dataset.path}.`.startsWith(`${field}.`));
    (matches.find(input => !(input as HTMLInputElement).value) ?? matches[0])?.focus();
  }, [field]);

  return (
    <>
      <PageHeader title={t('common:navigation.company')} backTo={returnPath} />
      <Tabs
        value={activeSection}
        onChange={nextSection => updateUrl({ section: nextSection, field: null })}
        variant="pills"
      >
        <Tabs.List>
          {sectionNames.map(name => (
            <Tabs.Tab key={name} value={name}>
              {t(`sections.${name}`)}
            </Tabs.Tab>
          ))}
        </Tabs.List>
        <Tabs.Panel value={activeSection}>
          <Box ref={panelRef} maw={960} mt="md">
            {activeSection === 'managers' ? (
              <ManagersSection />
            ) : (
              <CompanyForm key={activeSection} Fields={fieldsBySection[activeSection]} />
            )}
          </Box>
        </Tabs.Panel>
      </Tabs>
    </>
  );
}
