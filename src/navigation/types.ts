import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationOptions, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { ExerciseParams } from './params/exerciseParams';
import type { ProgressParams } from './params/progressParams';
import type { SettingsParams } from './params/settingsParams';
import type { SocialParams } from './params/socialParams';
import type { TrainingParams } from './params/trainingParams';
import type { WorkoutParams } from './params/workoutParams';

export type TabName = 'Home' | 'Exercises' | 'Programs' | 'Progress' | 'Social';
export type TabParams = Record<TabName, undefined>;

export type FeatureParams = ExerciseParams &
  ProgressParams &
  SettingsParams &
  SocialParams &
  TrainingParams &
  WorkoutParams;
export type RootParams = FeatureParams & { Tabs: NavigatorScreenParams<TabParams> | undefined };

export type RootScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<RootParams, Name>;

export interface RouteDefinition {
  /** Evaluates the screen's module, when the screen first opens. */
  getComponent(): ComponentType;
  /** The deep link path. The screen validates parameters that arrive through it. */
  path?: string;
  options?: NativeStackNavigationOptions;
}

export type RouteTable<Params> = Record<keyof Params, RouteDefinition>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends RootParams {}
  }
}
