import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Notice, useErrorMessage } from '@/components/ui';
import { getErrorCode } from '@/services/api/errors';

import type { MessageHistory } from '../hooks/useMessageHistory';

export function OlderMessagesButton({ history }: { history: MessageHistory }): ReactElement {
  const { t } = useTranslation('chat');
  const getErrorMessage = useErrorMessage();
  return (
    <View>
      {history.error && <Notice message={getErrorMessage(getErrorCode(history.error))} />}
      <Button
        variant="link"
        label={t('showEarlier')}
        isLoading={history.isLoading}
        onPress={history.loadOlderPage}
      />
    </View>
  );
}
