import { z } from 'zod';

/** Builds on first use, so that a start does not pay for routes that nobody calls. */
function once(build: (schema: z.ZodType) => z.ZodType): (schema: z.ZodType) => z.ZodType {
  const built = new WeakMap<z.ZodType, z.ZodType>();
  return (schema) => {
    const result = built.get(schema) ?? build(schema);
    built.set(schema, result);
    return result;
  };
}

export const inputParser = once((schema) => z.compile(schema));

const outputParser = once((schema) => z.compile(z.output(schema)));

/** What the schema names of the value, and nothing else. Times stay dates, which JSON writes as ISO 8601. */
export function allowListed(schema: z.ZodType, value: unknown): unknown {
  return outputParser(schema).parse(value);
}
