import { i18n } from '.';

it('groups the thousands of a count', () => {
  expect(i18n.t('assistant:products.count', { count: 1250 })).toBe('1.250 productos');
});
