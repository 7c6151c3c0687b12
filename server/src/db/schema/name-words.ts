import { sql, type SQL } from 'drizzle-orm';

/**
 * A text's words, without case, accents and punctuation. Built-in functions only, so that it can be indexed on
 * any PostgreSQL. Most names are ASCII, and skip the costly part.
 */
export function wordsOf(text: SQL): SQL<string[]> {
  const unaccented = sql`translate(regexp_replace(lower(normalize(${text}, nfkd)), '[\\u0300-\\u036f’]', '', 'g'), 'øłđıς', 'oldiσ')`;
  const plain = sql`case when octet_length(${text}) = length(${text}) then lower(${text} collate "C")
    else replace(${unaccented}, 'ß', 'ss') collate "C" end`;
  return sql`array_remove(string_to_array(translate(${plain}, '_-.,@"\\()''', '         '), ' '), '')`;
}

/** What a row of `users` is found by. The index and the search must use this same expression. */
export const nameWords = sql`array_to_tsvector(${wordsOf(sql`(username || ' ' || display_name)`)})`;
