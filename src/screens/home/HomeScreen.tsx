import type { ReactElement } from 'react';

import { Columns } from '../../components/common/Columns';
import { Screen } from '../../components/common/Screen';
import { ActivityTiles } from '../../components/home/ActivityTiles';
import { FeaturedPrograms } from '../../components/home/FeaturedPrograms';
import { HomeHeader } from '../../components/home/HomeHeader';
import { ProgramStatus } from '../../components/home/ProgramStatus';
import { QuickActions } from '../../components/home/QuickActions';
import { RecentWorkouts } from '../../components/home/RecentWorkouts';
import { DifficultyNotice } from '../../components/programs/DifficultyNotice';
import { FreezeNotice } from '../../components/progress/FreezeNotice';
import { WeekStrip } from '../../components/progress/WeekStrip';
import { ResumeWorkoutBanner } from '../../components/workout/ResumeWorkoutBanner';
import { CoachingNote } from '../../components/workoutSummary/CoachingNote';
import { useRecentNote } from '../../hooks/home/useRecentNote';
import { useCurrentProgram } from '../../hooks/programs/useCurrentProgram';
import { useIsTablet } from '../../hooks/useIsTablet';

export function HomeScreen(): ReactElement {
  const isTablet = useIsTablet();
  const current = useCurrentProgram();
  const note = useRecentNote();
  return (
    <Screen isWide={isTablet}>
      <HomeHeader />
      <ResumeWorkoutBanner />
      <FreezeNotice />
      <Columns
        start={
          <>
            {!isTablet && <WeekStrip />}
            <ProgramStatus />
            <QuickActions />
          </>
        }
        end={
          <>
            {isTablet && <WeekStrip />}
            <ActivityTiles />
            {current?.enrollment.lastAdjustment && !current.isFinished && (
              <DifficultyNotice enrollment={current.enrollment} />
            )}
            <CoachingNote note={note} />
            <RecentWorkouts />
          </>
        }
      />
      {isTablet && <FeaturedPrograms />}
    </Screen>
  );
}
