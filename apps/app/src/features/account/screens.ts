// One chunk for all of these. What two chunks share, Metro moves into the first screen's script.
export { ResetForm } from './reset/ResetForm';
export { AccountSettings } from './settings/AccountSettings';
export { ServerRow } from './settings/ServerRow';
export { SignInSheet } from './sign-in/SignInSheet';
