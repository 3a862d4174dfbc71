import { StackRouter } from 'expo-router';
import type * as Native from './Pages';
import { BareNavigator, Screens } from './navigator.web';

export const Pages: typeof Native.Pages = () => (
  <BareNavigator router={StackRouter}>
    <Screens />
  </BareNavigator>
);
