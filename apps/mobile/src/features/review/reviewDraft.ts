import { v4 as createUuid } from 'uuid';

import { SYSTOLIC_CODE } from '@/features/catalog';
import { groupReadings, type ObservationValues } from '@/features/observations';
import type { MessageResponse, SaveRequest } from '@/services/api/types';
import type { OutboxItemOfKind } from '@/store';

import { convertToObservations, convertToRow, deriveDiastolicId, type Row } from './rows';

/** The state of one review. It is kept on the phone until it is saved or discarded. */
export interface ReviewDraft {
  /** The id of its outbox item, so that a corrected save replaces a rejected one. */
  saveId: string;
  messageId: string | null;
  /** The ids of the rows that extraction gave. */
  extractedIds: string[];
  rows: Row[];
  shareMessage: boolean;
}

export function createManualDraft(): ReviewDraft {
  return { saveId: createUuid(), messageId: null, extractedIds: [], rows: [], shareMessage: false };
}

export function getMessageSaveId(messageId: string): string {
  return `review:${messageId}`;
}

export function createMessageDraft({ id, review }: MessageResponse): ReviewDraft {
  const rows = convertToUnsavedRows(review?.drafts ?? []);
  return {
    saveId: getMessageSaveId(id),
    messageId: id,
    extractedIds: rows.map((row) => row.id),
    rows,
    shareMessage: review?.isSharedByDefault ?? false,
  };
}

export function createRejectedDraft({ id, body }: OutboxItemOfKind<'save'>): ReviewDraft {
  const rows = convertToUnsavedRows(body.observations);
  return {
    saveId: id,
    messageId: body.sourceMessageId ?? null,
    extractedIds: rows.filter((row) => row.sourceText).map((row) => row.id),
    rows,
    shareMessage: body.shareMessage ?? false,
  };
}

/** Keeps the user's earlier edits, and adds rows that were extracted only after those. */
export function mergeDrafts(
  newDraft: ReviewDraft,
  storedDraft: ReviewDraft | undefined
): ReviewDraft {
  if (!storedDraft) {
    return newDraft;
  }
  const isNewlyExtracted =
    storedDraft.extractedIds.length === 0 && newDraft.extractedIds.length > 0;
  return isNewlyExtracted
    ? { ...newDraft, rows: [...newDraft.rows, ...storedDraft.rows] }
    : storedDraft;
}

/** A message would reveal what its author marked as sensitive or took out. */
export function isMessageShareable(rows: Row[], extractedIds: string[]): boolean {
  return (
    !rows.some((row) => row.sensitive) &&
    extractedIds.every((id) => rows.some((row) => row.id === id))
  );
}

export function buildSaveRequest({
  messageId,
  extractedIds,
  rows,
  shareMessage,
}: ReviewDraft): SaveRequest {
  return {
    sourceMessageId: messageId,
    shareMessage: shareMessage && isMessageShareable(rows, extractedIds),
    observations: separateBloodPressures(rows).flatMap(convertToObservations),
  };
}

/** Moves each repeated blood pressure one second later, because only its time pairs its halves. */
function separateBloodPressures(rows: Row[]): Row[] {
  const usedTimestamps = new Set<number>();
  return rows.map((row) => {
    if (row.itemCode !== SYSTOLIC_CODE) {
      return row;
    }
    let timestamp = Date.parse(row.observedAt);
    while (usedTimestamps.has(timestamp)) {
      timestamp += 1_000;
    }
    usedTimestamps.add(timestamp);
    return { ...row, observedAt: new Date(timestamp).toISOString() };
  });
}

function convertToUnsavedRows(observations: ObservationValues[]): Row[] {
  return groupReadings(observations)
    .map(convertToRow)
    .map((row) => ({
      ...row,
      diastolicId: row.diastolicId ?? deriveDiastolicId(row.id, row.itemCode),
    }));
}
