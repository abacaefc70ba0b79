import type { z } from 'zod';

/** Returns null when text is absent, is not JSON or does not match schema. */
export function parseStoredJson<Value>(
  schema: z.ZodType<Value>,
  text: string | null,
): Value | null {
  try {
    return schema.parse(JSON.parse(text ?? ''));
  } catch {
    return null;
  }
}
