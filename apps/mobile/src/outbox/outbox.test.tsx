import { act, screen, waitFor } from '@testing-library/react-native';
import { createAttachment, createSentMessage } from '@test/chat';
import { createId, createSession } from '@test/factories';
import { createErrorResponse, NETWORK_FAILURE, type FakeRequest } from '@test/fakeApi';
import { createFakeNativeModules, renderWithProviders, type RenderOptions } from '@test/render';
import { NativeError } from '@/native';
import { OutboxService, useOutbox, type OutboxInput } from '.';
import { MAX_RETRY_DELAY_MS } from './OutboxSender';
import { getOutboxItems } from './store';

const CONVERSATION_ID = createId();
const FILE = {
  uri: 'file:///tmp/1',
  name: 'Catálogo.pdf',
  mimeType: 'application/pdf',
  sizeBytes: 9,
};
const ATTACHMENT = createAttachment();
const UPLOAD_RESPONSE = { status: 201, body: JSON.stringify(ATTACHMENT) };

async function startOutbox(options: RenderOptions = {}) {
  let outbox: ReturnType<typeof useOutbox>;
  function Harness() {
    outbox = useOutbox();
    return <OutboxService />;
  }
  const handlers = {
    'POST /messages': (request: FakeRequest) => createSentMessage(request),
    ...options.handlers,
  };
  const { api, native, view } = renderWithProviders(<Harness />, { ...options, handlers });
  await advanceTime(0);
  return {
    api,
    native,
    stopApp: view.unmount,
    enqueue: (input: Partial<OutboxInput>) =>
      act(() => outbox.enqueue({ conversationId: CONVERSATION_ID, ...input })),
    discardAll: () => act(async () => getOutboxItems().forEach(outbox.discard)),
    retryAll: () => act(async () => getOutboxItems().forEach(outbox.retry)),
    listSent: () => api.getRequests('POST /messages').map(request => request.body),
  };
}

function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

function createOfflineDevice() {
  const native = createFakeNativeModules();
  native.device.setOnline(false);
  return native;
}

/** A handler that returns `response` to its first request and accepts the later ones. */
function failOnce(response: object) {
  return jest.fn<object, [FakeRequest]>(createSentMessage).mockReturnValueOnce(response);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('sends nothing while offline', async () => {
  const { enqueue, listSent } = await startOutbox({ native: createOfflineDevice() });

  await enqueue({ body: 'Hola' });
  await advanceTime(MAX_RETRY_DELAY_MS);

  expect(listSent()).toEqual([]);
});

it('keeps the order when the first send has to be repeated', async () => {
  const { enqueue, listSent } = await startOutbox({
    handlers: { 'POST /messages': failOnce(NETWORK_FAILURE) },
  });

  await enqueue({ body: 'uno' });
  await enqueue({ body: 'dos' });
  await advanceTime(MAX_RETRY_DELAY_MS);

  expect(listSent()).toMatchObject([{ body: 'uno' }, { body: 'uno' }, { body: 'dos' }]);
});

it('repeats a send whose response was lost with the same clientId', async () => {
  const { enqueue, listSent } = await startOutbox({
    handlers: { 'POST /messages': failOnce(NETWORK_FAILURE) },
  });

  await enqueue({ body: 'Son $45.000' });
  await advanceTime(MAX_RETRY_DELAY_MS);

  const [firstRequest] = listSent();
  expect(listSent()).toEqual([firstRequest, firstRequest]);
});

it('does not upload a file again when only its message has to be repeated', async () => {
  const { enqueue, native } = await startOutbox({
    handlers: { 'POST /messages': failOnce(NETWORK_FAILURE) },
  });
  const upload = jest.spyOn(native.files, 'upload').mockResolvedValue(UPLOAD_RESPONSE);

  await enqueue({ files: [{ file: FILE }] });
  await advanceTime(MAX_RETRY_DELAY_MS);

  expect(getOutboxItems()).toEqual([]);
  expect(upload).toHaveBeenCalledTimes(1);
});

it('sends a file that was queued before a restart', async () => {
  const device = { native: createOfflineDevice(), session: createSession() };
  const firstRun = await startOutbox(device);
  await firstRun.enqueue({ files: [{ file: FILE }] });
  firstRun.stopApp();
  const [keptFile] = device.native.device.keptFiles;
  const upload = jest.spyOn(device.native.files, 'upload').mockResolvedValue(UPLOAD_RESPONSE);
  device.native.device.setOnline(true);

  const { listSent } = await startOutbox(device);

  await waitFor(() => expect(listSent()).toMatchObject([{ attachmentIds: [ATTACHMENT.id] }]));
  expect(upload).toHaveBeenCalledWith(expect.objectContaining({ file: keptFile }));
});

it('deletes its copy of a file once it is sent', async () => {
  const { enqueue, native } = await startOutbox();
  jest.spyOn(native.files, 'upload').mockResolvedValue(UPLOAD_RESPONSE);

  await enqueue({ files: [{ file: FILE }] });
  await advanceTime(0);

  expect(native.device.keptFiles).toEqual([]);
});

it("does not send one member's queue after another signs in", async () => {
  const native = createOfflineDevice();
  const firstRun = await startOutbox({ native });
  await firstRun.enqueue({ body: 'Privado' });
  firstRun.stopApp();
  native.device.setOnline(true);

  const { listSent } = await startOutbox({ native, session: createSession('agent') });
  await advanceTime(MAX_RETRY_DELAY_MS);

  expect(listSent()).toEqual([]);
});

it('keeps a refused item with its reason and sends the next', async () => {
  const refusal = createErrorResponse(422, 'validation_failed', { body: 'too_long' });
  const { enqueue, listSent } = await startOutbox({
    handlers: { 'POST /messages': failOnce(refusal) },
  });

  await enqueue({ body: 'uno' });
  await enqueue({ body: 'dos' });
  await advanceTime(MAX_RETRY_DELAY_MS);

  expect(getOutboxItems()).toMatchObject([{ body: 'uno', errorCode: 'too_long' }]);
  expect(listSent()).toHaveLength(2);
});

it('sends a refused item again on request', async () => {
  const { enqueue, retryAll } = await startOutbox({
    handlers: { 'POST /messages': failOnce(createErrorResponse(403, 'forbidden')) },
  });
  await enqueue({ body: 'uno' });
  await advanceTime(0);

  await retryAll();
  await advanceTime(0);

  expect(getOutboxItems()).toEqual([]);
});

it('stops repeating an item that the server keeps failing on', async () => {
  const { enqueue } = await startOutbox({
    handlers: { 'POST /messages': createErrorResponse(500, 'internal_error') },
  });

  await enqueue({ body: 'uno' });
  await advanceTime(10 * MAX_RETRY_DELAY_MS);

  expect(getOutboxItems()).toMatchObject([{ errorCode: 'internal_error' }]);
});

it('reports a refusal in a toast when its conversation is not on screen', async () => {
  const { enqueue } = await startOutbox({
    handlers: { 'POST /messages': createErrorResponse(403, 'forbidden') },
  });

  await enqueue({ body: 'uno' });
  await advanceTime(0);

  expect(screen.getByText('Un mensaje no se pudo enviar.')).toBeOnTheScreen();
});

it('refuses an item whose file is gone', async () => {
  const { enqueue, native } = await startOutbox();
  jest.spyOn(native.files, 'upload').mockRejectedValue(new NativeError('file_missing', 'No file'));

  await enqueue({ files: [{ file: FILE }] });
  await advanceTime(0);

  expect(getOutboxItems()).toMatchObject([{ errorCode: 'file_missing' }]);
});

it("does not hold one chat's text behind another chat's upload", async () => {
  const { enqueue, native, listSent } = await startOutbox();
  jest.spyOn(native.files, 'upload').mockReturnValue(new Promise(() => undefined));

  await enqueue({ files: [{ file: FILE }] });
  await enqueue({ conversationId: createId(), body: 'Hola' });
  await advanceTime(0);

  expect(listSent()).toMatchObject([{ body: 'Hola' }]);
});

it('aborts the upload of a discarded item', async () => {
  const { enqueue, discardAll, native } = await startOutbox();
  const upload = jest.spyOn(native.files, 'upload').mockReturnValue(new Promise(() => undefined));
  await enqueue({ files: [{ file: FILE }] });
  await advanceTime(0);

  await discardAll();

  expect(upload.mock.calls[0]?.[0].signal?.aborted).toBe(true);
});
