/** On a phone the navigator itself keeps a covered screen out of reach. */
export const FocusFence = ({ children }) => children;
