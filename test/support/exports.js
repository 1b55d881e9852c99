import Papa from 'papaparse';

export const downloadBytes = async (user, path, query) =>
  (await user.raw('GET', path, {query})).rawPayload;

export const downloadCsv = (user, list, query) =>
  user.get(`/exports/${list}.csv`, query);

/** The rows of an export, keyed by header. */
export const downloadRows = async (user, list, query) =>
  Papa.parse(await downloadCsv(user, list, query), {
    header: true,
    delimiter: ',',
    skipEmptyLines: true,
  }).data;

export const getReport = ({owner}, name, range) =>
  owner.get(`/reports/${name}`, range);

/** One measure of a report's table, by row label. */
export const getValuesByLabel = ({rows}, measure) =>
  Object.fromEntries(rows.map(({label, values}) => [label, values[measure]]));
