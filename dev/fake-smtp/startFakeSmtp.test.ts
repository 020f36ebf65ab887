import { createTransport } from 'nodemailer';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { startFakeSmtp } from './startFakeSmtp';

let smtp;

beforeEach(async () => {
  smtp = await startFakeSmtp({ smtpPort: 0, httpPort: 0 });
});

afterEach(() => smtp.close());

function sendMail(fields) {
  const transport = createTransport({ host: '127.0.0.1', port: smtp.smtpPort });
  return transport.sendMail({ from: 'a@klarzeit.example', to: 'b@klarzeit.example', ...fields });
}

function fetchPath(path) {
  return fetch(`http://127.0.0.1:${smtp.httpPort}${path}`);
}

test('lists only the mails of the given recipient, in any letter case', async () => {
  await sendMail({ to: 'Owner@klarzeit.example', subject: 'Grüße' });
  await sendMail({ to: 'other@klarzeit.example', subject: 'Other' });

  const { items } = await (await fetchPath('/api/mails?to=OWNER@klarzeit.example')).json();

  expect(items.map(mail => mail.subject)).toEqual(['Grüße']);
});

test('serves an attachment byte for byte', async () => {
  const content = Buffer.from([0, 255, 13, 10]);
  await sendMail({ attachments: [{ filename: 'Rechnung für März.pdf', content }] });

  const { items } = await (await fetchPath('/api/mails')).json();
  const response = await fetchPath(items[0].attachments[0].path);

  expect(Buffer.from(await response.arrayBuffer())).toEqual(content);
});

test('the page shows markup in a mail as text and its URLs as links', async () => {
  await sendMail({ subject: '<b>x</b>', text: 'Open http://localhost:8082/reset-password#abc' });

  const page = await (await fetchPath('/')).text();

  expect(page).toContain('&lt;b&gt;x&lt;/b&gt;');
  expect(page).toContain('<a href="http://localhost:8082/reset-password#abc">');
});
