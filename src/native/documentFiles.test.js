import { NativeModules } from 'react-native';

import { documentFiles } from './documentFiles';

const { ReactNativeBlobUtil: nativeModule } = NativeModules;

function downloadPdf() {
  return documentFiles.download({
    url: 'https://notes.example.com/documents/1/content',
    headers: { Authorization: 'Bearer token' },
    mimeType: 'application/pdf',
  });
}

test('a download returns a file address in the cache directory', async () => {
  expect(await downloadPdf()).toMatch(/^file:\/\/\/cache\/documents\/[\w-]+\.pdf$/);
});

test('a download sends the headers and follows no redirect', async () => {
  await downloadPdf();

  const [options, , , , headers] = nativeModule.fetchBlob.mock.lastCall;
  expect(headers).toEqual({ Authorization: 'Bearer token' });
  expect(options.followRedirect).toBe(false);
});

test('a refused download rejects with its status and leaves no file', async () => {
  nativeModule.response.status = 401;

  await expect(downloadPdf()).rejects.toMatchObject({ status: 401 });
  expect(nativeModule.paths.size).toBe(0);
});

test('an interrupted download leaves no partial file', async () => {
  nativeModule.response.error = 'The network connection was lost.';

  await expect(downloadPdf()).rejects.toThrow('connection was lost');
  expect(nativeModule.paths.size).toBe(0);
});

test('remove deletes only the given file', async () => {
  const firstUri = await downloadPdf();
  const secondUri = await downloadPdf();

  await documentFiles.remove(firstUri);

  expect([...nativeModule.paths].map(path => `file://${path}`)).toEqual([secondUri]);
});

test('removeAll deletes every downloaded file', async () => {
  await downloadPdf();
  await downloadPdf();

  await documentFiles.removeAll();

  expect(nativeModule.paths.size).toBe(0);
});
