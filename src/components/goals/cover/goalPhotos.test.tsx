import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { createFakePhotoLibrary } from '@dev/fakes/fakePhotoLibrary';
import { saveGoalWithAccount } from '@test/support/goalFixtures';
import { createMemoryImageStore } from '@test/support/memoryImageStore';
import { pressControl, renderApp } from '@test/support/renderApp';

const STORED_PHOTO = Uint8Array.of(1, 2, 3);
const PICKED_PHOTO = Uint8Array.of(4, 5, 6);

/** Opens the menu of a goal whose cover is `STORED_PHOTO`. */
async function openGoalMenu(photoLibrary, imageStore = createMemoryImageStore()) {
  const imageName = await imageStore.saveImage(STORED_PHOTO);
  await renderApp('/goals/goal-1', {
    services: { imageStore, photoLibrary },
    seedDatabase: (writer) => saveGoalWithAccount(writer, { imageName }),
  });
  await pressControl('Goal options');
  return imageStore;
}

async function choosePhoto(photoLibrary) {
  const imageStore = await openGoalMenu(photoLibrary);
  await pressControl('Edit goal');
  await pressControl('Choose another photo');
  return imageStore;
}

function readDisplayedPhoto(imageStore) {
  const { uri } = screen.UNSAFE_getByType(Image).props.source;
  return imageStore.readImage(uri.split('/').at(-1));
}

test('shows a picked photo from the image store', async () => {
  const imageStore = await choosePhoto(
    createFakePhotoLibrary({ pickResult: { status: 'picked', bytes: PICKED_PHOTO } }),
  );
  await pressControl('Save');
  expect(await readDisplayedPhoto(imageStore)).toEqual(PICKED_PHOTO);
});

test.each([
  ['is cancelled', async () => ({ status: 'cancelled' })],
  ['fails', () => Promise.reject(new Error('Missing photo library permission'))],
])('keeps the photo when the picker %s', async (_outcome, pickPhoto) => {
  const imageStore = await choosePhoto({ pickPhoto });
  await pressControl('Save');
  expect(await readDisplayedPhoto(imageStore)).toEqual(STORED_PHOTO);
});

test('names the size limit for an oversized photo', async () => {
  await choosePhoto(createFakePhotoLibrary({ pickResult: { status: 'tooLarge' } }));
  expect(screen.getByText('Choose a photo under 20 MB.')).toBeVisible();
});

test('replaces the photo with a chosen color', async () => {
  await openGoalMenu(createFakePhotoLibrary());
  await pressControl('Edit goal');
  await pressControl('Teal', 'radio');
  await pressControl('Save');
  expect(screen.UNSAFE_queryAllByType(Image)).toHaveLength(0);
});

test('saves the photo to the photo library', async () => {
  const photoLibrary = createFakePhotoLibrary();
  await openGoalMenu(photoLibrary);
  await pressControl('Save to photos');
  expect(photoLibrary.savedPhotos).toEqual([STORED_PHOTO]);
});

test('explains a denied photo permission and keeps the goal on screen', async () => {
  await openGoalMenu(createFakePhotoLibrary({ isAccessDenied: true }));
  await pressControl('Save to photos');
  expect(screen.getByText('Longtally isn’t allowed to add to your photos.')).toBeVisible();
  expect(screen.getByText('98% of $5,000')).toBeVisible();
});

test('opens a goal from a card whose image file is missing', async () => {
  await renderApp('/vision-board', {
    seedDatabase: (writer) => saveGoalWithAccount(writer, { imageName: 'f'.repeat(64) }),
  });
  await pressControl(/^Sailing summer, \$4,900 of \$5,000/);
  expect(screen.getByText('98% of $5,000')).toBeVisible();
});

test('deletes at launch only the images that no goal references', async () => {
  const imageStore = createMemoryImageStore();
  await imageStore.saveImage(PICKED_PHOTO);
  await openGoalMenu(createFakePhotoLibrary(), imageStore);
  const imageNames = await imageStore.listImageNames();
  expect(await Promise.all(imageNames.map(imageStore.readImage))).toEqual([STORED_PHOTO]);
});
