import { Redirect } from 'expo-router';

/** A mistyped or outdated link leads to the Planner. */
export default function NotFound() {
  return <Redirect href="/" />;
}
