// These draw nothing. They keep on the device what must open offline, even if it was never looked at.
import { useEffect } from 'react';
import { useAvailability, useCalendar, useSavedWeeks } from '../../../hooks/useAvailability';
import { keepAppFiles } from '../../../services/appFiles';

export const AppFilesCopy = () => {
  useEffect(keepAppFiles, []);
  return null;
};

export const CalendarCopy = () => {
  const [thisWeek, nextWeek] = useSavedWeeks();
  useCalendar(undefined, thisWeek);
  useCalendar(undefined, nextWeek);
  useAvailability();
  return null;
};
