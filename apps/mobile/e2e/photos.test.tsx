import { screen } from '@testing-library/react-native';
import { v4 as createUuid } from 'uuid';

import {
  deleteAttachment,
  downloadAttachment,
  listAttachments,
  uploadAttachment,
} from '@/services/api/endpoints/attachments';
import type { ApiClient } from '@/services/api/types';

import { createFakePhotoPicker } from '../dev/standIns/photoPicker';
import { pressButton } from './support/interactions';
import { launchInCircle } from './support/phone';
import { addMember, createOwner, saveRows, type Member } from './support/server';
import { createClientWithExpiredToken } from './support/tokens';

const THUMBNAIL = 'Photo 1 of 1';

let owner: Member;
let observationId: string;

beforeEach(async () => {
  owner = await createOwner();
  observationId = (await saveRows(owner, { itemCode: 'rash' })).observations[0].id;
});

async function openRash(member: Member) {
  const phone = await launchInCircle(member, 'Records');
  await pressButton(/^Rash/);
  return phone;
}

async function uploadPhoto(client: ApiClient) {
  const { photo } = await createFakePhotoPicker().pickPhoto('camera');
  const upload = { id: createUuid(), observationId, photo };
  return uploadAttachment(client, owner.circleId, upload, jest.fn());
}

test.each([
  ['Take photo', 'camera'],
  ['Pick photo', 'library'],
])('"%s" adds a photo from the %s', async (buttonName, expectedSource) => {
  const pickPhoto = jest.spyOn((await launchInCircle(owner, 'Records')).photoPicker, 'pickPhoto');
  await pressButton(/^Rash/);

  await pressButton(buttonName);

  expect(await screen.findByRole('button', { name: THUMBNAIL })).toBeVisible();
  expect(pickPhoto.mock.lastCall?.[0]).toBe(expectedSource);
});

test('a failed upload can be retried after leaving the entry', async () => {
  const phone = await openRash(owner);
  await screen.findByRole('heading', { name: 'Photos' });
  phone.setAirplaneMode(true);
  await pressButton('Take photo');
  await screen.findByText('Photo not added');
  await pressButton('Back');

  phone.setAirplaneMode(false);
  await pressButton(/^Rash/);
  await pressButton('Retry adding the photo');

  await screen.findByRole('button', { name: THUMBNAIL });
  expect(await listAttachments(owner.client, owner.circleId, observationId)).toHaveLength(1);
});

test('a file that is not an image is refused with the reason', async () => {
  const phone = await openRash(owner);
  const formDataValue = new Blob(['%PDF-1.7'], { type: 'image/jpeg' });
  phone.photoPicker.setResult({
    status: 'picked',
    photo: { previewUri: 'file:///letter.jpg', formDataValue },
  });

  await pressButton('Pick photo');

  expect(await screen.findByText(/isn’t a photo we can read/)).toBeVisible();
});

test('a denied camera explains how to allow it', async () => {
  (await openRash(owner)).photoPicker.setResult({ status: 'denied' });

  await pressButton('Take photo');

  expect(await screen.findByText(/allow it in Settings/)).toBeVisible();
});

describe('a viewer who opens a photo', () => {
  beforeEach(async () => {
    await uploadPhoto(owner.client);
    await openRash(await addMember(owner, 'Dr. Patel', 'viewer'));

    await pressButton(THUMBNAIL);
  });

  test('sees the full image', async () => {
    const image = await screen.findByRole('img', { name: 'Photo' });

    expect(image.props.source.uri).toMatch('data:image/jpeg;base64,/9j/');
  });

  test('cannot delete it', async () => {
    await screen.findByRole('img', { name: 'Photo' });

    expect(screen.queryByRole('button', { name: 'Delete photo' })).toBeNull();
  });
});

test('only the author is offered to add a photo', async () => {
  await uploadPhoto(owner.client);

  await openRash(await addMember(owner, 'Maria', 'contributor'));

  await screen.findByRole('button', { name: THUMBNAIL });
  expect(screen.queryByRole('button', { name: 'Take photo' })).toBeNull();
});

test('a photo is deleted after a confirmation', async () => {
  await uploadPhoto(owner.client);
  await openRash(owner);
  await pressButton(THUMBNAIL);

  await pressButton('Delete photo');
  await pressButton('Delete');

  await screen.findByRole('button', { name: 'Take photo' });
  expect(await listAttachments(owner.client, owner.circleId, observationId)).toEqual([]);
});

test('an open photo disappears when it is deleted on another phone', async () => {
  const attachment = await uploadPhoto(owner.client);
  await openRash(owner);
  await pressButton(THUMBNAIL);
  await screen.findByRole('img', { name: 'Photo' });

  await deleteAttachment(owner.client, owner.circleId, attachment);

  expect(await screen.findByText('This photo was deleted.')).toBeVisible();
});

test('an upload refreshes an expired access token', async () => {
  expect(await uploadPhoto(createClientWithExpiredToken(owner).client)).toMatchObject({
    observationId,
  });
});

test('a download refreshes an expired access token', async () => {
  const attachment = await uploadPhoto(owner.client);
  const { client } = createClientWithExpiredToken(owner);

  const bytes = await downloadAttachment(client, owner.circleId, attachment, 'full');

  expect([...new Uint8Array(bytes).slice(0, 2)]).toEqual([0xff, 0xd8]);
});
