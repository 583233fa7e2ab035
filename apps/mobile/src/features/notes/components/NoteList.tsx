import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListCard, QueryState, Text } from '@/components/ui';
import type { NoteTarget } from '@/services/api/endpoints/notes';
import { useIsOnline } from '@/services/network/useIsOnline';

import { useNotes } from '../hooks/useNotes';
import { NoteRow } from './NoteRow';

export function NoteList({ target }: { target: NoteTarget }): ReactElement {
  const { t } = useTranslation('notes');
  const isOnline = useIsOnline();
  const notesQuery = useNotes(target);

  if (!isOnline && !notesQuery.data) {
    return <Text color="textSecondary">{t('offline')}</Text>;
  }
  if (notesQuery.data?.length === 0) {
    return <Text color="textSecondary">{t('empty')}</Text>;
  }
  return (
    <QueryState query={notesQuery}>
      {(notes) => (
        <ListCard>
          {notesQuery.hasNextPage && (
            <Button
              variant="link"
              label={t('showEarlier')}
              isLoading={notesQuery.isFetchingNextPage}
              onPress={() => notesQuery.fetchNextPage()}
            />
          )}
          {notes.map((note) => (
            <NoteRow key={note.id} note={note} />
          ))}
        </ListCard>
      )}
    </QueryState>
  );
}
