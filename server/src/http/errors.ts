import { errorStatus, type ErrorCode, type ErrorReply } from '@padel/contract';
import type { z } from 'zod';
import { databaseErrorCode } from '../db/database';

export class ApiError extends Error {
  readonly statusCode: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly field?: string,
  ) {
    super(message);
    this.statusCode = errorStatus[code];
  }

  toReply(): ErrorReply {
    return { error: { code: this.code, message: this.message, field: this.field } };
  }
}

/** Also the answer for what exists but is none of the caller's business. */
export function notFound(what: string): ApiError {
  return new ApiError('not_found', `No such ${what}.`);
}

type Issue = z.core.$ZodIssue;

/** Of a union's branches, the one whose outer type fits says what is really wrong. */
function causeOf(issue: Issue): Issue {
  if (issue.code !== 'invalid_union') return issue;
  const [closest] =
    issue.errors.find(([first]) => first && (first.code !== 'invalid_type' || first.path.length > 0)) ?? issue.errors[0] ?? [];
  return closest ? causeOf({ ...closest, path: [...issue.path, ...closest.path] }) : issue;
}

export function invalidInput({ issues: [first] }: z.ZodError, part: string): ApiError {
  const issue = first && causeOf(first);
  const field = issue?.path.join('.') || undefined;
  return new ApiError('invalid_input', `${field ?? part}: ${issue?.message}`, field);
}

// Lost or refused connections, a server that shuts down, and transactions that lost a race.
const DATABASE_AWAY = /^(08|53|57P|40|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH)/;
const POOL_AWAY = /Connection terminated|timeout exceeded when trying to connect|not queryable/;

function isDatabaseAway(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return DATABASE_AWAY.test(databaseErrorCode(error) ?? '') || POOL_AWAY.test(error.message) || isDatabaseAway(error.cause);
}

const CODE_OF_STATUS: Record<number, ErrorCode> = {
  403: 'forbidden',
  404: 'not_found',
  413: 'too_large',
  415: 'unsupported_media',
  416: 'range_not_satisfiable',
  429: 'rate_limited',
};

export function asApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof Error && 'statusCode' in error && Number(error.statusCode) < 500) {
    return new ApiError(CODE_OF_STATUS[Number(error.statusCode)] ?? 'invalid_input', error.message);
  }
  if (isDatabaseAway(error)) return new ApiError('unavailable', 'The database is not available. Try again in a moment.');
  return new ApiError('internal', 'Something went wrong on the server.');
}
