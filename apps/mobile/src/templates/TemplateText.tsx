import { Text, type TextProps } from '@/design';
import { getVariableLabel } from './labels';
import { splitBody } from './variables';

export type TemplateValues = Record<string, string | undefined>;

interface TemplateTextProps extends TextProps {
  body: string;
  values?: TemplateValues;
}

/** A template's body. A variable shows its value or, without one, its label in brackets. */
export function TemplateText({ body, values = {}, ...textProps }: TemplateTextProps) {
  return (
    <Text {...textProps}>
      {splitBody(body).map(({ text, isVariable }, index) =>
        isVariable ? (
          <Text key={index} variant={textProps.variant} weight="semiBold" color="accent">
            {values[text]?.trim() || `[${getVariableLabel(text)}]`}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}
