import {routes} from '@hallkeep/contract';
import {Button} from '../../components/common';
import {FormProvider, SubmitButton, TextField} from '../../components/fields';
import {WelcomePage} from '../../components/WelcomePage';
import {useStack} from '../../navigator/navigation';
import {useWrite} from '../../store/queries';
import {useForm} from '../../utils/forms/useForm';

export function SignInScreen() {
  const stack = useStack();
  const requestCode = useWrite(routes.requestCode);
  const form = useForm({
    schema: routes.requestCode.body,
    async onSubmit(body) {
      const {retryAfterSeconds} = await requestCode({body});
      stack.navigate('Code', {...body, waitSeconds: retryAfterSeconds});
    },
  });
  const waitSeconds = form.failure?.retryAfterSeconds;
  const email = String(form.formik.values.email);

  return (
    <WelcomePage
      heading="Welcome to Hallkeep"
      lead="We’ll e-mail you a six-digit code.">
      <FormProvider form={form}>
        <TextField
          name="email"
          label="E-mail"
          kind="email"
          autoComplete="email"
          enterKeyHint="send"
          onSubmitEditing={form.formik.submitForm}
        />
        <SubmitButton label="Send code" />
      </FormProvider>
      {!!waitSeconds && (
        <Button
          look="link"
          label="I already have a code"
          onPress={() => stack.navigate('Code', {email, waitSeconds})}
        />
      )}
    </WelcomePage>
  );
}
