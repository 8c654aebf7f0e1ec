import type { Plan, SessionOverview, SessionType } from '../../types/records';
import type { SessionSetup } from '../../types/training';
import { positionOf } from './sessionPlan';

export type SessionChoice = Pick<SessionSetup, 'routine' | 'position'>;

/** What Get ready opens with: her plan, or else what she chose last. `sessions` are latest first. */
export function usualChoice(
  type: SessionType,
  plan: Plan | null,
  sessions: readonly SessionOverview[],
): SessionChoice {
  if (type === 'training' && plan) {
    return { routine: 'plan', position: plan.position };
  }
  const last = sessions.find(session => session.type === type);
  const training = last?.routine === 'standard' ? 'standard' : 'quick';
  return {
    routine: type === 'test' ? 'test' : training,
    position: positionOf(last ?? plan ?? {}),
  };
}
