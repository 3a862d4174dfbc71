// One lazy chunk for both, since Metro would put what two of them share into the first screen's script.
export { erase, start } from './background';
export { NotificationSettings as default } from './NotificationSettings';
