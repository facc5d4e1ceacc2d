import { launchImageLibraryAsync } from 'expo-image-picker';
import { Asset, requestPermissionsAsync } from 'expo-media-library';

import { isLockSuspended } from '../app-lock/lockSuspension';
import { nativePhotoLibrary } from './nativePhotoLibrary';

const mockFiles = new Map();

jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  File: jest.fn((...segments) => {
    const uri = segments.join('/');
    return {
      uri,
      size: mockFiles.get(uri)?.length,
      bytes: async () => mockFiles.get(uri),
      create: () => mockFiles.set(uri, new Uint8Array()),
      write: (bytes) => mockFiles.set(uri, bytes),
      delete: () => mockFiles.delete(uri),
    };
  }),
}));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  UIImagePickerPreferredAssetRepresentationMode: { Compatible: 'compatible' },
}));
jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));

function pickBytes(bytes) {
  mockFiles.set('cache/picked.jpg', bytes);
  launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'cache/picked.jpg' }],
  });
  return nativePhotoLibrary.pickPhoto();
}

beforeEach(() => {
  mockFiles.clear();
  requestPermissionsAsync.mockResolvedValue({ granted: true });
});

test('returns the bytes of the picked photo', async () => {
  expect(await pickBytes(Uint8Array.of(1))).toEqual({ status: 'picked', bytes: Uint8Array.of(1) });
});

test('deletes the cached copy of the picked photo', async () => {
  await pickBytes(Uint8Array.of(1));
  expect(mockFiles.size).toBe(0);
});

test('suspends the app lock while the picker is open', async () => {
  const pendingResult = pickBytes(Uint8Array.of(1));
  expect(isLockSuspended()).toBe(true);
  await pendingResult;
});

test('refuses a photo over 20 MB', async () => {
  expect(await pickBytes(new Uint8Array(20_000_001))).toEqual({ status: 'tooLarge' });
});

test.each([
  ['jpg', Uint8Array.of(0xff, 0xd8)],
  ['png', Uint8Array.of(0x89, 0x50)],
])('saves a %s image under its own extension', async (extension, bytes) => {
  await nativePhotoLibrary.savePhoto(bytes);
  expect(Asset.create).toHaveBeenLastCalledWith(`cache/longtally-goal.${extension}`);
});

test('reports a denied permission', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await nativePhotoLibrary.savePhoto(Uint8Array.of(1))).toBe('denied');
});
