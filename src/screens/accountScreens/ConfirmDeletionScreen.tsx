import {routes} from '@hallkeep/contract';
import {Card, Text} from '../../components/common';
import {CodeField, FormProvider, SubmitButton} from '../../components/fields';
import {ScrollPage} from '../../components/pages';
import {ResendCodeButton} from '../../components/ResendCodeButton';
import type {ScreenProps} from '../../navigator/navigation';
import {useAppDispatch, useUser} from '../../store/hooks';
import {useWrite} from '../../store/queries';
import {signOut} from '../../store/signOut';
import {useForm} from '../../utils/forms/useForm';

export function ConfirmDeletionScreen({
  route,
}: ScreenProps<{waitSeconds: number}>) {
  const dispatch = useAppDispatch();
  const user = useUser();
  const requestCode = useWrite(routes.requestDeletionCode);
  const deleteAccount = useWrite(routes.deleteAccount);
  const form = useForm({
    schema: routes.deleteAccount.body,
    onSubmit: body => deleteAccount({body}),
    onSaved: () => dispatch(signOut()),
    done: 'Your account is deleted',
  });

  return (
    <ScrollPage title="Check your mail">
      <FormProvider form={form}>
        <Card className="gap-4 p-4">
          <Text tone="muted" className="text-center">
            Enter the code sent to {user?.email} to delete your account for
            good.
          </Text>
          <CodeField name="code" autoSubmit={false} />
          <SubmitButton look="danger" label="Delete my account" />
        </Card>
      </FormProvider>
      <ResendCodeButton
        waitSeconds={route.params.waitSeconds}
        onResend={() => requestCode({})}
      />
    </ScrollPage>
  );
}
