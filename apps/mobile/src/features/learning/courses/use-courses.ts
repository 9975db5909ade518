import type { Course } from '@islamic-all-one/content';
import { useMemo } from 'react';
import { listBundledCourses } from '../../../domain/learning';
import { type MergedContent, useMergedContent } from '../../library';

/** The bundled courses, merged with what the operator has published or withdrawn. */
export function useCourses(): MergedContent<Course> {
  const bundledCourses = useMemo(() => listBundledCourses(), []);
  return useMergedContent('course', bundledCourses);
}
