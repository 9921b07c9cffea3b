export { checkOwner, checksByTyping } from './checkOwner';
export { phraseFor } from './phrase';
