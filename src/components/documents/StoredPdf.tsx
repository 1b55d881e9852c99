import type {PropsWithChildren} from 'react';
import {useDevice} from '../../providers/deviceContext';
import {useAuthorizedSource} from '../../store/queries';
import {Notice} from '../common';

interface Props extends PropsWithChildren {
  url: string;
  page?: number;
}

/** A PDF fetched as the signed-in user. It fills its parent, beneath its children. */
export function StoredPdf({url, page, children}: Props) {
  const {PdfView} = useDevice();
  const {source, hasFailed, retry, onError} = useAuthorizedSource(url);
  if (hasFailed) {
    return (
      <Notice
        tone="yellow"
        message="The PDF did not load."
        action={{label: 'Retry', onPress: retry}}
      />
    );
  }
  return (
    source && (
      <>
        <PdfView source={source} page={page} onError={onError} />
        {children}
      </>
    )
  );
}
