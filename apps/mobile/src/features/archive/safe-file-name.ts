const RESERVED_CHARACTER_PATTERN = /[\u0000-\u001f/\\:*?"<>|]/g;

/** Turns a user's text into one file name that iOS, Android, macOS and Windows accept. */
export function toSafeFileName(text: string): string {
  const name = text.replace(RESERVED_CHARACTER_PATTERN, '-').replace(/^[.\s]+|[.\s]+$/g, '');
  return name || 'Untitled';
}
