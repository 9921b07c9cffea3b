import { useIsFocused } from '@react-navigation/native';

/** In a browser a covered screen stays in the page, where the keyboard could still reach it. */
export function FocusFence({ children }) {
  return (
    <div inert={!useIsFocused()} style={{ display: 'contents' }}>
      {children}
    </div>
  );
}
