import type { ReactNode } from 'react';
import { khatmPlanValue, useValue } from '../../../store';
import { KhatmProgress } from './khatm-progress';
import { KhatmSetup } from './khatm-setup';

export function KhatmScreen(): ReactNode {
  const plan = useValue(khatmPlanValue);
  return plan ? <KhatmProgress plan={plan} /> : <KhatmSetup />;
}
