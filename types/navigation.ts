import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Jobs: undefined;
  Rates: undefined;
  Templates: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  SignUp: undefined;
  PasswordReset: { email?: string } | undefined;
  BusinessSetup: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  NewJob: undefined;
  /** Without `jobId`, recording starts at once and creates the job. */
  Recorder: { jobId?: string } | undefined;
  /** `recordingId` picks a refused or orphaned recording of that job. */
  Processing: { jobId: string; recordingId?: string };
  /** `segmentIndex` opens the transcript at that line. */
  ScopeReview: { jobId: string; segmentIndex?: number };
  /** Without `itemId`, adds an item, taken from the line at `segmentIndex` if given. */
  ItemEditor: { jobId: string; itemId?: string; segmentIndex?: number; area?: string };
  QuoteBuilder: { jobId: string };
  ProposalPreview: { jobId: string };
  SentProposal: { jobId: string; proposalId: string };
  RateImport: undefined;
  TemplateEditor: { templateId?: string } | undefined;
  BusinessProfile: undefined;
  ProposalTerms: undefined;
  Plans: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RootStackParamList {}
  }
}
