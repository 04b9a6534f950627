/** Plain text only, so no user's text can become markup. */
export interface EmailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface EmailSender {
  /** Rejects unless the mail server accepted `message`. */
  sendEmail: (message: EmailMessage) => Promise<void>;
}
