import { focusManager } from '@tanstack/react-query';
import { AxiosError, type AxiosResponse } from 'axios';

import { type FakeRequest, throwApiError, throwNetworkError } from '@/testing/fake-api';
import { flushPromises, launchRuntime, resolveAfter } from '@/testing/launch-runtime';
import { buildRepairPayload, SLIP_ROUTE } from '@/testing/upload-builders';

function throwResponse({ config }: FakeRequest, status: number, data: unknown): never {
  throw new AxiosError(`Status ${status}`, undefined, config, null, { status, data } as AxiosResponse);
}

it.each<[string, (request: FakeRequest) => unknown]>([
  ['a lost connection', () => throwNetworkError()],
  ['a timeout', () => throwNetworkError(AxiosError.ETIMEDOUT)],
  ['a 401', () => throwApiError('UNAUTHORIZED')],
  ['a 408', (request) => throwResponse(request, 408, { code: 'REQUEST_TIMEOUT', message: '' })],
  ['a 429', () => throwApiError('RATE_LIMITED')],
  ['a 500', () => throwApiError('INTERNAL_ERROR')],
  ["a proxy's 403 page", (request) => throwResponse(request, 403, '<html>Blocked</html>')],
  ['a Wi-Fi login page', () => '<html>Log in</html>'],
  ['a 200 without a body', () => ''],
])('keeps a slip after %s', async (_, handler) => {
  const { api, queueSlip, getUploads } = await launchRuntime();
  api.setHandler(SLIP_ROUTE, handler);

  await queueSlip();

  expect(getUploads()).toMatchObject({
    items: [{ id: api.listRequests(SLIP_ROUTE)[0]?.body.id }],
    refusals: [],
  });
});

it('keeps a slip when the response to its photo has no body', async () => {
  const { api, queueSlip, getUploads } = await launchRuntime();
  api.setResponse('POST /media', '');

  await queueSlip();

  expect(getUploads().items).toHaveLength(1);
});

it('keeps a slip when the token refresh gets a 404', async () => {
  const { api, clock, queueSlip, getUploads } = await launchRuntime();
  clock.advanceTime({ minutes: 15 });
  api.setError('POST /auth/refresh', 'NOT_FOUND');

  await queueSlip();

  expect(getUploads().items).toHaveLength(1);
});

it('creates one slip when the response is lost after the server committed it', async () => {
  const { api, queueSlip, getUploads } = await launchRuntime();
  api.handleNextSlip((request) => {
    api.commitSlip(request);
    throwNetworkError();
  });

  await queueSlip();
  await jest.runAllTimersAsync();

  expect(api.listRequests(SLIP_ROUTE)).toHaveLength(2);
  expect(api.slips.size).toBe(1);
  expect(getUploads().items).toEqual([]);
});

it('doubles the retry delay up to 2 minutes', async () => {
  const { api, queueSlip } = await launchRuntime();
  const startTime = Date.now();
  const attemptSeconds: number[] = [];
  api.setHandler(SLIP_ROUTE, () => {
    attemptSeconds.push((Date.now() - startTime) / 1000);
    throwNetworkError();
  });

  await queueSlip();
  await jest.advanceTimersByTimeAsync(400_000);

  expect(attemptSeconds).toEqual([0, 2, 6, 14, 30, 62, 126, 246, 366]);
});

it('restarts the backoff on reconnect', async () => {
  const { api, queueSlip, setOnline } = await launchRuntime();
  await setOnline(false);
  await queueSlip();
  await jest.advanceTimersByTimeAsync(600_000);
  api.handleNextSlip(() => throwNetworkError());

  await setOnline(true);
  await jest.advanceTimersByTimeAsync(2000);

  expect(api.slips.size).toBe(1);
});

it('retries at once on return to the foreground', async () => {
  const { api, queueSlip } = await launchRuntime();
  api.handleNextSlip(() => throwNetworkError());
  await queueSlip();

  focusManager.setFocused(false);
  focusManager.setFocused(true);
  await flushPromises();

  expect(api.slips.size).toBe(1);
});

it('makes one further attempt for all the triggers during a slow one', async () => {
  const { api, queueSlip, getUserRuntime } = await launchRuntime();
  api.setHandler(SLIP_ROUTE, () => resolveAfter(100, () => throwNetworkError()));
  await queueSlip();

  for (let index = 0; index < 5; index += 1) void getUserRuntime().uploadQueue.sendItems();
  await jest.advanceTimersByTimeAsync(1000);

  expect(api.listRequests(SLIP_ROUTE)).toHaveLength(2);
});

it('does not upload a photo again after a restart', async () => {
  const { api, device, getUserRuntime, restartRuntime } = await launchRuntime();
  const handleUpload = jest
    .fn()
    .mockReturnValueOnce({ key: 'first' })
    .mockImplementationOnce(() => throwNetworkError())
    .mockReturnValue({ key: 'second' });
  api.setHandler('POST /media', handleUpload);
  await getUserRuntime().uploadQueue.addItem(buildRepairPayload(), [device.addPhoto(), device.addPhoto()]);
  await flushPromises();

  await restartRuntime();

  expect(api.listRequests('POST /repairs')).toMatchObject([{ body: { photoKeys: ['first', 'second'] } }]);
});

it('uploads the photo again after MEDIA_NOT_FOUND', async () => {
  const { api, queueSlip } = await launchRuntime();
  api.handleNextSlip(() => throwApiError('MEDIA_NOT_FOUND'));

  await queueSlip();
  await jest.runAllTimersAsync();

  expect([...api.slips.values()]).toMatchObject([{ imageKey: 'slips/2.jpg' }]);
});

it('sends a slip that is queued behind a failing repair', async () => {
  const { api, queueSlip, getUserRuntime } = await launchRuntime();
  api.setError('POST /repairs', 'INTERNAL_ERROR');
  await getUserRuntime().uploadQueue.addItem(buildRepairPayload(), []);

  await queueSlip();

  expect(api.slips.size).toBe(1);
});

it('does not send a slip that is removed during its upload', async () => {
  const { api, device, queueSlip, getUserRuntime, getUploads } = await launchRuntime();
  const { uploadQueue } = getUserRuntime();
  api.setHandler('POST /media', () => resolveAfter(1000, () => ({ key: 'slips/1.jpg' })));
  await queueSlip();

  await uploadQueue.removeItem(getUploads().items[0]!);
  await jest.runAllTimersAsync();

  expect(api.slips.size).toBe(0);
  expect(getUploads().refusals).toEqual([]);
  expect(device.documentFiles.listPaths()).toEqual([]);
});

it('leaves no retry timer after the runtime stops', async () => {
  const { queueSlip, setOnline, stopRuntime } = await launchRuntime();
  await setOnline(false);
  await queueSlip();

  await stopRuntime();

  expect(jest.getTimerCount()).toBe(0);
});
