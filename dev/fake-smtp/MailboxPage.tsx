/** @jsxRuntime automatic */
import { renderToStaticMarkup } from 'react-dom/server';
import type { Mail } from './mail';

const styleSheet = `
  :root { color-scheme: light dark; font: 15px/1.5 system-ui, sans-serif; }
  body { max-width: 760px; margin: 0 auto; padding: 20px; background: light-dark(#f5f8f6, #0b110d); }
  article { margin: 16px 0; padding: 20px; border-radius: 20px; background: light-dark(#fff, #15201a); }
  h2 { margin: 0; font-size: 18px; }
  p { margin: 4px 0; color: light-dark(#5b6470, #9ca3af); }
  a { color: light-dark(#047857, #34d399); }
  pre { font: inherit; white-space: pre-wrap; overflow-wrap: anywhere; }
  iframe { width: 100%; height: 420px; border: 0; background: #fff; }
`;

function LinkedText({ text }: { text: string }) {
  // Splitting on a capture group puts the URLs at the odd indexes.
  return text.split(/(https?:\/\/\S+)/).map((part, index) =>
    index % 2 === 1 ? (
      <a key={index} href={part}>
        {part}
      </a>
    ) : (
      part
    ),
  );
}

function MailCard({ mail }: { mail: Mail }) {
  return (
    <article>
      <h2>{mail.subject}</h2>
      <p>
        From {mail.from} to {mail.to.join(', ')} · {new Date(mail.receivedAt).toLocaleString()}
      </p>
      <pre dir="auto">
        <LinkedText text={mail.text} />
      </pre>
      {mail.html && (
        <details>
          <summary>HTML part</summary>
          <iframe title="HTML part" sandbox="" srcDoc={mail.html} />
        </details>
      )}
      {mail.attachments.map(({ path, fileName, byteCount }) => (
        <p key={path}>
          <a href={path}>{fileName}</a> · {Math.ceil(byteCount / 1024)} KB
        </p>
      ))}
    </article>
  );
}

export function renderMailboxPage(mails: Mail[]): string {
  const page = (
    <html lang="en">
      <head>
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Klarzeit test mailbox</title>
        <style>{styleSheet}</style>
      </head>
      <body>
        <h1>Test mailbox</h1>
        {mails.length === 0 && <p>No mail yet. Reload this page once the server has sent one.</p>}
        {mails.map(mail => (
          <MailCard key={mail.id} mail={mail} />
        ))}
      </body>
    </html>
  );
  return `<!doctype html>${renderToStaticMarkup(page)}`;
}
