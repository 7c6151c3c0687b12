import type { QuizAnswers, Racket, RacketReason, Recommendation } from '@padel/contract';

/** Shape and balance on one scale, from control at 0 to power at 2. */
type Ideal = { shape: number; balance: number; hardness: number; weightG: number };

const POWER = { round: 0, teardrop: 1, diamond: 2, low: 0, medium: 1, high: 2, control: 0, allround: 1, power: 2 };
const HARDNESS = { beginner: 3, intermediate: 5.5, advanced: 7.5 };
const WEIGHT_G = { light: 352, medium: 362, heavy: 372 };
const SHAPE_REASON = { round: 'forgiving', teardrop: 'versatile', diamond: 'powerful' } as const;
const SOFT = 4;
const FIRM = 7;
const SHOWN = 3;

/** A beginner misses a diamond's small sweet spot, and a hard or head-heavy racket strains a sore arm. */
function idealFor({ experience, style, weight, arm }: QuizAnswers): Ideal {
  const careful = experience === 'beginner' || arm === 'sensitive';
  const power = careful ? Math.min(POWER[style], 1) : POWER[style];
  const hardness = arm === 'sensitive' ? Math.min(HARDNESS[experience], SOFT) : HARDNESS[experience];
  return { shape: power, balance: power, hardness, weightG: WEIGHT_G[weight] };
}

function misfit(racket: Racket, ideal: Ideal): number {
  return (
    3 * Math.abs(POWER[racket.shape] - ideal.shape) +
    Math.abs(POWER[racket.balance] - ideal.balance) +
    0.7 * Math.abs(racket.hardness - ideal.hardness) +
    0.15 * Math.abs(racket.weightG - ideal.weightG)
  );
}

/** Names only what is both true of the racket and wanted by the player. */
function reasonsFor(racket: Racket, ideal: Ideal): RacketReason[] {
  const reasons: (RacketReason | false)[] = [
    POWER[racket.shape] === ideal.shape && SHAPE_REASON[racket.shape],
    racket.balance === 'low' && ideal.balance < 2 && 'nimble',
    racket.balance === 'high' && ideal.balance === 2 && 'headHeavy',
    racket.hardness <= SOFT && ideal.hardness <= SOFT && 'soft',
    racket.hardness >= FIRM && ideal.hardness >= FIRM && 'firm',
    Math.abs(racket.weightG - ideal.weightG) <= 6 && 'weight',
  ];
  return reasons.filter((reason) => reason !== false);
}

export function recommend(catalogue: Racket[], answers: QuizAnswers): Recommendation[] {
  const ideal = idealFor(answers);
  return catalogue
    .filter(({ hardness, balance }) => answers.arm === 'fine' || (hardness <= SOFT && balance !== 'high'))
    .sort((one, other) => misfit(one, ideal) - misfit(other, ideal) || other.year - one.year)
    .slice(0, SHOWN)
    .map((racket) => ({ racket, reasons: reasonsFor(racket, ideal) }));
}
