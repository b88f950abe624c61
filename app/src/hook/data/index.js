// What feature code uses of the store. docs/offline.md describes each.
export {newId} from '../../utils/newId';
export * from './connection';
export {DataProvider} from './DataProvider';
export * from './edits';
export * from './records';
export * from './session';
export * from './time';
export * from './useDraftForm';
export * from './useImageSource';
export * from './useStableCallback';
export * from './usePagedRows';
export {PauseRedraws} from './PauseRedraws';
export {useReadAhead} from './useReadAhead';
export {useNextPage} from './useNextPage';
