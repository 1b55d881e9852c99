export type {RouteInput} from './routeInput';
export * from './useAuthorizedSource';
export * from './useDownload';
export * from './useFetchAll';
export * from './useIntegrityChecks';
export * from './useList';
export * from './useRead';
export * from './useSave';
export * from './useWrite';
