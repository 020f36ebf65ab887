import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { simpleParser, type Attachment, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { listenOnLoopback } from '../stack/listen';
import type { Mail } from './mail';
import { renderMailboxPage } from './MailboxPage';

/**
 * Accepts every mail on `smtpPort` and keeps it in memory. `httpPort` serves the mailbox page at /,
 * and the mails, newest first, as JSON at /api/mails?to=ADDRESS.
 */
export async function startFakeSmtp(ports: { smtpPort: number; httpPort: number }) {
  const mails: Mail[] = [];
  const attachmentsByPath = new Map<string, Attachment>();

  function storeMail(parsedMail: ParsedMail, recipients: string[]): void {
    const id = mails.length + 1;
    const attachments = parsedMail.attachments.map((attachment, index) => {
      const fileName = attachment.filename ?? 'attachment';
      const path = `/attachments/${id}/${index}/${encodeURIComponent(fileName)}`;
      attachmentsByPath.set(path, attachment);
      return { fileName, contentType: attachment.contentType, byteCount: attachment.size, path };
    });
    mails.unshift({
      id,
      receivedAt: new Date().toISOString(),
      from: parsedMail.from?.text ?? '',
      to: recipients.map(address => address.toLowerCase()),
      replyTo: parsedMail.replyTo?.text,
      subject: parsedMail.subject ?? '',
      text: parsedMail.text ?? '',
      html: parsedMail.html || undefined,
      attachments,
    });
  }

  function handleRequest(request: IncomingMessage, response: ServerResponse): void {
    const { pathname, searchParams } = new URL(request.url ?? '/', 'http://localhost');
    const attachment = attachmentsByPath.get(pathname);
    if (attachment) {
      response.setHeader('Content-Type', attachment.contentType).end(attachment.content);
    } else if (pathname === '/api/mails') {
      const recipient = searchParams.get('to')?.toLowerCase();
      const items = mails.filter(mail => !recipient || mail.to.includes(recipient));
      response.setHeader('Content-Type', 'application/json').end(JSON.stringify({ items }));
    } else if (pathname === '/') {
      response.setHeader('Content-Type', 'text/html; charset=utf-8').end(renderMailboxPage(mails));
    } else {
      response.writeHead(404).end();
    }
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      simpleParser(stream)
        .then(parsedMail => storeMail(parsedMail, recipients))
        .then(() => callback(), callback);
    },
  });
  smtpServer.on('error', error => console.error(`Fake SMTP server: ${error.message}`));
  await once(smtpServer.listen(ports.smtpPort, '127.0.0.1'), 'listening');
  const httpServer = await listenOnLoopback(createServer(handleRequest), ports.httpPort);

  return {
    smtpPort: (smtpServer.server.address() as AddressInfo).port,
    httpPort: httpServer.port,
    async close() {
      await new Promise<void>(resolve => smtpServer.close(resolve));
      await httpServer.close();
    },
  };
}
