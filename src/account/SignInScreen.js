import { zodResolver } from '@hookform/resolvers/zod';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  currentPasswordSchema,
  displayNameSchema,
  emailSchema,
  newPasswordSchema,
} from '../../functions/domain/account.js';
import { useServices } from '../core/ServicesContext.js';
import { useAsyncAction } from '../core/useAsyncAction.js';
import Button from '../ui/Button.js';
import Screen from '../ui/Screen.js';
import SegmentedControl from '../ui/SegmentedControl.js';
import { useUnsavedInputGuard } from '../ui/useUnsavedInputGuard.js';
import AccountIntro from './components/AccountIntro.js';
import DisplayNameField from './components/DisplayNameField.js';
import EmailField from './components/EmailField.js';
import PasswordField from './components/PasswordField.js';
import SubmitFooter from './components/SubmitFooter.js';
import { useSession } from './hooks/useSession.js';

const signInResolver = zodResolver(
  z.object({ email: emailSchema, password: currentPasswordSchema }),
);
const signUpResolver = zodResolver(
  z.object({ displayName: displayNameSchema, email: emailSchema, password: newPasswordSchema }),
);

/** Closes the screen when a session begins, and then runs the action that led the guest here. */
function useCompletionOnSignIn(navigation, isSignedIn) {
  const { deferredActionStore } = useServices();
  const isFocused = useIsFocused();
  const [deferredAction] = useState(() => deferredActionStore.getState().action);

  useEffect(() => deferredActionStore.setState({ action: null }), [deferredActionStore]);

  useEffect(() => {
    if (!isSignedIn || !isFocused) return;
    navigation.goBack();
    deferredAction?.();
  }, [isSignedIn, isFocused, navigation, deferredAction]);
}

/** Sign-in and sign-up. The route parameter `isSignUp` selects the second. */
export default function SignInScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { accountService } = useServices();
  const [isSignUp, setIsSignUp] = useState(route.params?.isSignUp ?? false);
  const { control, clearErrors, formState, getValues, handleSubmit, setFocus } = useForm({
    resolver: isSignUp ? signUpResolver : signInResolver,
    defaultValues: { displayName: '', email: '', password: '' },
  });
  const signIn = useAsyncAction(accountService.signIn);
  const signUp = useAsyncAction(accountService.signUp);
  const isSignedIn = useSession().status === 'signedIn';
  useUnsavedInputGuard(formState.isDirty && isSignUp && !isSignedIn);
  useCompletionOnSignIn(navigation, isSignedIn);

  const { error, isPending, runAction } = isSignUp ? signUp : signIn;
  const submitForm = handleSubmit((values) => isPending || runAction(values));
  const title = isSignUp ? t('account.signUp') : t('account.signIn');

  function switchMode(isSignUpSelected) {
    clearErrors();
    setIsSignUp(isSignUpSelected);
  }

  return (
    <Screen
      title={title}
      footer={
        <SubmitFooter label={title} error={error} isLoading={isPending} onPress={submitForm} />
      }
    >
      <AccountIntro />
      <SegmentedControl
        label={t('account.title')}
        options={[
          { value: false, label: t('account.existingAccount') },
          { value: true, label: t('account.newAccount') },
        ]}
        value={isSignUp}
        isDisabled={isPending}
        onChange={switchMode}
      />
      {isSignUp && (
        <DisplayNameField
          control={control}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('email')}
        />
      )}
      <EmailField
        control={control}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        isNew={isSignUp}
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      {isSignUp ? (
        <Button
          variant="text"
          label={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
      ) : (
        <Button
          variant="text"
          label={t('account.reset.open')}
          onPress={() => navigation.navigate('ResetPassword', { email: getValues('email') })}
        />
      )}
    </Screen>
  );
}
