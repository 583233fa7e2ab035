import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Field,
  ListCard,
  Notice,
  Screen,
  ScreenHeader,
  SectionHeading,
  SegmentedControl,
  SwitchRow,
  Text,
} from '@/components/ui';
import { useCircle, useUnsavedInput } from '@/features/circles';
import { createVisitSummary } from '@/services/api/endpoints/exports';

import { QuestionFields } from '../components/QuestionFields';
import { RecordExportRow } from '../components/RecordExportRow';
import { useShareExport } from '../hooks/useShareExport';

const DAY_COUNTS = [7, 30, 90, 180];
const DEFAULT_DAY_COUNT = 30;

export function VisitSummaryScreen(): ReactElement {
  const { t } = useTranslation('exports');
  const circle = useCircle();
  const [rangeDays, setRangeDays] = useState(DEFAULT_DAY_COUNT);
  const [includeSensitive, setIncludeSensitive] = useState(false);
  // People collect their questions in the days before a visit.
  const questions = useUnsavedInput('visitQuestions', () => ['']);
  const share = useShareExport('pdf', createVisitSummary);

  return (
    <Screen
      header={<ScreenHeader title={t('title')} subtitle={circle.personName} />}
      footer={
        <Button
          icon="share-variant-outline"
          label={t('sharePdf')}
          isLoading={share.isPending}
          onPress={() => share.mutate({ rangeDays, includeSensitive, questions: questions.value })}
        />
      }
    >
      <Text color="textSecondary">{t('introduction')}</Text>
      <Field label={t('period')}>
        <SegmentedControl
          accessibilityLabel={t('period')}
          options={DAY_COUNTS.map((count) => ({ value: count, label: t('dayCount', { count }) }))}
          value={rangeDays}
          onChange={setRangeDays}
        />
      </Field>
      <QuestionFields questions={questions.value} onChange={questions.changeValue} />
      {circle.sensitiveAccess ? (
        <ListCard>
          <SwitchRow
            label={t('includeSensitive')}
            description={t('includeSensitiveHint')}
            value={includeSensitive}
            onChange={setIncludeSensitive}
          />
        </ListCard>
      ) : (
        <Notice icon="lock-outline" message={t('sensitiveExcluded')} />
      )}
      <SectionHeading title={t('recordTitle')} />
      <Text variant="detail" color="textSecondary">
        {t('recordHint')}
      </Text>
      <ListCard>
        <RecordExportRow format="csv" includeSensitive={includeSensitive} />
        <RecordExportRow format="fhir" includeSensitive={includeSensitive} />
      </ListCard>
    </Screen>
  );
}
