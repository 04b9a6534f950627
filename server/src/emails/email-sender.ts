/** Plain text only, so no user's text can become markup. */
export interface EmailMessage {
  to: string;
  subject: string;
  text: string;
}

/** The mail server refused the recipient or the content permanently, so a retry cannot succeed. */
export class EmailRefusedError extends Error {}

export interface EmailSender {
  /** Rejects unless the mail server accepted `message`. */
  sendEmail: (message: EmailMessage) => Promise<void>;
}
