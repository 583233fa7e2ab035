import type { ApiClient, NoteCreate, PageNoteResponse } from '../types';

export type NoteTarget = { observationId: string } | { concernId: string };

export async function listNotes(
  client: ApiClient,
  circleId: string,
  params: NoteTarget & { cursor?: string | null }
): Promise<PageNoteResponse> {
  return (await client.get<PageNoteResponse>(`/circles/${circleId}/notes`, { params })).data;
}

export async function createNote(
  client: ApiClient,
  circleId: string,
  body: NoteCreate
): Promise<void> {
  await client.post(`/circles/${circleId}/notes`, body);
}

export async function deleteNote(
  client: ApiClient,
  circleId: string,
  noteId: string
): Promise<void> {
  await client.delete(`/circles/${circleId}/notes/${noteId}`);
}
