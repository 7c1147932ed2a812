/** Import this before modules/icloud-files, which looks its native module up when it loads. */
export const nativeICloud = {
  openContainer: jest.fn(),
  listItems: jest.fn(),
  startDownload: jest.fn(),
  readFile: jest.fn(),
  writeFile: jest.fn(),
  deleteFile: jest.fn(),
};

globalThis.expo.modules.ICloudFiles = nativeICloud;
