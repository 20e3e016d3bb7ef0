import { convertToTemplateName, templateFormSchema } from './templateForm';
import { createVariableName } from './variables';

it("converts a title to Meta's name format", () => {
  expect(convertToTemplateName('¡Promo año nuevo, 2x1!')).toBe('promo_anio_nuevo_2x1');
});

it('requires an example for each variable', () => {
  const { error } = templateFormSchema.safeParse({
    name: 'Cita',
    category: 'utility',
    body: 'Hola {{name}}, ven el {{date}} por favor.',
    examples: { name: 'Ana' },
    headerFile: null,
  });

  expect(error?.issues.map(issue => issue.path)).toEqual([['examples', 'date']]);
});

it('names a new variable after the ones in use', () => {
  expect(createVariableName('Tu {{dato1}} y tu {{dato2}}')).toBe('dato3');
});
