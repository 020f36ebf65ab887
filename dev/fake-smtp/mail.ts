export type MailAttachment = {
  fileName: string;
  contentType: string;
  byteCount: number;
  /** The attachment's URL path on the mailbox's HTTP server. */
  path: string;
};

export type Mail = {
  id: number;
  receivedAt: string;
  from: string;
  /** The envelope's recipients, in lower case. */
  to: string[];
  replyTo?: string;
  subject: string;
  text: string;
  html?: string;
  attachments: MailAttachment[];
};
