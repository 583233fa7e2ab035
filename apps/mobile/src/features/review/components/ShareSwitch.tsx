import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ListCard, Notice, SwitchRow } from '@/components/ui';

import type { ReviewDraftStore } from '../hooks/useReviewDraft';
import { isMessageShareable } from '../reviewDraft';

export function ShareSwitch({
  form,
  initialDraft,
  setShareMessage,
}: ReviewDraftStore): ReactElement {
  const { t } = useTranslation('review', { keyPrefix: 'share' });
  const [isOn, setIsOn] = useState(initialDraft.shareMessage);
  const isShareable = useWatch({
    control: form.control,
    compute: ({ rows }) => isMessageShareable(rows, initialDraft.extractedIds),
  });

  function handleChange(value: boolean): void {
    setIsOn(value);
    setShareMessage(value);
  }

  return isShareable ? (
    <ListCard>
      <SwitchRow
        label={t('label')}
        description={t(isOn ? 'sharedHint' : 'privateHint')}
        value={isOn}
        onChange={handleChange}
      />
    </ListCard>
  ) : (
    <Notice icon="lock-outline" message={t('unavailable')} />
  );
}
