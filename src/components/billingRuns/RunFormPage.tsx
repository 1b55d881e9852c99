import {useState} from 'react';
import type {PropsWithChildren} from 'react';
import type {AnyObjectSchema, InferType} from 'yup';
import type {BillingRunResult} from '@hallkeep/contract';
import type {CallOptions} from '../../api/Api';
import type {FormOptions} from '../../utils/forms/useForm';
import {PeriodField} from '../billing/PeriodField';
import {Card} from '../common';
import {DateField} from '../fields';
import {DiscardGuard, FormPage} from '../pages';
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
  const [pendingRun, setPendingRun] = useState<{
    body: InferType<Schema>;
    preview: BillingRunResult;
  }>();
  // FormPage treats a preview as a save, and stops guarding the form.
  const [hasUnconfirmedPreview, setUnconfirmedPreview] = useState(false);

  async function previewRun(body: InferType<Schema>) {
    // A preview stores nothing, so it must not use up the run's idempotency key.
    const preview = await createRun({
      body: {...body, preview: true},
      idempotencyKey: undefined,
    });
    setUnconfirmedPreview(preview.created > 0);
    return {body, preview};
  }

  async function confirmRun(body: InferType<Schema>) {
    const run = await createRun({body});
    setUnconfirmedPreview(false);
    return run;
  }

  return (
    <>
      <FormPage
        {...form}
        submitLabel="Preview"
        onSubmit={previewRun}
        onSaved={setPendingRun}>
        <Card>{children}</Card>
        <Card>
          <PeriodField hint={periodHint} />
          <DateField name="dueDate" label="Due date" />
        </Card>
      </FormPage>
      <DiscardGuard isDirty={hasUnconfirmedPreview} />
      {pendingRun && (
        <RunPreviewSheet
          preview={pendingRun.preview}
          onConfirm={() => confirmRun(pendingRun.body)}
          onClose={() => setPendingRun(undefined)}
        />
      )}
    </>
  );
}
