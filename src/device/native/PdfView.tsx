import {useEffect, useState} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import Pdf from 'react-native-pdf';
import type {PdfProps} from 'react-native-pdf';
import {palette} from '@hallkeep/contract';
import type {PdfViewProps} from '../Device';

const FIT_WIDTH = 0;
const FIT_BOTH = 2;

const renderSpinner = () => <ActivityIndicator color={palette.purple} />;

export function PdfView({source, page, onError}: PdfViewProps) {
  const [displayedPage, setDisplayedPage] = useState<number>();
  const [downloadPath, setDownloadPath] = useState<string>();

  // The library leaves its download in the cache directory, where it would outlast sign-out.
  useEffect(
    () => () => {
      if (downloadPath) {
        ReactNativeBlobUtil.fs.unlink(downloadPath).catch(() => {});
      }
    },
    [downloadPath],
  );

  const singlePageProps: Partial<PdfProps> = {
    singlePage: true,
    page,
    spacing: 0,
    // iOS rescales for a page of another size only when `fitPolicy` changes, and
    // clamps to the previous range. Both policies fill a parent of the page's shape.
    fitPolicy: displayedPage === page ? FIT_BOTH : FIT_WIDTH,
    minScale: 0.1,
    maxScale: 10,
    onPageChanged: pageNumber => setDisplayedPage(pageNumber),
  };

  return (
    <Pdf
      {...(page !== undefined && singlePageProps)}
      source={source}
      // The default, true, turns off TLS certificate validation.
      trustAllCerts={false}
      onLoadComplete={(_, path) => setDownloadPath(path)}
      onError={() => onError()}
      renderActivityIndicator={renderSpinner}
      style={StyleSheet.absoluteFill}
    />
  );
}
