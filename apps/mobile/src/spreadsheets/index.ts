export { ColumnMappingList, type MappedColumn } from './ColumnMappingList';
export { ImportCounts } from './ImportCounts';
export { SkippedRowItem } from './SkippedRowItem';
export { useSpreadsheetUpload } from './useSpreadsheetUpload';
