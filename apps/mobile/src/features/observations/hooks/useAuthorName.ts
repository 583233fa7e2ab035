import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '@/store';

interface Authored {
  authorId: string | null;
  authorName: string;
}

/** Returns a function that gives "You" for the current user, and the name of any other author. */
export function useAuthorName(): (item: Authored) => string {
  const { t } = useTranslation();
  const userId = useCurrentUser().id;
  return ({ authorId, authorName }) => (authorId === userId ? t('you') : authorName);
}
