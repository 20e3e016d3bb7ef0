import {
  fillPlaceholders,
  findShortcutQuery,
  insertQuickReply,
  searchQuickReplies,
} from './shortcuts';

it.each([
  ['/', ''],
  ['Claro /pag', 'pag'],
  ['el 18/02', null],
  ['/pagos listo', null],
])('reads the shortcut typed in "%s" as %j', (text, expected) => {
  expect(findShortcutQuery(text)).toBe(expected);
});

it('replaces only the typed shortcut', () => {
  expect(insertQuickReply('Claro. /pag', 'Son $1 y $2')).toBe('Claro. Son $1 y $2');
});

it('lists shortcut matches before text matches', () => {
  const replies = [
    { id: '1', shortcut: 'gracias', body: 'El envío sale hoy' },
    { id: '2', shortcut: 'envio', body: 'Vale $ 7.000' },
    { id: '3', shortcut: 'pagos', body: 'Nequi' },
  ];

  expect(searchQuickReplies(replies, 'enví').map(reply => reply.id)).toEqual(['2', '1']);
});

it('renders a missing value empty', () => {
  expect(fillPlaceholders('Hola {{name}}, bienvenido', new Map())).toBe('Hola, bienvenido');
});

it('does not read a value as a placeholder', () => {
  const values = new Map([
    ['name', '{{business}}'],
    ['business', 'La Espiga'],
  ]);

  expect(fillPlaceholders('{{name}}', values)).toBe('{{business}}');
});
