import {routes} from '@hallkeep/contract';
import {
  ActionButton,
  Card,
  Notice,
  Section,
  Text,
} from '../../components/common';
import {RecordPage} from '../../components/pages';
import {WorkspaceCard} from '../../components/workspaces/WorkspaceCard';
import {useStack} from '../../navigator/navigation';
import {useRead, useWrite} from '../../store/queries';

export function DeleteAccountScreen() {
  const stack = useStack();
  const reading = useRead(routes.getAccountDeletion, {});
  const requestCode = useWrite(routes.requestDeletionCode);
  const canDelete = reading.data?.soleOwnedWorkspaces.length === 0;

  async function sendCode() {
    const {retryAfterSeconds} = await requestCode({});
    stack.navigate('ConfirmDeletion', {waitSeconds: retryAfterSeconds});
  }

  return (
    <RecordPage
      title="Delete my account"
      reading={reading}
      footer={
        canDelete && (
          <ActionButton
            look="danger"
            label="Send code to confirm"
            onPress={sendCode}
          />
        )
      }>
      {({soleOwnedWorkspaces}) => (
        <>
          {!canDelete && (
            <Section title="Hand over first">
              <Notice
                tone="yellow"
                message="You are the only owner here. In Team and roles, make someone else an owner, then come back."
              />
              {soleOwnedWorkspaces.map(workspace => (
                <WorkspaceCard key={workspace.id} item={workspace} />
              ))}
            </Section>
          )}
          <Section title="What is deleted">
            <Card>
              <Text>
                Your sign-in address, your profile and your Inbox. You leave
                every workspace, and every device is signed out. This cannot be
                undone.
              </Text>
            </Card>
          </Section>
          <Section title="What stays">
            <Card>
              <Text>
                Each workspace keeps its own records, such as your contact
                details, invoices, votes and signatures. Its audit log keeps
                what you did, and who you were.
              </Text>
            </Card>
          </Section>
        </>
      )}
    </RecordPage>
  );
}
