// Renders a chat as the customer sees it.

export const TYPE_LABELS = {
  image: 'Foto',
  voice: 'Nota de voz',
  video: 'Video',
  document: 'Documento',
  sticker: 'Sticker',
  location: 'Ubicación',
  contact: 'Contacto',
  button: 'Botón',
  ad: 'Desde un anuncio',
  reaction: 'Reacción',
  edit: 'Editar el último',
  delete: 'Eliminar el último',
  echo: 'Respuesta desde otra app',
  unsupported: 'Tipo desconocido',
};
const MEDIA_TAGS = { image: 'img', audio: 'audio', video: 'video' };

export function createElement(tag, properties = {}, children = []) {
  const element = Object.assign(document.createElement(tag), properties);
  element.append(...children);
  return element;
}

function renderFile(file) {
  const tag = MEDIA_TAGS[file.mimeType.split('/')[0]];
  return tag
    ? createElement(tag, { src: file.url, alt: file.name, controls: true })
    : createElement('a', { href: file.url, download: file.name }, [file.name]);
}

export function renderMessage(message) {
  const time = new Date(message.sentAt).toLocaleTimeString('es-CO', { timeStyle: 'short' });
  const label = message.type === 'template' ? 'Plantilla' : TYPE_LABELS[message.type];
  const outcome = message.status === 'failed' && 'No entregado';
  return createElement('li', { className: message.direction }, [
    message.file ? renderFile(message.file) : '',
    createElement('p', {}, [message.text]),
    createElement('small', {}, [[label, outcome, time].filter(Boolean).join(' · ')]),
  ]);
}
