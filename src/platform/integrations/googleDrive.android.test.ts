import { nativeGoogleSignIn, SIGN_IN_ERROR_CODES } from '../../../test/nativeModules/googleSignIn';
import { googleDrive } from './googleDrive';

const FILE = { id: 'file-1', name: 'a.json', modifiedTime: '2027-01-08T10:00:00.000Z' };
const mockFetch = jest.fn();

function createResponse(status, body) {
  return { ok: status < 400, status, json: async () => body, text: async () => body };
}

function createErrorResponse(status, reason) {
  return createResponse(status, { error: { code: status, message: reason, errors: [{ reason }] } });
}

/** Answers as a Drive that holds only `FILE`. */
async function respondAsDrive(url) {
  if (url.includes('alt=media')) return createResponse(200, 'file text');
  return createResponse(200, url.includes(`/files/${FILE.id}`) ? FILE : { files: [FILE] });
}

beforeEach(() => {
  // The library never clears its request timeout.
  jest.useFakeTimers();
  jest.resetAllMocks();
  globalThis.fetch = mockFetch.mockImplementation(respondAsDrive);
  nativeGoogleSignIn.getTokens.mockResolvedValue({ accessToken: 'valid-token' });
});

test('is unavailable without Play services', async () => {
  nativeGoogleSignIn.playServicesAvailable.mockRejectedValue({ code: 'PLAY_SERVICES_NOT_AVAILABLE' });

  expect(await googleDrive.isAvailable()).toBe(false);
});

test('asks only for the app data scope', async () => {
  await googleDrive.signIn();

  expect(nativeGoogleSignIn.configure).toHaveBeenCalledWith({
    scopes: ['https://www.googleapis.com/auth/drive.appdata'],
  });
});

test('reports signedOut when the user cancels the account chooser', async () => {
  nativeGoogleSignIn.signIn.mockRejectedValue({ code: SIGN_IN_ERROR_CODES.SIGN_IN_CANCELLED });

  await expect(googleDrive.signIn()).rejects.toMatchObject({ problem: 'signedOut' });
});

test('reports signedOut when the account has been removed', async () => {
  nativeGoogleSignIn.signInSilently.mockRejectedValue({ code: SIGN_IN_ERROR_CODES.SIGN_IN_REQUIRED });

  await expect(googleDrive.listFiles()).rejects.toMatchObject({ problem: 'signedOut' });
});

test('lists the files of the app data space', async () => {
  expect(await googleDrive.listFiles()).toEqual([
    { name: 'a.json', modifiedAtMs: Date.parse(FILE.modifiedTime) },
  ]);
  expect(mockFetch.mock.calls[0][0]).toContain('spaces=appDataFolder');
});

test('reads a file', async () => {
  expect(await googleDrive.readFile('a.json')).toBe('file text');
});

test('overwrites an existing file', async () => {
  await googleDrive.writeFile('a.json', 'new text');

  expect(mockFetch).toHaveBeenLastCalledWith(
    expect.stringContaining('/files/file-1'),
    expect.objectContaining({ method: 'PATCH', body: 'new text' }),
  );
});

test('deletes a file', async () => {
  await googleDrive.deleteFile('a.json');

  expect(mockFetch).toHaveBeenLastCalledWith(
    expect.stringContaining('/files/file-1'),
    expect.objectContaining({ method: 'DELETE' }),
  );
});

test('replaces an expired token and repeats the request', async () => {
  nativeGoogleSignIn.getTokens.mockResolvedValueOnce({ accessToken: 'expired-token' });
  mockFetch.mockResolvedValueOnce(createErrorResponse(401, 'authError'));

  await googleDrive.listFiles();

  expect(nativeGoogleSignIn.clearCachedAccessToken).toHaveBeenCalledWith('expired-token');
  expect(mockFetch.mock.lastCall[1].headers.Authorization).toBe('Bearer valid-token');
});

test.each([
  [401, 'authError'],
  [403, 'insufficientPermissions'],
])('reports signedOut when every token gets %d %s', async (status, reason) => {
  mockFetch.mockResolvedValue(createErrorResponse(status, reason));

  await expect(googleDrive.listFiles()).rejects.toMatchObject({ problem: 'signedOut' });
});

test('reports full when the upload exceeds the quota', async () => {
  mockFetch
    .mockImplementationOnce(respondAsDrive)
    .mockResolvedValue(createErrorResponse(403, 'storageQuotaExceeded'));

  await expect(googleDrive.writeFile('a.json', '{}')).rejects.toMatchObject({ problem: 'full' });
});

test('reports unreachable while offline', async () => {
  mockFetch.mockRejectedValue(new TypeError('Network request failed'));

  await expect(googleDrive.readFile('a.json')).rejects.toMatchObject({ problem: 'unreachable' });
});
