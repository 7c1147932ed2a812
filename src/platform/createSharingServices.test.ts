import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { createSharingServices } from './createSharingServices';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const VIEW = {};
const isIos = Platform.OS === 'ios';

beforeEach(() => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
  captureRef.mockResolvedValue(isIos ? '/tmp/card.png' : 'file:///tmp/card.png');
});

function captureCard() {
  return createSharingServices().viewCapture.captureView(VIEW, { width: 1080, height: 1920 });
}

test('returns a file URI', async () => {
  expect(await captureCard()).toBe('file:///tmp/card.png');
});

test('passes points on iOS and pixels on Android', async () => {
  await captureCard();

  expect(captureRef).toHaveBeenLastCalledWith(
    VIEW,
    isIos ? { width: 360, height: 640 } : { width: 1080, height: 1920 },
  );
});

test('deleteSharedFiles removes a shared file', async () => {
  const { sharing } = createSharingServices();
  await sharing.shareTextFile({ fileName: 'sets.csv', mimeType: 'text/csv', text: 'squat,10' });
  const sharedFile = new File(shareAsync.mock.lastCall[0]);
  expect(sharedFile.exists).toBe(true);

  sharing.deleteSharedFiles();

  expect(sharedFile.exists).toBe(false);
});
