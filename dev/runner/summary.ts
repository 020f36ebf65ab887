import type { TestLogins } from '../seed/seedCompany';
import { getLocalUrl, type Ports } from '../stack/settings';
import type { Part } from './parts';

function formatRows(rows: [label: string, value: string][]): string[] {
  return rows.map(([label, value]) => `  ${label.padEnd(16)}${value}`);
}

function formatAddresses(parts: Part[], ports: Ports): string[] {
  const addresses: { part: Part; label: string; url: string }[] = [
    { part: 'console', label: 'Console', url: getLocalUrl(ports.console) },
    { part: 'preview', label: 'Phone preview', url: getLocalUrl(ports.preview) },
    { part: 'server', label: 'Test mailbox', url: getLocalUrl(ports.mailbox) },
    { part: 'server', label: 'API', url: `${getLocalUrl(ports.server)}/api` },
    { part: 'metro', label: 'Metro', url: getLocalUrl(ports.metro) },
  ];
  return formatRows(
    addresses.filter(({ part }) => parts.includes(part)).map(({ label, url }) => [label, url]),
  );
}

function formatLogins({ manager, employees }: TestLogins): string[] {
  return [
    '',
    'Console sign-in',
    ...formatRows([
      ['E-mail', manager.email],
      ['Password', manager.password],
    ]),
    '',
    'Phone codes (the first cleaner can start an assignment now)',
    ...formatRows(employees.map(({ code, name, language }) => [code, `${name} (${language})`])),
  ];
}

export function formatSummary(parts: Part[], ports: Ports, logins?: TestLogins): string {
  return [
    '',
    'Klarzeit is running. Ctrl-C stops everything.',
    '',
    ...formatAddresses(parts, ports),
    ...(logins ? formatLogins(logins) : []),
    '',
  ].join('\n');
}
