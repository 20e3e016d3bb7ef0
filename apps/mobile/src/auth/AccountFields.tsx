import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/design';

interface AccountValues {
  displayName: string;
  email: string;
  password: string;
}

/** The keyboard and autofill props of a field that holds an account's email address. */
export const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoComplete: 'email',
  textContentType: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

/** The name, email and password of a new account. Requires a `FormProvider` ancestor. */
export function AccountFields({ onSubmit }: { onSubmit: () => void }) {
  const { t } = useTranslation('auth');
  const { control, setFocus } = useFormContext<AccountValues>();
  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label={t('signUp.displayName')}
        placeholder={t('signUp.displayNamePlaceholder')}
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('email')}
      />
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={control}
        name="email"
        label={t('email')}
        placeholder={t('emailPlaceholder')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        control={control}
        name="password"
        label={t('password')}
        hint={t('signUp.passwordHint')}
        secureTextEntry
        autoComplete="new-password"
        returnKeyType="go"
        onSubmitEditing={() => onSubmit()}
      />
    </>
  );
}
