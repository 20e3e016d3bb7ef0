// Embedded Signup reports its result in two parts and in either order: the code through the
// FB.login callback, and the account through a window message. The code is valid for 30 seconds.

const ACCOUNT_MESSAGE_TIMEOUT_MS = 5000;

const form = document.getElementById('signup');
const startButton = document.getElementById('start');
const options = JSON.parse(form.dataset.options);
const metaDomain = new URL(options.dialogUrl).hostname.replace(/^www\./, '');
let isSubmitted = false;

function submitResult() {
  if (!isSubmitted) {
    isSubmitted = true;
    startButton.disabled = true;
    form.submit();
  }
}

function handleLogin({ authResponse }) {
  form.elements.code.value = authResponse?.code ?? '';
  const needsAccount = form.elements.code.value && !form.elements.event.value;
  setTimeout(submitResult, needsAccount ? ACCOUNT_MESSAGE_TIMEOUT_MS : 0);
}

window.addEventListener('message', ({ origin, data }) => {
  const isFromMeta = `.${origin.replace(/^https?:\/\/|:\d+$/g, '')}`.endsWith(`.${metaDomain}`);
  if (!isFromMeta || typeof data !== 'string' || !data.includes('"WA_EMBEDDED_SIGNUP"')) return;
  const session = JSON.parse(data);
  if (!session.event.startsWith('FINISH')) return;
  form.elements.event.value = session.event;
  form.elements.business_account_id.value = session.data.waba_id ?? '';
  form.elements.phone_number_id.value = session.data.phone_number_id ?? '';
  if (form.elements.code.value) submitResult();
});

window.fbAsyncInit = () => {
  window.FB.init({ appId: options.appId, version: options.graphVersion });
  startButton.disabled = false;
};

startButton.addEventListener('click', () => {
  const feature = options.keepsBusinessApp && { featureType: 'whatsapp_business_app_onboarding' };
  window.FB.login(handleLogin, {
    config_id: options.configId,
    response_type: 'code',
    override_default_response_type: true,
    extras: { version: 'v4', ...feature },
  });
});
