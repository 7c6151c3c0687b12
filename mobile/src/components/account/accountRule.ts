type Field = 'email' | 'signInCode' | 'username' | 'displayName';

/** A form rule that checks with the server's own schema. It loads on demand, which keeps zod out of Home. */
export function accountRule(field: Field, message: string): { validate: (value: string | null) => Promise<string | true> } {
  return {
    validate: (value) =>
      import('@padel/contract').then(
        (schemas) => schemas[field].safeParse(value).success || message,
        // Offline, the request that follows gives the better message.
        () => true,
      ),
  };
}
