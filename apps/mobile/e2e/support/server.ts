import { waitFor } from '@testing-library/react-native';
import { v4 as createUuid } from 'uuid';

import { findCatalogItem } from '@/features/catalog';
import { createPublicClient } from '@/services/api/client';
import { createSession, requestVerificationCode } from '@/services/api/endpoints/auth';
import { createCircle } from '@/services/api/endpoints/circles';
import { saveObservations } from '@/services/api/endpoints/observations';
import { updateProfile } from '@/services/api/endpoints/profile';
import type {
  ApiClient,
  CircleFields,
  ObservationCreate,
  ObservationResponse,
  Role,
  SessionResponse,
} from '@/services/api/types';

// Destructuring keeps the dotenv Babel plugin from inlining the value into Jest's cache.
export const { TEST_API_URL: API_URL = '' } = process.env;
export const PASSWORD = 'correct horse battery staple';

// It is between 12:00 and 13:00 in this zone, whenever the tests run. Etc zones invert the sign.
const hoursBehindUtc = new Date().getUTCHours() - 12;
export const MIDDAY_TIME_ZONE = `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;

const publicClient = createPublicClient(API_URL);

export interface Account {
  email: string;
  session: SessionResponse;
  client: ApiClient;
}

export type Member = Account & { circleId: string };

export function createEmail() {
  return `${createUuid()}@example.com`;
}

export async function listMails(recipient: string): Promise<{ subject: string; body: string }[]> {
  return (await publicClient.get('/dev/mails', { params: { recipient } })).data;
}

/** Waits for the mail at `mailIndex` in the inbox of `email`, and returns its code. */
export function readVerificationCode(email: string, mailIndex = 0) {
  return waitFor(async () => (await listMails(email))[mailIndex]!.body.match(/\d{6}/)![0]);
}

export async function createAccount(displayName: string): Promise<Account> {
  const email = createEmail();
  await requestVerificationCode(publicClient, email);
  const verificationCode = await readVerificationCode(email);
  const session = await createSession(publicClient, {
    email,
    password: PASSWORD,
    verificationCode,
  });
  const client = createPublicClient(API_URL);
  client.defaults.headers.Authorization = `Bearer ${session.accessToken}`;
  const user = await updateProfile(client, {
    displayName,
    unitSystem: 'metric',
    glucoseUnit: 'mg/dL',
  });
  return { email, client, session: { ...session, user } };
}

/** Creates Anna, and Ruth's circle with her as its owner. */
export async function createOwner(circleFields: Partial<CircleFields> = {}): Promise<Member> {
  const account = await createAccount('Anna');
  const circle = await createCircle(account.client, {
    personName: 'Ruth',
    timeZone: MIDDAY_TIME_ZONE,
    conditions: ['heart_failure'],
    ...circleFields,
  });
  return { ...account, circleId: circle.id };
}

export async function addMember(
  owner: Member,
  displayName: string,
  role: Role,
  sensitiveAccess = false
): Promise<Member> {
  const account = await createAccount(displayName);
  const invite = await owner.client.post(`/circles/${owner.circleId}/invites`, {
    role,
    sensitiveAccess,
  });
  await account.client.post('/invites/accept', { code: invite.data.code });
  return { ...account, circleId: owner.circleId };
}

export function saveRows(
  member: Member,
  ...rows: (Partial<ObservationCreate> & { itemCode: string })[]
) {
  const observations = rows.map((row) => ({
    id: createUuid(),
    category: findCatalogItem(row.itemCode)!.category,
    observedAt: new Date().toISOString(),
    ...row,
  }));
  return saveObservations(member.client, member.circleId, { observations });
}

export async function listSavedRows({ client, circleId }: Member): Promise<ObservationResponse[]> {
  return (await client.get(`/circles/${circleId}/observations`)).data.items;
}

export function getTimestampDaysAgo(dayCount: number) {
  return new Date(Date.now() - dayCount * 24 * 60 * 60 * 1000).toISOString();
}
