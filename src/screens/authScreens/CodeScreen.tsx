import {View} from 'react-native';
import {routes} from '@hallkeep/contract';
import {Button} from '../../components/common';
import {CodeField, FormProvider, SubmitButton} from '../../components/fields';
import {ResendCodeButton} from '../../components/ResendCodeButton';
import {WelcomePage} from '../../components/WelcomePage';
import {useStack} from '../../navigator/navigation';
import type {ScreenProps} from '../../navigator/navigation';
import {callServer} from '../../store/callServer';
import {useAppDispatch} from '../../store/hooks';
import {useWrite} from '../../store/queries';
import {signedIn} from '../../store/slices/sessionSlice';
import {useForm} from '../../utils/forms/useForm';

export function CodeScreen({
  route,
}: ScreenProps<{email: string; waitSeconds: number}>) {
  const {email, waitSeconds} = route.params;
  const stack = useStack();
  const dispatch = useAppDispatch();
  const requestCode = useWrite(routes.requestCode);
  const form = useForm({
    schema: routes.verifyCode.body,
    initial: {email},
    onSubmit: ({code}) => dispatch(callServer(api => api.signIn(email, code))),
    onSaved: user => dispatch(signedIn(user)),
  });

  return (
    <WelcomePage
      heading="Check your mail"
      lead={`Enter the code sent to ${email}.`}>
      <FormProvider form={form}>
        <CodeField name="code" />
        <SubmitButton label="Sign in" />
      </FormProvider>
      <View>
        <ResendCodeButton
          waitSeconds={waitSeconds}
          onResend={() => requestCode({body: {email}})}
        />
        <Button
          look="link"
          label="Use another address"
          onPress={stack.goBack}
        />
      </View>
    </WelcomePage>
  );
}
