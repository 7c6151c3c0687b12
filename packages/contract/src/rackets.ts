import { z } from 'zod';
import { done, id, list, pageQuery, text } from './fields';
import type { Routes } from './route';

const shape = z.enum(['round', 'teardrop', 'diamond']);
const balance = z.enum(['low', 'medium', 'high']);

const racket = z.object({
  id,
  brand: z.string(),
  model: z.string(),
  year: z.number(),
  weightG: z.number(),
  shape,
  balance,
  hardness: z.number(),
  /** A `starter` racket was compiled by a language model, and its hardness is an estimate. */
  source: z.enum(['starter', 'csv']),
});

const ownRacket = racket.extend({ isDefault: z.boolean() });

const quizAnswers = z.object({
  experience: z.enum(['beginner', 'intermediate', 'advanced']),
  style: z.enum(['control', 'allround', 'power']),
  weight: z.enum(['light', 'medium', 'heavy']),
  arm: z.enum(['fine', 'sensitive']),
});

const reason = z.enum(['forgiving', 'versatile', 'powerful', 'nimble', 'headHeavy', 'soft', 'firm', 'weight']);
const recommendation = z.object({ racket, reasons: z.array(reason) });

export const racketRoutes = {
  'GET /rackets': {
    summary: 'The catalogue by name. Every word of `q` must occur in the brand, model or year',
    access: 'user',
    query: pageQuery.extend({ q: text(100).optional(), shape: shape.optional() }),
    reply: list(racket),
  },
  'GET /rackets/recommendations': {
    summary: 'The three rackets that fit the quiz’s answers best, with the reasons',
    access: 'user',
    query: quizAnswers,
    reply: list(recommendation),
  },
  'GET /rackets/:id': { summary: 'One racket', access: 'user', reply: racket },
  'GET /me/rackets': { summary: 'Your rackets, oldest first', access: 'user', reply: list(ownRacket) },
  'PUT /me/rackets/:id': {
    summary: 'Add a racket to yours, or make it the default. The first one is the default',
    access: 'user',
    body: z.object({ isDefault: z.literal(true).optional() }),
    reply: done,
  },
  'DELETE /me/rackets/:id': { summary: 'Remove a racket from yours. Matches keep it', access: 'user', reply: done },
} satisfies Routes;

export const racketErrors = { too_many_rackets: 409 } as const;

export type Racket = z.input<typeof racket>;
export type OwnRacket = z.input<typeof ownRacket>;
export type RacketShape = Racket['shape'];
export type RacketBalance = Racket['balance'];
export type QuizAnswers = z.input<typeof quizAnswers>;
export type RacketReason = z.input<typeof reason>;
export type Recommendation = z.input<typeof recommendation>;
