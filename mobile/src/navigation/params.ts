import type { NavigatorScreenParams } from '@react-navigation/native';
import type { CorrectionReason } from '../hooks';

export type TabParams = {
  Today: undefined;
  Week: undefined;
  Hours: undefined;
  Settings: undefined;
};

export type AuthStackParams = { SignIn: undefined; Scanner: undefined; Language: undefined };

export type AppStackParams = {
  Tabs: NavigatorScreenParams<TabParams>;
  Assignment: { viewId: string };
  /** `reasons` is fixed on opening, because sending a request empties the target's own list. */
  CorrectionRequest: { viewId: string; timeEntryId: string | null; reasons: CorrectionReason[] };
  Language: undefined;
  Privacy: undefined;
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's typing hook.
  namespace ReactNavigation {
    interface RootParamList extends AuthStackParams, AppStackParams {}
  }
}
