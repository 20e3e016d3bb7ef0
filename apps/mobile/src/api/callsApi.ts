import type { Files } from '@/native';

import { api } from './client';
import type { Call, CallSettingsUpdate } from './generated';
import { zCallDetail, zCallPage, zCallSettings } from './generated/zod.gen';
import { downloadFile } from './transfers';

export const callsApi = {
  list: (outcome: Call['outcome'] | undefined, cursor: string | undefined) =>
    api.get('/calls', zCallPage, { params: { outcome, cursor } }),
  get: (callId: string) => api.get(`/calls/${callId}`, zCallDetail),
  getSettings: () => api.get('/calls/settings', zCallSettings),
  updateSettings: (changes: CallSettingsUpdate) =>
    api.patch('/calls/settings', changes, zCallSettings),
  downloadVoiceSample(files: Files, voice: string, greeting: string) {
    const query = `voice=${encodeURIComponent(voice)}&greeting=${encodeURIComponent(greeting)}`;
    return downloadFile(files, `/calls/voice-sample?${query}`, {
      name: 'voz.wav',
      mimeType: 'audio/wav',
    });
  },
};
