import {routes} from '@hallkeep/contract';
import type {Import} from '@hallkeep/contract';
import {DeleteButton} from '../../components/common';
import {ImportRow} from '../../components/imports/ImportCard';
import {ImportColumnsSection} from '../../components/imports/ImportColumnsSection';
import {ImportCountsCard} from '../../components/imports/ImportCountsCard';
import {ImportFooter} from '../../components/imports/ImportFooter';
import {ImportQuestionsCard} from '../../components/imports/ImportQuestionsCard';
import {ImportRowsSections} from '../../components/imports/ImportRowsSections';
import {useUpdateImport} from '../../components/imports/useUpdateImport';
import type {ImportOptions} from '../../components/imports/useUpdateImport';
import {RecordPage} from '../../components/pages';
import type {ScreenProps} from '../../navigator/navigation';
import {useRead, useWrite} from '../../store/queries';
import {useTask} from '../../utils/feedback/useTask';

export function ImportScreen({route}: ScreenProps<{id: string}>) {
  const reading = useRead(routes.getImport, route.params);
  const updateImport = useUpdateImport();
  const discardImport = useWrite(routes.discardImport);
  const {run, isBusy} = useTask();

  function renderImport(fileImport: Import) {
    const isPreview = fileImport.status === 'preview';
    const changeOptions = (options: ImportOptions) =>
      run(() => updateImport(fileImport, options).then(reading.refresh));
    return (
      <>
        <ImportRow item={fileImport} />
        {isPreview && (
          <ImportQuestionsCard
            fileImport={fileImport}
            onChange={changeOptions}
          />
        )}
        {!fileImport.blocker && (
          <>
            <ImportCountsCard fileImport={fileImport} />
            <ImportRowsSections fileImport={fileImport} />
          </>
        )}
        {isPreview && (
          <>
            <ImportColumnsSection
              fileImport={fileImport}
              onChange={changeOptions}
            />
            <DeleteButton
              label="Discard"
              confirm={{
                title: 'Discard this file?',
                message: 'Nothing from it has been saved.',
              }}
              onDelete={() => discardImport(route.params)}
            />
          </>
        )}
      </>
    );
  }

  return (
    <RecordPage
      title="Import"
      reading={reading}
      footer={
        reading.data && (
          <ImportFooter fileImport={reading.data} isUpdating={isBusy} />
        )
      }>
      {renderImport}
    </RecordPage>
  );
}
