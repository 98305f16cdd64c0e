import type { ScopeSegment } from './ast';

export function getSegmentName(segment: ScopeSegment | undefined): string | undefined {
  return typeof segment === 'object' ? segment.name : segment;
}
