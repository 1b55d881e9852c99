export interface Attachment {
  filename: string;
  contentType: string;
  content: Buffer;
}

export interface Mail {
  /** The same for every attempt, so that a mailbox can discard a duplicate. */
  messageId?: string;
  to: string;
  subject: string;
  text: string;
  html: string;
  attachments?: Attachment[];
  /** A user is waiting for it, so it must not queue behind other mail. */
  isUrgent?: boolean;
}

export interface Mailer {
  /** Resolves once the mail server has taken the message. */
  send(mail: Mail): Promise<void>;
}
