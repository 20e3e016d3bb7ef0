import { pressButton } from '@test/controls';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createAttachment, createChatMessage, MEGABYTE, renderChat } from '@test/chat';
import { usePlaybackStore } from '@/chat/voice/playback';

// A toast disappears after a time.
beforeEach(() => jest.useFakeTimers());

describe('attachments', () => {
  async function pickFile(mimeType: string, sizeBytes: number) {
    const { native } = await renderChat();
    native.device.filesToPick.push({ uri: 'file:///tmp/1', name: 'archivo', mimeType, sizeBytes });
    await pressButton('Adjuntar y más');
    await pressButton(/Documento/);
  }

  it('refuses a file over 25 MB before uploading', async () => {
    await pickFile('application/pdf', 26 * MEGABYTE);

    expect(await screen.findByText(/Pesa 26 MB y el máximo es 25 MB/)).toBeOnTheScreen();
  });

  it("explains the channel's own size limit before sending", async () => {
    await pickFile('image/jpeg', 6 * MEGABYTE);

    expect(await screen.findByText(/WhatsApp recibe hasta 5 MB/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Enviar' })).toBeDisabled();
  });

  it('shares the downloaded file', async () => {
    const { native } = await renderChat({
      messages: [createChatMessage({ attachments: [createAttachment()] })],
    });
    fireEvent(screen.getByText('Catálogo.pdf'), 'longPress');

    await pressButton('Compartir');

    await waitFor(() =>
      expect(native.device.sharedFiles).toMatchObject([{ uri: 'file:///cache/Catálogo.pdf' }]),
    );
  });

  it('shows an error when the storage permission is denied', async () => {
    const { native } = await renderChat({
      messages: [createChatMessage({ attachments: [createAttachment()] })],
    });
    native.device.setPermission('storage', 'blocked');
    fireEvent(screen.getByText('Catálogo.pdf'), 'longPress');

    await pressButton('Descargar');

    expect(await screen.findByText(/falta el permiso de almacenamiento/)).toBeOnTheScreen();
  });
});

describe('voice notes', () => {
  const voiceNote = createAttachment({
    kind: 'voice',
    mimeType: 'audio/ogg',
    hasPreview: true,
    durationSec: 8,
    waveform: [10, 100],
  });
  const messages = [createChatMessage({ body: '', attachments: [voiceNote] })];

  beforeEach(() => usePlaybackStore.setState(usePlaybackStore.getInitialState()));

  it('shows the duration', async () => {
    await renderChat({ messages });

    expect(screen.getByText(/^0:08/)).toBeOnTheScreen();
  });

  it('plays the AAC version of an Ogg voice note', async () => {
    const { native } = await renderChat({ messages });
    const download = jest.spyOn(native.files, 'download');
    const play = jest.spyOn(native.player, 'play');

    await pressButton('Reproducir');

    expect(download.mock.calls[0]?.[0].url).toContain(`/attachments/${voiceNote.id}/preview`);
    expect(play).toHaveBeenCalledWith(expect.stringMatching(/\.m4a$/), expect.anything());
  });

  it('seeks to the tapped position of the waveform', async () => {
    const { native } = await renderChat({ messages });
    const seek = jest.spyOn(native.player, 'seek');
    fireEvent(screen.getByLabelText('Posición del audio'), 'layout', {
      nativeEvent: { layout: { width: 200 } },
    });

    await act(async () =>
      fireGestureHandler(getByGestureTestId('seek-tap'), [{ state: State.ACTIVE, x: 50 }]),
    );

    await waitFor(() => expect(seek).toHaveBeenCalledWith(2000));
  });

  it('lets a screen reader advance five seconds', async () => {
    const { native } = await renderChat({ messages });
    const seek = jest.spyOn(native.player, 'seek');
    await pressButton('Reproducir');

    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(seek).toHaveBeenCalledWith(5000);
  });

  it('cycles the speed through 1.5, 2 and 1 while playing', async () => {
    const { native } = await renderChat({ messages });
    await pressButton('Reproducir');
    const setSpeed = jest.spyOn(native.player, 'setSpeed').mockClear();

    await pressButton('Velocidad 1×');
    await pressButton('Velocidad 1,5×');
    await pressButton('Velocidad 2×');

    expect(setSpeed.mock.calls).toEqual([[1.5], [2], [1]]);
  });

  it('plays at the speed that was chosen beforehand', async () => {
    const { native } = await renderChat({ messages });
    await pressButton('Velocidad 1×');
    const setSpeed = jest.spyOn(native.player, 'setSpeed').mockClear();

    await pressButton('Reproducir');

    expect(setSpeed.mock.calls).toEqual([[1.5]]);
  });

  it('offers the settings instead of recording when the microphone is denied', async () => {
    const { native } = await renderChat();
    native.device.setPermission('microphone', 'blocked');
    const start = jest.spyOn(native.recorder, 'start');
    const openSettings = jest.spyOn(native.permissions, 'openSettings');

    fireEvent(screen.getByLabelText('Grabar nota de voz'), 'accessibilityAction');
    await userEvent.press(await screen.findByRole('button', { name: 'Abrir ajustes' }));

    expect(openSettings).toHaveBeenCalled();
    expect(start).not.toHaveBeenCalled();
  });
});
