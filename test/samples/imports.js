import {createInvoice} from '../support/billing';
import * as imports from '../support/imports';
import {unique} from '../support/unique';

const createPeopleFile = () =>
  imports.createCsvFile(['Name,Phone', `${unique('Person ')},0123456789`]);

export const listImports = () => ({query: {kind: 'people'}});

export const createImport = () => ({
  body: {kind: 'people'},
  file: createPeopleFile(),
});

export async function getImport({owner}) {
  const {id} = await imports.uploadImport(owner, 'people', createPeopleFile());
  return {id};
}

export const listImportProblems = getImport;
export const commitImport = getImport;
export const discardImport = getImport;

export const updateImport = async office => ({
  ...(await getImport(office)),
  body: {version: 1, columnKeys: ['name', null]},
});

export async function listBankLines({owner}) {
  const {id} = await imports.uploadImport(owner, 'bank-statement', [
    'Date,Description,Credit',
    `2025-05-02,${unique('DEPOSIT ')},12.34`,
  ]);
  return {id};
}

export async function assignBankLine(office, {personId}) {
  await createInvoice(office.owner, {personId});
  const [{id, version}] = await imports.listBankLines(
    office.owner,
    await listBankLines(office),
  );
  return {id, body: {version, debtorId: personId}};
}
