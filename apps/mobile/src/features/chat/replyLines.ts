import type { EntryLink, MessageResponse } from '@/services/api/types';

const LIST_ITEM_PREFIX = '• ';

interface ReplyLine {
  text: string;
  isListItem: boolean;
  /** The link to the observation that the line describes. */
  link?: EntryLink;
}

export function splitReply({ text, links }: Pick<MessageResponse, 'text' | 'links'>): {
  lines: ReplyLine[];
  footer?: string;
} {
  const lineTexts = text.split(/\n+/);
  const lines = lineTexts.slice(0, -1).map((lineText) => ({
    text: lineText,
    isListItem: lineText.startsWith(LIST_ITEM_PREFIX),
    link: links.find(({ label }) => lineText.includes(label)),
  }));
  return { lines, footer: lineTexts.at(-1) };
}
