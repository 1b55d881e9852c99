import {personNouns, routes} from '@hallkeep/contract';
import {CodeCard} from '../../components/CodeCard';
import {ActionButton, EmptyState, Notice} from '../../components/common';
import {RecordPage} from '../../components/pages';
import {useWorkspace} from '../../providers/workspaceContext';
import {useRead, useWrite} from '../../store/queries';

const formatJoinCode = (code: string) => `${code.slice(0, 5)}-${code.slice(5)}`;

export function JoinCodeScreen() {
  const {name, module, can} = useWorkspace();
  const createCode = useWrite(routes.createJoinCode);
  const deleteCode = useWrite(routes.deleteJoinCode);
  const canEdit = can('settings:full');
  const noun = personNouns[module];
  const effect =
    module === 'business'
      ? `Anyone with the code becomes a ${noun} at once.`
      : `Anyone with the code can apply to be a ${noun}. They see nothing until you approve them.`;

  return (
    <RecordPage title="Join code" reading={useRead(routes.getJoinCode, {})}>
      {({code}) =>
        code ? (
          <>
            <CodeCard
              label={`Code for ${name}`}
              code={formatJoinCode(code)}
              shareMessage={`Join ${name} on Hallkeep with this code:`}
            />
            <Notice message={effect} />
            {canEdit && (
              <>
                <ActionButton
                  label="Replace the code"
                  look="outline"
                  confirm={{
                    title: 'Replace the code?',
                    message: 'The present code stops working.',
                  }}
                  done="Code replaced"
                  onPress={() => createCode({})}
                />
                <ActionButton
                  label="Turn off"
                  look="danger"
                  confirm={{
                    title: 'Turn the code off?',
                    message:
                      'People who have already joined keep their access.',
                  }}
                  onPress={() => deleteCode({})}
                />
              </>
            )}
          </>
        ) : (
          <>
            <EmptyState
              icon="key-variant"
              title="The join code is off"
              message={canEdit ? effect : 'An owner can turn it on.'}
            />
            {canEdit && (
              <ActionButton label="Turn on" onPress={() => createCode({})} />
            )}
          </>
        )
      }
    </RecordPage>
  );
}
