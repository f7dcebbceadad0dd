import { cutCourse } from '@radblatt/shared/touring/cutCourse.js';
import { nightNear } from '@radblatt/shared/touring/moveNight.js';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackButton } from '../../components/BackButton.js';
import { ErrorState } from '../../components/ErrorState.js';
import { LoadingState } from '../../components/LoadingState.js';
import { MapWithPanel } from '../../components/MapWithPanel.js';
import { useDays } from '../../data/companion/useDays.js';
import { DayActions } from './DayActions.js';
import { DayPanel } from './DayPanel.js';
import { DaysMap } from './DaysMap.js';
import { SplitForm } from './SplitForm.js';

export function Days({ tour, tourTrack }) {
  const { t } = useTranslation();
  const plan = useDays(tour, tourTrack);
  const [dayNumber, setDayNumber] = useState(1);
  const { stage, course, survey, nights, days } = plan;
  const day = days[dayNumber - 1] ?? days[0];
  const dayTrack = useMemo(() => cutCourse(course, day.fromM, day.toM), [course, day]);
  const showsDay = survey.status === 'ready' && nights.length > 0;

  function handleNightDrop(nightIndex, position) {
    const tourAround = { ...survey.value, nights, lengthM: course.lengthM };
    plan.moveNight(nightIndex, nightNear(position, nightIndex, tourAround));
  }

  function handleSplit(dayCount) {
    setDayNumber(1);
    plan.split(dayCount);
  }

  function renderPanel() {
    if (survey.status === 'loading') return <LoadingState />;
    if (survey.status === 'failed') {
      return <ErrorState message={t('companion.surveyFailed')} onRetry={survey.reload} />;
    }
    if (showsDay) {
      return <DayPanel plan={plan} day={day} dayTrack={dayTrack} onChooseDay={setDayNumber} />;
    }
    return (
      <SplitForm
        tourName={tour.name}
        lengthM={course.lengthM}
        isAllMapped={survey.value.unmapped.length === 0}
        onSplit={handleSplit}
      />
    );
  }

  return (
    <MapWithPanel
      panelShare={0.64}
      overlay={<BackButton kind="floating" />}
      map={
        <DaysMap
          course={course}
          dayTrack={dayTrack}
          nights={showsDay ? nights : []}
          onNightDrop={handleNightDrop}
        />
      }
      panel={renderPanel()}
      footer={
        showsDay && (
          <DayActions
            tour={tour}
            stage={{ ...stage, day: { number: day.number, fromM: day.fromM, toM: day.toM } }}
            dayTrack={dayTrack}
            onSplitAgain={plan.join}
          />
        )
      }
    />
  );
}
