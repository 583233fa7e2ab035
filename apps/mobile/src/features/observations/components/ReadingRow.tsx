import type { ReactElement, ReactNode } from 'react';

import { ListRow } from '@/components/ui';

import { useReadingText } from '../hooks/useReadingText';
import type { ObservationValues, Reading } from '../readings';
import { CategoryTile } from './CategoryTile';
import { SensitiveIcon } from './SensitiveIcon';
import { SeverityBadge } from './SeverityBadge';

interface ReadingRowProps {
  reading: Reading<ObservationValues>;
  subtitle: string;
  /** Defaults to the severity. */
  badge?: ReactNode;
  onPress?: () => void;
}

export function ReadingRow({
  reading,
  subtitle,
  badge = <SeverityBadge severity={reading.severity} />,
  onPress,
}: ReadingRowProps): ReactElement {
  const { formatTitle } = useReadingText();
  return (
    <ListRow
      leading={<CategoryTile category={reading.category} />}
      title={formatTitle(reading)}
      subtitle={subtitle}
      badge={badge}
      trailing={reading.sensitive ? <SensitiveIcon /> : null}
      onPress={onPress}
    />
  );
}
