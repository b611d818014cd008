import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { CompletionResult } from '@/lib/progress/completion';

export type TabParamList = { Home: undefined; Reports: undefined; Profile: undefined };

export type StackParamList = {
  Setup: undefined;
  Tabs: NavigatorScreenParams<TabParamList>;
  DayDetail: { dayIndex: number };
  Player: { dayIndex: number };
  Completion: CompletionResult;
  PoseLibrary: undefined;
  PoseGuide: { exerciseId: string };
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<StackParamList>
>;
