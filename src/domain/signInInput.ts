export const SIGN_IN_CODE_LENGTH = 6;
const MAX_EMAIL_LENGTH = 254;

/** Accepts the full-width characters of a Chinese keyboard. Returns null if text is not an e-mail address. */
export function parseEmail(text: string): string | null {
  const email = text.normalize('NFKC').replace(/。/g, '.').trim().toLowerCase();
  return email.length <= MAX_EMAIL_LENGTH && /^[^\s@]+@[^\s@]+\.[^\s@.]+$/.test(email) ? email : null;
}

/** Returns the code in typed or pasted text: "123 456", "１２３４５６" or a whole line of the e-mail. */
export function extractCode(text: string): string {
  const normalizedText = text.normalize('NFKC');
  return /\d{6}/.exec(normalizedText)?.[0] ?? normalizedText.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}
