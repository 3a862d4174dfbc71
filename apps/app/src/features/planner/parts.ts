// One chunk for all of these. What two chunks share, Metro moves into the first screen's script.
export { FilterMenu, PersonFilter } from './find/FilterMenu';
export { FindBar, FindStatus } from './find/FindBar';
export { Finder } from './find/Finder';
export { PersonRows } from './find/PersonRows';
export { KeysSheet } from './KeysSheet';
export { RowMenu } from './RowMenu';
export { AssignPicker } from './select/AssignPicker';
export { SelectionBar } from './select/SelectionBar';
export { DayHint } from './view/DayHint';
