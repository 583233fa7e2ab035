import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmergencyCallButton,
  ListCard,
  Notice,
  Screen,
  ScreenHeader,
  useAnnouncement,
} from '@/components/ui';
import { useCircle } from '@/features/circles';
import { ContactRow } from '@/features/concerns';
import { useOutboxItems } from '@/store';

/** Follows a save that is likely to open a concern, for as long as it waits in the outbox. */
export function UnsentWarning({ saveId }: { saveId: string }): ReactElement {
  const { t } = useTranslation(['review', 'common']);
  const navigation = useNavigation();
  const { id: circleId, personName, careContacts } = useCircle();
  const isQueued = useOutboxItems(circleId, 'save').some(
    ({ id, rejection }) => id === saveId && !rejection
  );
  const message = t('unsent.message', { name: personName });
  useAnnouncement(message);

  useFocusEffect(
    useCallback(() => {
      if (!isQueued) {
        navigation.goBack();
      }
    }, [isQueued, navigation])
  );

  return (
    <Screen
      header={<ScreenHeader title={t('unsent.title')} />}
      footer={<Button label={t('common:done')} onPress={() => navigation.goBack()} />}
    >
      <Notice icon="cloud-upload-outline" tone="danger" message={message} />
      <EmergencyCallButton variant="secondary" />
      {careContacts.length > 0 && (
        <ListCard>
          {careContacts.map((contact, index) => (
            <ContactRow key={index} contact={contact} />
          ))}
        </ListCard>
      )}
    </Screen>
  );
}
