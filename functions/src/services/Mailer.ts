export interface Email {
  to: string;
  subject: string;
  heading: string;
  /** Plain text. The mailer escapes it. */
  paragraphs: string[];
  /** Shown large, between the heading and the paragraphs. */
  code?: string;
}

export interface Mailer {
  /** Sends a branded email. Rejects with `email_unavailable`. */
  send(email: Email): Promise<void>;
}
