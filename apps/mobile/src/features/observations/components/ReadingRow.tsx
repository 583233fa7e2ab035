import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, ListRow } from '@/components/ui';

import { useReadingText } from '../hooks/useReadingText';
import type { ObservationValues, Reading } from '../readings';
import { CategoryTile } from './CategoryTile';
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
  const { t } = useTranslation('observations');
  const { formatTitle } = useReadingText();
  const sensitiveIcon = (
    <View role="img" aria-label={t('sensitive')}>
      <Icon name="lock-outline" />
    </View>
  );
  return (
    <ListRow
      leading={<CategoryTile category={reading.category} />}
      title={formatTitle(reading)}
      subtitle={subtitle}
      badge={badge}
      trailing={reading.sensitive ? sensitiveIcon : null}
      onPress={onPress}
    />
  );
}
