import {routes} from '@hallkeep/contract';
import type {Incident} from '@hallkeep/contract';
import {useWrite} from '../../store/queries';
import {Section, SheetButton, Text} from '../common';
import {CheckField, TextField} from '../fields';
import {FormSheet} from '../pages';
import {CommentCard} from './CommentCard';

interface Props {
  incident: Incident;
  canComment: boolean;
}

export function CommentsSection({incident, canComment}: Props) {
  const {id, comments, personName} = incident;
  const addComment = useWrite(routes.addIncidentComment, {keyByContent: true});
  const addButton = (
    <SheetButton look="link" label="Add comment">
      {close => (
        <FormSheet
          title="Add comment"
          schema={routes.addIncidentComment.body}
          onSubmit={body => addComment({id, body})}
          onClose={close}>
          <TextField name="text" label="Comment" multiline autoFocus />
          {!!personName && (
            <CheckField
              name="visibleToResident"
              label={`Show to ${personName}`}
              hint="Otherwise only the office sees it."
            />
          )}
        </FormSheet>
      )}
    </SheetButton>
  );
  return (
    <Section title="Comments" action={canComment && addButton}>
      {comments.map(comment => (
        <CommentCard key={comment.id} comment={comment} />
      ))}
      {comments.length === 0 && (
        <Text size={14} tone="muted">
          No comments yet.
        </Text>
      )}
    </Section>
  );
}
