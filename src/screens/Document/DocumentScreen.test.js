import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/fakes';
import { buildClient, buildDocument } from '../../testing/factories';
import { createFakeApi } from '../../testing/fakeApi';
import { actAndSettle, renderApp } from '../../testing/renderApp';
import { openClientFile, pressButton } from '../../testing/userActions';

const FILE_URI = 'file:///cache/document';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function openDocument({
  mimeType = 'application/pdf',
  downloadFile = async () => FILE_URI,
} = {}) {
  const documents = [buildDocument({ id: 'referral', mimeType })];
  const app = await renderApp({
    api: createFakeApi({ clients: [buildClient({ documents })] }),
    fakes: createFakeServices({ downloadFile }),
  });
  await openClientFile({ tab: 'Documents' });
  await pressButton(/^GP referral/);
  return app;
}

test('a PDF is downloaded with the token and shown', async () => {
  const downloadFile = jest.fn().mockResolvedValue(FILE_URI);

  const { api } = await openDocument({ downloadFile });

  expect(downloadFile).toHaveBeenCalledWith({
    url: 'https://api.example.com/documents/referral/content',
    headers: { Authorization: `Bearer ${api.data.sessions[0].token}` },
    mimeType: 'application/pdf',
  });
  expect(screen.getByLabelText('PDF document')).toBeOnTheScreen();
});

test('an image is shown from its downloaded file', async () => {
  await openDocument({ mimeType: 'image/png' });

  expect(screen.getByLabelText('GP referral')).toHaveProp('source', { uri: FILE_URI });
});

test('an unsupported type is not downloaded', async () => {
  const { controls } = await openDocument({ mimeType: 'image/tiff' });

  expect(screen.getByText('This file can’t be shown here')).toBeOnTheScreen();
  expect(controls.getDocumentUris()).toEqual([]);
});

test('a failed download can be retried', async () => {
  const downloadFile = jest.fn().mockRejectedValueOnce({ status: 500 }).mockResolvedValue(FILE_URI);
  await openDocument({ downloadFile });

  await pressButton('Retry');

  expect(screen.getByLabelText('PDF document')).toBeOnTheScreen();
});

test('a 401 signs out', async () => {
  await openDocument({ downloadFile: jest.fn().mockRejectedValue({ status: 401 }) });

  expect(screen.getByText(/^Your sign-in has ended/)).toBeOnTheScreen();
});

describe('the downloaded file', () => {
  test('is deleted on close', async () => {
    const { controls } = await openDocument();

    await pressButton('Back');

    expect(controls.getDocumentUris()).toEqual([]);
  });

  test('is deleted on lock', async () => {
    const { controls } = await openDocument();

    await actAndSettle(controls.goToBackground);

    expect(controls.getDocumentUris()).toEqual([]);
  });

  test('is deleted when it arrives after close', async () => {
    let finishDownload;
    const downloadFile = () =>
      new Promise(resolve => {
        finishDownload = resolve;
      });
    const { controls } = await openDocument({ downloadFile });
    await pressButton('Back');

    await actAndSettle(() => finishDownload(FILE_URI));

    expect(controls.getDocumentUris()).toEqual([]);
  });

  test('is deleted at launch if a kill left it behind', async () => {
    const fakes = createFakeServices();
    await fakes.services.documentFiles.download({ url: 'document' });

    await renderApp({ fakes });

    expect(fakes.controls.getDocumentUris()).toEqual([]);
  });
});
