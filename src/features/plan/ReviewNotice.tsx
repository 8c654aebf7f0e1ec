import type { ReactNode } from 'react';
import { Notice } from '../../components/Notice';
import { courseWeek } from '../../domain/plan/course';
import { useAppSelector } from '../../hooks/useStore';
import { selectCourse, selectToday } from '../../store/selectors';
import { pluralize } from '../../utils/format';

export function ReviewNotice(): ReactNode {
  const course = useAppSelector(selectCourse);
  const today = useAppSelector(selectToday);
  if (!course?.plan || courseWeek(course, today) <= course.plan.weeks) {
    return null;
  }
  return (
    <Notice
      tone="info"
      icon="flag"
      message={`Your plan was for ${pluralize(course.plan.weeks, 'week')}. Ask your prescriber for a review. You can keep training meanwhile.`}
    />
  );
}
