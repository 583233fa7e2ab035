import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';

import { Icon, ListRow } from '@/components/ui';

interface ExpandableRowProps {
  title: string;
  /** Stands in for the children while they are hidden. */
  summary: string;
  leading: ReactNode;
  badge?: ReactNode;
  /** Expands the row. Only the user collapses it, so that no button moves under a finger. */
  shouldExpand?: boolean;
}

export function ExpandableRow({
  summary,
  shouldExpand = false,
  children,
  ...rowProps
}: PropsWithChildren<ExpandableRowProps>): ReactElement {
  const [isExpanded, setIsExpanded] = useState(shouldExpand);
  useEffect(() => {
    if (shouldExpand) {
      setIsExpanded(true);
    }
  }, [shouldExpand]);

  return (
    <>
      <ListRow
        {...rowProps}
        aria-expanded={isExpanded}
        subtitle={isExpanded ? undefined : summary}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && children}
    </>
  );
}
