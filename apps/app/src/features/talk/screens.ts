// One entry, so that what comments and chats share stays out of the first script.
export { ChatsScreen } from './chat/ChatsScreen';
export { ThreadScreen } from './chat/ThreadScreen';
export { Comments } from './comments/Comments';
