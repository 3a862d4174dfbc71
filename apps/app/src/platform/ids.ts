import './random';

/** Version 7 ids grow with time, which keeps rows made together in one chunk of the store. */
export { v7 as newId } from 'uuid';
