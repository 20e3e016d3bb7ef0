import { createElement, renderMessage, TYPE_LABELS } from './transcript.js';

const POLL_INTERVAL_MS = 700;
const SAMPLE_TEXTS = {
  button: 'Sí, confirmo',
  ad: 'Hola, vi su anuncio y quiero más información',
  reaction: '👍',
  edit: 'Perdón, quise decir para el sábado',
  echo: 'Ya te lo aparto',
};
const FILE_TYPES = { image: 'image', audio: 'voice', video: 'video' };

const getElement = id => document.getElementById(id);
const state = { accounts: [], messages: [], chatKey: '' };

async function callApi(path, body) {
  const isForm = body instanceof FormData;
  const response = await fetch(`/simulator/accounts${path}`, {
    method: body ? 'POST' : 'GET',
    headers: isForm ? {} : { 'Content-Type': 'application/json' },
    body: isForm ? body : JSON.stringify(body),
  });
  if (!response.ok) {
    showNotice('El proveedor simulado rechazó la solicitud. Revisa el identificador del cliente.');
    throw new Error(`${path} returned HTTP ${response.status}`);
  }
  return response.json();
}

const showNotice = text => (getElement('notice').textContent = text);
const getKind = () => location.hash.slice(1) || 'whatsapp';
const getAccount = () => state.accounts.find(({ id }) => id === getElement('account').value);

async function showChannel(accountId) {
  const kind = getKind();
  for (const tab of document.querySelectorAll('[data-kind]')) {
    tab.ariaPressed = String(tab.dataset.kind === kind);
  }
  getElement('chat').hidden = kind === 'email';
  getElement('mail').hidden = kind !== 'email';
  if (kind === 'email') {
    getElement('mail').src = '/mail/';
    return;
  }
  state.accounts = (await callApi('')).items.filter(account => account.kind === kind);
  const options = state.accounts.map(
    ({ id, name }) => new Option(name, id, false, id === accountId),
  );
  getElement('account').replaceChildren(...options);
  showAccount();
}

function showAccount() {
  const account = getAccount();
  const credentials = {
    Token: account.token,
    'ID del número': account.kind === 'whatsapp' && account.id,
    'ID de la cuenta': account.kind === 'whatsapp' && account.businessAccountId,
    'Clave secreta de la app': account.kind !== 'telegram' && account.appSecret,
  };
  const rows = Object.entries(credentials)
    .filter(([, value]) => value)
    .flatMap(([name, value]) => [
      createElement('dt', {}, [name]),
      createElement('dd', {}, [value]),
    ]);
  getElement('credentials').replaceChildren(...rows);
  const buttons = Object.entries(TYPE_LABELS)
    .filter(([type]) => account.messageTypes.includes(type))
    .map(([type, label]) => createElement('button', { onclick: () => sendSample(type) }, [label]));
  getElement('samples').replaceChildren(...buttons);
}

async function refreshMessages() {
  const account = getAccount();
  if (!account || document.hidden) return;
  const customerId = encodeURIComponent(getElement('customer-id').value);
  const chatKey = `/${account.id}/messages?customerId=${customerId}`;
  const { items } = await callApi(chatKey);
  const list = getElement('messages');
  if (chatKey !== state.chatKey) list.replaceChildren();
  Object.assign(state, { chatKey, messages: items });
  getElement('empty').hidden = items.length > 0;

  const newMessages = items.slice(list.children.length);
  list.append(...newMessages.map(renderMessage));
  if (newMessages.length > 0) list.lastElementChild.scrollIntoView({ block: 'end' });
}

async function markRepliesRead() {
  const replies = state.messages.filter(({ status }) => status === 'delivered');
  for (const { id } of replies) {
    await callApi(`/${getAccount().id}/messages/${id}/status`, { status: 'read' });
  }
}

async function sendMessage(fields) {
  await markRepliesRead();
  const form = new FormData();
  form.set('customerId', getElement('customer-id').value);
  form.set('customerName', getElement('customer-name').value);
  Object.entries(fields).forEach(([name, value]) => form.set(name, value));
  const { webhookStatus } = await callApi(`/${getAccount().id}/messages`, form);
  const isAccepted = webhookStatus === 200 || getKind() === 'telegram';
  showNotice(isAccepted ? '' : 'El servidor de Alaorden no aceptó el mensaje.');
}

async function sendSample(type) {
  const fields = { type, text: SAMPLE_TEXTS[type] ?? '' };
  if (!['reaction', 'edit', 'delete'].includes(type)) return sendMessage(fields);
  const direction = type === 'reaction' ? 'out' : 'in';
  const target = state.messages.findLast(m => m.direction === direction && m.type === 'text');
  if (!target) return showNotice('Todavía no hay un mensaje de texto al cual aplicarlo.');
  return sendMessage({ ...fields, targetId: target.id });
}

getElement('composer').onsubmit = async event => {
  event.preventDefault();
  const text = getElement('text').value;
  getElement('text').value = '';
  await sendMessage({ text });
};
getElement('file').onchange = async ({ target }) => {
  const [file] = target.files;
  await sendMessage({ type: FILE_TYPES[file.type.split('/')[0]] ?? 'document', file });
  target.value = '';
};
getElement('account').onchange = showAccount;
getElement('create-account').onclick = async () => {
  const name = `Negocio ${state.accounts.length + 1}`;
  await showChannel((await callApi('', { kind: getKind(), name })).id);
};
getElement('revoke').onclick = async () => {
  await showChannel((await callApi(`/${getAccount().id}/revoke`, {})).id);
  showNotice('Token revocado: la próxima respuesta del negocio dejará el canal con error.');
};
for (const button of document.querySelectorAll('[data-fault]')) {
  button.onclick = async () => {
    await callApi(`/${getAccount().id}/faults`, { kind: button.dataset.fault });
    showNotice(`El próximo envío del negocio fallará: ${button.textContent}.`);
  };
}
for (const tab of document.querySelectorAll('[data-kind]')) {
  tab.onclick = () => (location.hash = tab.dataset.kind);
}
window.onhashchange = () => showChannel();

async function pollMessages() {
  try {
    await refreshMessages();
  } finally {
    setTimeout(pollMessages, POLL_INTERVAL_MS);
  }
}

await showChannel(new URLSearchParams(location.search).get('account'));
await pollMessages();
