import { useMemo } from 'react';
import { listBundledCourses } from '../../../domain/learning';
import { usePublishedCourses } from '../../library';

/** The bundled courses, merged with what the operator has published or withdrawn. */
export function useCourses(): ReturnType<typeof usePublishedCourses> {
  const bundledCourses = useMemo(() => listBundledCourses(), []);
  return usePublishedCourses(bundledCourses);
}
