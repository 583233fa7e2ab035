import type { ReactElement } from 'react';

import { Screen } from '@/components/ui';
import { CircleHeader } from '@/features/circles';

export function DashboardScreen(): ReactElement {
  return <Screen header={<CircleHeader />} />;
}
