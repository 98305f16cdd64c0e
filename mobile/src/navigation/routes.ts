import type { CourseKind } from '@blinkbench/contracts/content';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Learn: undefined;
  Build: undefined;
  Play: undefined;
  Control: undefined;
  Profile: undefined;
};

export type WorkbenchParamList = { circuit: undefined; code: undefined };

export type ChallengeParamList = { overview: undefined; editor: NavigatorScreenParams<WorkbenchParamList> };

type ChallengeParams = { challengeId: string } & NavigatorScreenParams<ChallengeParamList>;

/** `example` and `number` (of the default title) apply while nothing is stored under `circuitId`. */
type CircuitParams = { circuitId: string; example?: string; number?: number; hasImportedSketch?: boolean };

export type RootStackParamList = {
  Welcome: undefined;
  SignIn: undefined;
  SignUp: undefined;
  Circuit: CircuitParams & NavigatorScreenParams<WorkbenchParamList>;
  /** Without `fragment`, the screen reads that of the browser's address. */
  Shared: { fragment?: string } | undefined;
  Search: undefined;
  DailyFix: undefined;
  Catalog: { kind: CourseKind };
  GameWorld: { world: string };
  GameLevel: { levelId: string };
  Lesson: { lessonId: string };
  ChallengeList: undefined;
  Challenge: ChallengeParams;
  Competition: undefined;
  CompetitionTask: ChallengeParams;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
};

export type RootRouteProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<RootStackParamList, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation types `useNavigation` through it.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends RootStackParamList {}
  }
}
