import {PDF} from '@libpdf/core';
import type {SignatureField} from '@hallkeep/contract';
import type {PdfContent, PdfFact, RenderRequest} from '../types';
import {drawSignatureBoxes} from './drawSignatureBoxes';
import {drawTable} from './drawTable';
import {FontSet} from './FontSet';
import {openPdf} from './openPdf';
import {COLUMN_GAP, CONTENT_WIDTH, PageFlow, textStyles} from './PageFlow';

const BLOCK_GAP = 14;
const HEADING_GAP = 4;
// Keeps a heading on the same page as the start of any block after it.
const MIN_SECTION_HEIGHT = 145;
const LABEL_WIDTH = 100;
const VALUE_WIDTH = CONTENT_WIDTH - LABEL_WIDTH - COLUMN_GAP;

function drawFacts(flow: PageFlow, facts: PdfFact[]) {
  for (const [label, value] of facts) {
    if (value) {
      flow.drawRow(
        [
          {text: label, style: textStyles.muted, width: LABEL_WIDTH},
          {text: value, style: textStyles.body, width: VALUE_WIDTH},
        ],
        1,
      );
    }
  }
}

/** Appends `content` on new pages, and returns the fields of its signature boxes. */
export function appendContent(pdf: PDF, fonts: FontSet, content: PdfContent) {
  const flow = new PageFlow(pdf, fonts);
  const fields: SignatureField[] = [];
  flow.drawParagraph(content.title, textStyles.title);
  if (content.subtitle) {
    flow.drawParagraph(content.subtitle, textStyles.muted);
  }
  flow.y += BLOCK_GAP;
  for (const block of content.blocks) {
    switch (block.type) {
      case 'heading':
        flow.ensureSpace(MIN_SECTION_HEIGHT);
        flow.drawParagraph(block.text, textStyles.heading);
        break;
      case 'paragraph':
        flow.drawParagraph(block.text, textStyles.body);
        break;
      case 'facts':
        drawFacts(flow, block.facts);
        break;
      case 'table':
        drawTable(flow, block);
        break;
      case 'signatures':
        fields.push(...drawSignatureBoxes(flow, block.boxes));
        break;
      case 'pageBreak':
        flow.addPage();
        break;
    }
    flow.y += block.type === 'heading' ? HEADING_GAP : BLOCK_GAP;
  }
  flow.finish(content.footer);
  return fields;
}

export async function renderPdf({basePdf, ...content}: RenderRequest) {
  const pdf = basePdf ? await openPdf(basePdf) : PDF.create();
  pdf.setMetadata({title: content.title, creator: 'Hallkeep'});
  const fields = appendContent(pdf, new FontSet(pdf), content);
  return {bytes: await pdf.save({subsetFonts: true}), fields};
}
