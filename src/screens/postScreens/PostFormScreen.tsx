import {postKinds, routes} from '@hallkeep/contract';
import type {PostDetail, PostKind} from '@hallkeep/contract';
import {Card} from '../../components/common';
import {
  ChoiceField,
  ImageField,
  InstantField,
  TextField,
} from '../../components/fields';
import {FormPage} from '../../components/pages';
import {PostKindFields} from '../../components/posts/PostKindFields';
import {getPostKindLabel, postLabels} from '../../constants/posts';
import {useStack} from '../../navigator/navigation';
import type {ScreenProps} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {useSave} from '../../store/queries';

const statusOptions = [
  {value: 'published', label: 'Published'},
  {value: 'draft', label: 'Draft', hint: 'Only the office sees a draft.'},
];

function getPublishLabel({
  status,
  kind,
  mailAudience,
}: Record<string, unknown>) {
  if (status === 'draft') {
    return 'Save draft';
  }
  return kind === 'announcement' && mailAudience !== 'nobody'
    ? 'Publish and mail'
    : 'Publish';
}

export function PostFormScreen({
  route,
}: ScreenProps<{post?: PostDetail; kind?: PostKind}>) {
  const {post, kind = 'wall'} = route.params;
  const stack = useStack();
  const {module} = useWorkspace();
  const savePost = useSave(routes.createPost, routes.updatePost, post);
  const isPublished = post?.status === 'published';
  const isEvent = (post?.kind ?? kind) === 'event';
  const noun = isEvent ? postLabels[module].event.toLowerCase() : 'post';
  const kindOptions = postKinds.map(value => ({
    value,
    label: getPostKindLabel(value, module),
  }));
  return (
    <FormPage
      title={`${post ? 'Edit' : 'New'} ${noun}`}
      submitLabel={isPublished ? 'Save' : getPublishLabel}
      schema={routes.createPost.body}
      initial={post ?? {kind, status: 'published', mailAudience: 'nobody'}}
      onSubmit={savePost}
      onSaved={post ? undefined : ({id}) => stack.replace('Post', {id})}
      done="Saved">
      <Card>
        {!post?.registeredCount && (
          <ChoiceField name="kind" label="Kind" options={kindOptions} />
        )}
        <TextField name="title" label="Title" autoFocus={!post} />
        <TextField name="body" label="Text" multiline />
      </Card>
      <Card>
        <InstantField optional name="eventAt" label="Date" placeholder="None" />
        <TextField name="venue" label="Venue" placeholder="Optional" />
      </Card>
      <PostKindFields post={post} />
      <Card>
        <ImageField name="imageUrl" label="Picture" />
      </Card>
      {!isPublished && (
        <Card>
          <ChoiceField name="status" label="Save as" options={statusOptions} />
        </Card>
      )}
    </FormPage>
  );
}
