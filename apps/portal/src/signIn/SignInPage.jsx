import { EntryPage } from './EntryPage.jsx';
import { StandIns } from './StandIns.jsx';

export const SignInPage = () => (
  <EntryPage title="Sign in">
    <StandIns />
  </EntryPage>
);
