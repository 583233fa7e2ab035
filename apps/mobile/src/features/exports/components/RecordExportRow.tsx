import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Icon, IconTile, ListRow } from '@/components/ui';
import { exportRecord } from '@/services/api/endpoints/exports';
import { useColors } from '@/theme';

import { useShareExport } from '../hooks/useShareExport';

const ICONS = { csv: 'table', fhir: 'hospital-building' } as const;

interface RecordExportRowProps {
  format: keyof typeof ICONS;
  includeSensitive: boolean;
}

export function RecordExportRow({ format, includeSensitive }: RecordExportRowProps): ReactElement {
  const { t } = useTranslation('exports');
  const colors = useColors();
  const share = useShareExport(format, exportRecord);

  function shareRecord(): void {
    if (!share.isPending) {
      share.mutate({ format, includeSensitive });
    }
  }

  return (
    <ListRow
      title={t(`${format}.title`)}
      subtitle={t(`${format}.subtitle`)}
      leading={<IconTile icon={ICONS[format]} />}
      trailing={
        share.isPending ? (
          <ActivityIndicator color={colors.primary} />
        ) : (
          <Icon name="share-variant-outline" />
        )
      }
      aria-busy={share.isPending}
      onPress={shareRecord}
    />
  );
}
