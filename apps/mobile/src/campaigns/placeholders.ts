export const PLACEHOLDERS = ['name', 'business'] as const;

export type Placeholder = (typeof PLACEHOLDERS)[number];

export interface TextPart {
  text: string;
  placeholder?: Placeholder;
}

export function formatPlaceholder(name: string): string {
  return `{{${name}}}`;
}

/** Splits `template` around its placeholders. An unknown placeholder stays plain text. */
export function splitPlaceholders(template: string): TextPart[] {
  return template.split(/(\{\{[^{}]*\}\})/).map(text => ({
    text,
    placeholder: PLACEHOLDERS.find(name => text.replace(/\s/g, '') === formatPlaceholder(name)),
  }));
}

export function usesName(template: string): boolean {
  return splitPlaceholders(template).some(part => part.placeholder === 'name');
}
