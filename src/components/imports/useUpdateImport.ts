import {routes} from '@hallkeep/contract';
import type {BodyOf, Import} from '@hallkeep/contract';
import {IMPORT_TIMEOUT_MS} from '../../constants/imports';
import {useWrite} from '../../store/queries';

export type ImportOptions = Omit<BodyOf<typeof routes.updateImport>, 'version'>;

export interface ImportOptionsProps {
  fileImport: Import;
  onChange(options: ImportOptions): void;
}

/** Returns a function that previews an import again, with any changed `options`. */
export function useUpdateImport() {
  const updateImport = useWrite(routes.updateImport);
  return ({id, version}: Import, options?: ImportOptions) =>
    updateImport({
      id,
      body: {version, ...options},
      timeoutMs: IMPORT_TIMEOUT_MS,
    });
}
