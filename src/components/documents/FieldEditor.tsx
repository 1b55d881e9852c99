import {useState} from 'react';
import {View} from 'react-native';
import {sortSigners} from '@hallkeep/contract';
import type {DocumentDetail, SignatureField} from '@hallkeep/contract';
import {createField, toPageFraction} from '../../utils/documents/fieldGeometry';
import type {Point, Size} from '../../utils/documents/fieldGeometry';
import {useFormField} from '../../utils/forms/useFormField';
import {Chips} from '../common';
import {DraggableField} from './DraggableField';
import {FieldToolbar} from './FieldToolbar';
import {PageControls} from './PageControls';
import {PdfPageFrame} from './PdfPageFrame';

const PAGE_CENTER: Point = {x: 0.5, y: 0.5};

/** Edits the form's `fields` on the rendered pages of a draft. */
export function FieldEditor({document}: {document: DocumentDetail}) {
  const {signers, pageAspectRatios} = document;
  const {value: fields = [], setValue} =
    useFormField<SignatureField[]>('fields');
  const signerOptions = sortSigners(signers).map(signer => ({
    value: signers.indexOf(signer),
    label: signer.displayName,
  }));
  const [signerIdx, setSignerIdx] = useState(signerOptions[0]!.value);
  const [page, setPage] = useState(fields[0]?.page ?? 1);
  const [selectedIndex, setSelectedIndex] = useState<number>();
  const aspectRatio = pageAspectRatios[page - 1]!;

  function addField(position: Point) {
    setValue([
      ...fields,
      createField({signerIdx, page, ...position}, aspectRatio),
    ]);
    setSelectedIndex(fields.length);
  }

  function replaceField(
    targetIndex: number | undefined,
    replacement: SignatureField,
  ) {
    setValue(
      fields.map((field, index) =>
        index === targetIndex ? replacement : field,
      ),
    );
  }

  function removeSelectedField() {
    setValue(fields.filter((_, index) => index !== selectedIndex));
    setSelectedIndex(undefined);
  }

  // Taps are read here, since the PDF view reports pixels on Android and points on iOS.
  const renderOverlay = (pageSize: Size) => (
    <>
      <View
        testID="page surface"
        onStartShouldSetResponder={() => true}
        onResponderRelease={({nativeEvent: {locationX, locationY}}) =>
          addField(toPageFraction({x: locationX, y: locationY}, pageSize))
        }
        className="absolute inset-0"
      />
      {fields.map(
        (field, index) =>
          field.page === page && (
            <DraggableField
              key={index}
              field={field}
              signerName={signers[field.signerIdx]!.displayName}
              pageSize={pageSize}
              isSelected={index === selectedIndex}
              onSelect={() => setSelectedIndex(index)}
              onChange={movedField => replaceField(index, movedField)}
            />
          ),
      )}
    </>
  );

  return (
    <View className="flex-1">
      <Chips
        label="Signer"
        options={signerOptions}
        value={signerIdx}
        onPick={pickedIdx => {
          setSignerIdx(pickedIdx);
          setSelectedIndex(undefined);
        }}
      />
      <FieldToolbar
        selectedField={fields.find((_, index) => index === selectedIndex)}
        onAdd={() => addField(PAGE_CENTER)}
        onChange={resizedField => replaceField(selectedIndex, resizedField)}
        onRemove={removeSelectedField}
      />
      <PdfPageFrame
        url={document.fileUrl}
        page={page}
        aspectRatio={aspectRatio}
        renderOverlay={renderOverlay}
      />
      <PageControls
        page={page}
        pageCount={pageAspectRatios.length}
        onChange={nextPage => {
          setPage(nextPage);
          setSelectedIndex(undefined);
        }}
      />
    </View>
  );
}
