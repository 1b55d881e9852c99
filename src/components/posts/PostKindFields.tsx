import {personNouns} from '@hallkeep/contract';
import type {MailAudience, PostDetail, PostKind} from '@hallkeep/contract';
import {useWorkspace} from '../../providers/workspaceContext';
import {useFormValue} from '../../utils/forms/useFormField';
import {Card} from '../common';
import type {Option} from '../common';
import {
  ChoiceField,
  InstantField,
  NumberField,
  RecordListField,
  unitSource,
} from '../fields';

function MailFields({post}: {post?: PostDetail}) {
  const {module, can} = useWorkspace();
  const audience = useFormValue<MailAudience>('mailAudience');
  const options: Option<MailAudience>[] = [
    {value: 'nobody', label: 'Nobody', hint: 'It appears on the wall only.'},
    {
      value: 'everyone',
      label: 'Everyone',
      hint: `Each active ${personNouns[module]} with an address gets their own copy.`,
    },
  ];
  if (can('units:read')) {
    options.push({
      value: 'units',
      label: 'Chosen units',
      hint: 'Only these units get the mail. Everyone sees it on the wall.',
    });
  }
  return (
    <Card>
      <ChoiceField
        name="mailAudience"
        label="Also mail it to"
        options={options}
      />
      {audience === 'units' && (
        <RecordListField
          name="mailUnitIds"
          label="Units"
          source={unitSource}
          initialSelection={post?.delivery?.units.map(({id, label}) => ({
            id,
            title: label,
          }))}
        />
      )}
    </Card>
  );
}

/** The fields of the post form that depend on the selected kind. */
export function PostKindFields({post}: {post?: PostDetail}) {
  const {can, today} = useWorkspace();
  const kind = useFormValue<PostKind>('kind');
  if (kind === 'announcement') {
    return <MailFields post={post} />;
  }
  if (kind !== 'event' || !can('activities:work')) {
    return null;
  }
  return (
    <Card>
      <NumberField name="capacity" label="Places" placeholder="No limit" />
      <InstantField
        optional
        name="regDeadline"
        label="Sign-up closes"
        placeholder="No deadline"
        min={today}
      />
    </Card>
  );
}
