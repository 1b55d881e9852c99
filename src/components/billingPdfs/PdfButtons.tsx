import {formatNameList} from '@hallkeep/contract';
import {useWorkspace} from '../../providers/workspaceContext';
import {toast} from '../../utils/feedback/toast';
import {ActionButton, ButtonRow} from '../common';

interface Props {
  noun: 'invoice' | 'receipt' | 'statement';
  onDownload(): Promise<unknown>;
  /** False if the document cannot be mailed. */
  onMail: (() => Promise<{recipients: string[]}>) | false;
}

export function PdfButtons({noun, onDownload, onMail}: Props) {
  const {can, module} = useWorkspace();
  const addressees =
    module === 'property' ? 'the residents who were billed' : 'the member';
  return (
    <ButtonRow>
      <ActionButton
        pill
        look="outline"
        label="Download PDF"
        onPress={onDownload}
      />
      {onMail && can('invoices:work') && (
        <ActionButton
          pill
          look="outline"
          label={`Mail ${noun}`}
          confirm={{
            title: `Mail this ${noun}?`,
            message: `It goes by e-mail to ${addressees}, as a PDF.`,
          }}
          onPress={async () => {
            const {recipients} = await onMail();
            toast.done(`On its way to ${formatNameList(recipients)}`);
          }}
        />
      )}
    </ButtonRow>
  );
}
