import { z } from 'zod';
import { DHIKR_PRESETS, isPresetId, MAX_TARGET, SEQUENCE_ID, SEQUENCE_STEPS } from './dhikr';

export const tasbihSessionSchema = z.object({
  /** A preset's id, `SEQUENCE_ID`, or the id of the user's own dhikr. */
  dhikrId: z.string(),
  /** Taps since the last reset, over all rounds. */
  count: z.int().min(0),
  target: z.int().min(1).max(MAX_TARGET).nullable(),
});
export type TasbihSession = z.infer<typeof tasbihSessionSchema>;

export interface TasbihProgress {
  /** The dhikr to say: within the sequence, that of the current step. */
  dhikrId: string;
  /** Taps towards `target`. */
  count: number;
  target: number | null;
  round: number;
  /** Whether the last tap completed a target. */
  isTargetReached: boolean;
}

export function createTasbihSession(dhikrId: string): TasbihSession {
  return {
    dhikrId,
    count: 0,
    target: isPresetId(dhikrId) ? DHIKR_PRESETS[dhikrId].defaultTarget : null,
  };
}

/** A completed round remains the current `round` until the next tap. */
function splitRounds(count: number, roundLength: number): { round: number; roundCount: number } {
  const round = Math.max(1, Math.ceil(count / roundLength));
  return { round, roundCount: count - (round - 1) * roundLength };
}

function getSequenceProgress(totalCount: number): TasbihProgress {
  const steps = SEQUENCE_STEPS.map((dhikrId) => ({
    dhikrId,
    target: DHIKR_PRESETS[dhikrId].defaultTarget,
  }));
  const roundLength = steps.reduce((sum, { target }) => sum + target, 0);
  const { round, roundCount } = splitRounds(totalCount, roundLength);

  // A completed step shows the next dhikr at once, because the user says it before tapping.
  let count = roundCount;
  for (const step of steps) {
    if (count < step.target)
      return { ...step, count, round, isTargetReached: count === 0 && totalCount > 0 };
    count -= step.target;
  }
  const { defaultTarget: target } = DHIKR_PRESETS.allahuAkbar;
  return { dhikrId: 'allahuAkbar', count: target, target, round, isTargetReached: true };
}

export function getTasbihProgress({ dhikrId, count, target }: TasbihSession): TasbihProgress {
  if (dhikrId === SEQUENCE_ID) return getSequenceProgress(count);
  if (target === null) return { dhikrId, count, target, round: 1, isTargetReached: false };
  const { round, roundCount } = splitRounds(count, target);
  return { dhikrId, count: roundCount, target, round, isTargetReached: roundCount === target };
}
