import {useState} from 'react';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {Size} from '../../utils/documents/fieldGeometry';
import {StoredPdf} from './StoredPdf';

interface Props {
  url: string;
  page: number;
  aspectRatio: number;
  /** Drawn over the page, given its displayed size. */
  renderOverlay(pageSize: Size): ReactNode;
}

/** One whole page of a PDF, as large as the available space allows. */
export function PdfPageFrame({url, page, aspectRatio, renderOverlay}: Props) {
  const [frameSize, setFrameSize] = useState<Size>({width: 0, height: 0});
  const width = Math.min(frameSize.width, frameSize.height * aspectRatio);
  const pageSize = {width, height: width / aspectRatio};
  return (
    <View
      testID="pdf frame"
      onLayout={({nativeEvent}) => setFrameSize(nativeEvent.layout)}
      className="flex-1 items-center justify-center">
      {width > 0 && (
        <View className="absolute bg-white shadow-card" style={pageSize}>
          <StoredPdf url={url} page={page}>
            {renderOverlay(pageSize)}
          </StoredPdf>
        </View>
      )}
    </View>
  );
}
