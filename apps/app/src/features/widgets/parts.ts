// One lazy chunk for both, since Metro would put what two of them share into the first screen's script.
export { erase, start } from './publish';
export { TodayList as default } from './TodayList';
