import {useEffect, useState} from 'react';
import type {PropsWithChildren} from 'react';
import type {AnyObjectSchema, InferType} from 'yup';
import type {BillingRunResult} from '@hallkeep/contract';
import type {CallOptions} from '../../api/Api';
import {useStack} from '../../navigator/navigation';
import type {FormOptions} from '../../utils/forms/useForm';
import {PeriodField} from '../billing/PeriodField';
import {Card} from '../common';
import {DateField} from '../fields';
import {FormPage} from '../pages';
import {RunPreviewSheet} from './RunPreviewSheet';

interface Props<Schema extends AnyObjectSchema>
  extends
    Pick<FormOptions<Schema, unknown>, 'schema' | 'initial'>,
    PropsWithChildren {
  title: string;
  periodHint: string;
  createRun(
    input: {body: InferType<Schema>} & CallOptions,
  ): Promise<BillingRunResult>;
}

/** The form of any billing run: submitting previews it, and confirming the preview stores it. */
export function RunFormPage<Schema extends AnyObjectSchema>({
  periodHint,
  createRun,
  children,
  ...form
}: Props<Schema>) {
  const stack = useStack();
  const [pendingRun, setPendingRun] = useState<{
    body: InferType<Schema>;
    preview: BillingRunResult;
  }>();
  const [createdRunId, setCreatedRunId] = useState<string>();

  // Leaves only after the render that disables DiscardGuard.
  useEffect(() => {
    if (createdRunId) {
      stack.replace('BillingRun', {id: createdRunId});
    }
  }, [stack, createdRunId]);

  async function previewRun(body: InferType<Schema>) {
    // A preview stores nothing, so it must not use up the run's idempotency key.
    const preview = await createRun({
      body: {...body, preview: true},
      idempotencyKey: undefined,
    });
    return {body, preview};
  }

  return (
    <>
      <FormPage
        {...form}
        submitLabel="Preview"
        isSaved={Boolean(createdRunId)}
        onSubmit={previewRun}
        onSaved={setPendingRun}>
        <Card>{children}</Card>
        <Card>
          <PeriodField hint={periodHint} />
          <DateField name="dueDate" label="Due date" />
        </Card>
      </FormPage>
      {pendingRun && (
        <RunPreviewSheet
          preview={pendingRun.preview}
          onConfirm={() => createRun({body: pendingRun.body})}
          onCreated={run => setCreatedRunId(run.id)}
          onClose={() => setPendingRun(undefined)}
        />
      )}
    </>
  );
}
