import {palette} from '@hallkeep/contract';
import type {SignatureField} from '@hallkeep/contract';
import type {SignatureBox} from '../types';
import {A4, COLUMN_GAP, CONTENT_WIDTH, MARGIN, textStyles} from './PageFlow';
import type {PageFlow} from './PageFlow';

const BOXES_PER_ROW = 2;
const BOX_WIDTH = (CONTENT_WIDTH - COLUMN_GAP) / BOXES_PER_ROW;
const BOX_HEIGHT = 64;
const LABEL_HEIGHT = 56;

export function drawSignatureBoxes(flow: PageFlow, boxes: SignatureBox[]) {
  const fields: SignatureField[] = [];
  for (let start = 0; start < boxes.length; start += BOXES_PER_ROW) {
    const row = boxes.slice(start, start + BOXES_PER_ROW);
    flow.ensureSpace(BOX_HEIGHT + LABEL_HEIGHT);
    row.forEach(({signerIdx}, columnIndex) => {
      const x = MARGIN + columnIndex * (BOX_WIDTH + COLUMN_GAP);
      flow.canvas.fillBox(
        {x, y: flow.y, width: BOX_WIDTH, height: BOX_HEIGHT},
        palette.lavender[10],
      );
      fields.push({
        signerIdx,
        page: flow.pageNumber,
        x: x / A4.width,
        y: flow.y / A4.height,
        width: BOX_WIDTH / A4.width,
        height: BOX_HEIGHT / A4.height,
      });
    });
    flow.y += BOX_HEIGHT;
    const style = textStyles.muted;
    flow.drawRow(
      row.map(({label}) => ({text: label, style, width: BOX_WIDTH})),
      6,
    );
  }
  return fields;
}
