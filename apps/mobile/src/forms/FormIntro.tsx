import { Column, Text } from '@/design';

interface FormIntroProps {
  title: string;
  message: string;
}

/** The large heading and the sentence that open a form. */
export function FormIntro({ title, message }: FormIntroProps) {
  return (
    <Column gap="xs">
      <Text variant="title" role="heading">
        {title}
      </Text>
      <Text variant="message" color="textMuted">
        {message}
      </Text>
    </Column>
  );
}
