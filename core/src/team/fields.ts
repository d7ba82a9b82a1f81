import * as z from 'zod/mini';

export const NAME_LENGTH = 40;

/** Clients make UUIDs, but any short opaque id will do. */
export const idSchema = z.string().check(z.regex(/^[\w-]{1,64}$/, 'Not a valid id'));

// Control characters and lone surrogates cannot be shown, and PostgreSQL cannot store all of them.
const PRINTABLE = /^[^\p{Cc}\p{Cs}]*$/u;

export const nameSchema = z
  .string()
  .check(
    z.trim(),
    z.minLength(1, 'Enter a name'),
    z.maxLength(NAME_LENGTH, `Use at most ${NAME_LENGTH} characters`),
    z.regex(PRINTABLE, 'Use only characters that can be printed'),
  );

export function wholeNumber({ min, max }: { min: number; max: number }): z.ZodMiniInt {
  const message = `Enter a whole number from ${min} to ${max}`;
  return z.int(message).check(z.gte(min, message), z.lte(max, message));
}

/** Milliseconds since 1970. */
export const timeSchema = z.int().check(z.gte(0), z.lte(8.64e15));
