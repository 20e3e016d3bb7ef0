import { fireEvent, screen } from '@testing-library/react-native';
import type { Campaign } from '@/api/generated';
import { createChannel, createId } from '@test/factories';
import { createErrorResponse, createPage } from '@test/fakeApi';
import { renderRoute } from '@test/render';
import { campaignsRoutes } from './routes';

const channel = createChannel({
  kind: 'telegram',
  rules: {
    maxTextLength: 4096,
    countsTextBytes: false,
    maxCaptionLength: 1024,
    maxAttachments: 1,
    media: [],
    supportsTemplates: false,
    reportsDelivery: false,
    canStartConversation: false,
  },
});

const campaign: Campaign = {
  id: createId(),
  name: 'Promo de febrero',
  channelId: channel.id,
  channelKind: channel.kind,
  segmentTags: [],
  subject: '',
  template: 'Hola {{name}}',
  templateId: null,
  templateValues: {},
  fallbackName: '',
  attachmentId: null,
  attachment: null,
  dailyLimit: null,
  scheduledAt: null,
  status: 'sending',
  holdReason: null,
  sendsAt: null,
  startedAt: '2027-02-09T14:00:00Z',
  finishedAt: null,
  counts: { pending: 5, sent: 40, delivered: 0, replied: 9, failed: 1, excluded: 2 },
};

function renderDetail(overrides: Partial<Campaign> = {}) {
  const path = `/campaigns/${campaign.id}`;
  return renderRoute(campaignsRoutes, 'CampaignDetail', {
    params: { campaignId: campaign.id },
    handlers: {
      'GET /channels': createPage([channel]),
      [`GET ${path}`]: { ...campaign, ...overrides },
      [`GET ${path}/sales`]: { ...createPage([]), dealCount: 0, amountCOP: 0 },
      [`POST ${path}/pause`]: { ...campaign, status: 'paused' },
    },
  });
}

it('says that the channel reports no delivery instead of showing zero', async () => {
  renderDetail();

  expect(await screen.findByText('Telegram no informa si el mensaje llegó.')).toBeVisible();
  expect(screen.queryByLabelText('Entregados: 0')).toBeNull();
});

it('offers to resume after pausing', async () => {
  const { api } = renderDetail();
  const pauseButton = await screen.findByRole('button', { name: 'Pausar envío' });
  // A poll must not answer with the earlier status.
  api.setHandler(`GET /campaigns/${campaign.id}`, () => new Promise(() => {}));

  fireEvent.press(pauseButton);

  expect(await screen.findByRole('button', { name: 'Reanudar envío' })).toBeVisible();
});

it('explains a hold for the legal hours', async () => {
  renderDetail({ holdReason: 'sending_hours', sendsAt: '2020-02-11T12:00:00Z' });

  expect(
    await screen.findByText(/La ley no permite enviar a esta hora\. Sigue el mar/),
  ).toBeVisible();
});

it('says that a deleted campaign no longer exists', async () => {
  renderRoute(campaignsRoutes, 'CampaignDetail', {
    params: { campaignId: campaign.id },
    handlers: { [`GET /campaigns/${campaign.id}`]: createErrorResponse(404, 'not_found') },
  });

  expect(await screen.findByText('Esta campaña ya no existe')).toBeVisible();
});
