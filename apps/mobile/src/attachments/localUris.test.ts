import { act, waitFor } from '@testing-library/react-native';
import { createAttachment } from '@test/chat';
import { createFakeNativeModules, renderHookWithProviders } from '@test/render';
import { useAttachmentUri } from './localUris';

it('returns a file that is on the device while offline', async () => {
  const native = createFakeNativeModules();
  const photo = createAttachment({ kind: 'image', hasPreview: true });
  const uri = 'file:///cache/preview.webp';
  jest
    .spyOn(native.files, 'download')
    .mockResolvedValue({ uri, name: 'preview.webp', mimeType: 'image/webp', sizeBytes: 1 });
  act(() => native.device.setOnline(false));

  const { result } = renderHookWithProviders(() => useAttachmentUri(photo, 'preview'), { native });

  await waitFor(() => expect(result.current.data).toBe(uri));
});
