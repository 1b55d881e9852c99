import {
  capitalise,
  mayApprove,
  needsApproval,
  personNouns,
  routes,
} from '@hallkeep/contract';
import {ArchiveButton, Avatar, Facts, RowCard} from '../../components/common';
import {RecordPage} from '../../components/pages';
import {AccessSection} from '../../components/people/AccessSection';
import {ApprovalButtons} from '../../components/people/ApprovalButtons';
import {CallButton} from '../../components/people/CallButton';
import {PersonActions} from '../../components/people/PersonActions';
import {personPill} from '../../components/people/PersonCard';
import {PersonSections} from '../../components/people/PersonSections';
import {useStack} from '../../navigator/navigation';
import type {ScreenProps} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {useRead, useWrite} from '../../store/queries';

export function PersonScreen({route}: ScreenProps<{id: string}>) {
  const stack = useStack();
  const workspace = useWorkspace();
  const {module, can, day} = workspace;
  const update = useWrite(routes.updatePerson);
  const reading = useRead(routes.getPerson, route.params);
  return (
    <RecordPage
      title={capitalise(personNouns[module])}
      reading={reading}
      sections={
        <PersonSections personId={route.params.id} person={reading.data} />
      }
      renderEnd={person => (
        <>
          <AccessSection person={person} />
          {can('people:work') && (
            <ArchiveButton
              record={person}
              update={update}
              effect="They leave your lists, any unit, and their access as a member. Upcoming bookings and sign-ups are cancelled. Their records stay."
            />
          )}
        </>
      )}
      onEdit={
        can('people:work') && (person => stack.navigate('PersonForm', {person}))
      }>
      {person => (
        <>
          <RowCard
            leading={<Avatar name={person.name} />}
            title={person.name}
            status={personPill(person)}
            trailing={
              person.phone && (
                <CallButton name={person.name} phone={person.phone} />
              )
            }>
            <Facts
              of={{
                Phone: person.phone,
                'E-mail': person.email,
                Joined: day(person.joinedAt),
                Left: person.leftAt && day(person.leftAt),
              }}
            />
            {needsApproval(person) && mayApprove(workspace) && (
              <ApprovalButtons person={person} />
            )}
            {!person.archived && <PersonActions person={person} />}
          </RowCard>
        </>
      )}
    </RecordPage>
  );
}
