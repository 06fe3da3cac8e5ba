import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import {
  clearDownloads,
  openFile,
  shareFile,
  uploadFile,
} from './fileTransfer';

const url = 'https://deskhand.example/files';
const headers = { Authorization: 'Bearer token' };
const resume = { name: 'CV.pdf', mime: 'application/pdf' };
const file = { ...resume, size: 100, handle: '/picked/CV.pdf' };

/** Stands in for the native request, which each test then drives by hand. */
function nextRequest() {
  const controls = {};
  const request = new Promise((resolve, reject) => {
    controls.answer = (status, text = '') => {
      BlobUtil.fs.readFile = async () => text;
      resolve({ info: () => ({ status }), text: () => text });
    };
    controls.cancel = jest.fn(() => reject(new Error('canceled')));
  });
  request.cancel = controls.cancel;
  request.progress = request.uploadProgress = listener => {
    controls.progress = listener;
    return request;
  };
  jest.mocked(BlobUtil.fetch).mockReturnValueOnce(request);
  return controls;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
});

describe('an upload', () => {
  it('may take longer than 15 s while bytes keep moving', async () => {
    const request = nextRequest();
    const onProgress = jest.fn();
    const upload = uploadFile({ url, headers, file, onProgress });
    for (const sent of [25, 50, 100]) {
      jest.advanceTimersByTime(14_000);
      request.progress(sent, 100);
    }
    request.answer(201, '{"isResume":true}');

    expect(await upload).toEqual({ status: 201, body: { isResume: true } });
    expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.5, 1]);
  });

  it('gives up after 15 s of silence', async () => {
    nextRequest();
    const upload = uploadFile({ url, headers, file });
    jest.advanceTimersByTime(15_000);
    await expect(upload).rejects.toThrow();
  });

  it('stops when it is cancelled', async () => {
    const request = nextRequest();
    const controller = new AbortController();
    const upload = uploadFile({
      url,
      headers,
      file,
      signal: controller.signal,
    });
    controller.abort();
    await expect(upload).rejects.toThrow();
    expect(request.cancel).toHaveBeenCalled();
  });

  it('passes on an answer that is not JSON', async () => {
    nextRequest().answer(413, '<h1>Too large</h1>');
    expect(await uploadFile({ url, headers, file })).toEqual({
      status: 413,
      body: '<h1>Too large</h1>',
    });
  });
});

describe('a download', () => {
  it.each([
    ['ios', BlobUtil.ios.openDocument],
    ['android', BlobUtil.android.actionViewIntent],
  ])('opens on %s from the folder that sign-out clears', async (os, viewer) => {
    jest.replaceProperty(Platform, 'OS', os);
    nextRequest().answer(200);
    await openFile({ url, headers, ...resume, name: '../CV.pdf' });
    jest.mocked(BlobUtil.fs.exists).mockResolvedValueOnce(true);
    await clearDownloads();

    expect(BlobUtil.fetch).toHaveBeenCalledWith('GET', url, headers);
    expect(viewer.mock.calls[0][0]).toMatch(
      /^\/cache\/downloads\/[\w-]+\/_CV\.pdf$/,
    );
    expect(BlobUtil.fs.unlink).toHaveBeenCalledWith('/cache/downloads');
  });

  it('is shared as a percent-encoded file URL', async () => {
    nextRequest().answer(200);
    await shareFile({ url, headers, ...resume, name: 'C# CV.pdf' });

    expect(Share.open).toHaveBeenCalledWith({
      url: expect.stringMatching(/^file:\/\/\/cache\/.+\/C%23%20CV\.pdf$/),
      type: 'application/pdf',
      failOnCancel: false,
    });
  });

  it('opens in the share sheet when no viewer is installed', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest
      .mocked(BlobUtil.android.actionViewIntent)
      .mockRejectedValueOnce({ code: 'ENOAPP' });
    nextRequest().answer(200);
    await openFile({ url, headers, ...resume });

    expect(Share.open).toHaveBeenCalledTimes(1);
  });

  it("rejects with the server's refusal and opens nothing", async () => {
    const body = { error: { code: 'not_found' } };
    nextRequest().answer(404, JSON.stringify(body));
    await expect(openFile({ url, headers, ...resume })).rejects.toMatchObject({
      status: 404,
      body,
    });
    expect(BlobUtil.ios.openDocument).not.toHaveBeenCalled();
  });
});
