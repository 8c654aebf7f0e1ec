import { useState } from 'react';
import { shallowEqual } from 'react-redux';
import { DEFAULT_PLAN } from '../../constants/routines';
import { planFor } from '../../domain/plan/sessionPlan';
import { type SessionChoice, usualChoice } from '../../domain/plan/usualChoice';
import { useAppSelector } from '../../hooks/useStore';
import { selectPlan, selectSessions } from '../../store/selectors';
import type { SessionType } from '../../types/records';
import type { SessionSetup } from '../../types/training';

/** The session that Ready would start, and a way to change it. */
export function useSessionSetup(
  type: SessionType,
): [SessionSetup, (choice: Partial<SessionChoice>) => void] {
  const plan = useAppSelector(selectPlan, shallowEqual);
  const usual = usualChoice(type, plan, useAppSelector(selectSessions));
  const [picked, setPicked] = useState({ plan, choice: {} });
  // A plan that she has just saved outranks what she tapped before it.
  const choice = { ...usual, ...(picked.plan === plan && picked.choice) };
  return [
    { ...choice, plan: planFor(choice.routine, plan ?? DEFAULT_PLAN) },
    change => setPicked({ plan, choice: { ...choice, ...change } }),
  ];
}
