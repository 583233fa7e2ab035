import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ViewProps } from 'react-native';

import { Button, Card } from '@/components/ui';
import { RepeatedDoseNotice } from '@/features/medications';
import { spacing } from '@/theme';

import { useRow } from '../hooks/useRow';
import type { RowsForm } from '../hooks/useRowsForm';
import { RangeWarning } from './RangeWarning';
import { RowFields } from './RowFields';
import { RowSummary } from './RowSummary';

interface RowCardProps extends Pick<ViewProps, 'onLayout'> {
  form: RowsForm;
  index: number;
  onRemove: () => void;
}

export function RowCard({ form, index, onRemove, onLayout }: RowCardProps): ReactElement {
  const { t } = useTranslation();
  const editor = useRow(form, index);
  const [isExpanded, setIsExpanded] = useState(!editor.row.sourceText);
  if (editor.errors && !isExpanded) {
    setIsExpanded(true);
  }

  return (
    <>
      <Card isHighlighted={isExpanded} onLayout={onLayout} style={styles.card}>
        <RowSummary
          {...editor}
          isExpanded={isExpanded}
          onToggle={() => setIsExpanded(!isExpanded)}
        />
        {isExpanded ? <RowFields {...editor} /> : <RangeWarning row={editor.row} />}
        {isExpanded && (
          <Button
            label={t('remove')}
            variant="dangerLink"
            icon="trash-can-outline"
            onPress={onRemove}
            style={styles.remove}
          />
        )}
      </Card>
      <RepeatedDoseNotice {...editor.row} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.xs },
  remove: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});
