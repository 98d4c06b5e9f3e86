import type { MediaGroup } from '@/types/detection';
import type { MediaDescription, ReportOrigin } from '@/types/pageMessage';

/** Structured data describes a video better than the markup around it does. */
const DESCRIPTION_PRIORITY: ReportOrigin[] = [
  'json_ld',
  'json',
  'open_graph',
  'element',
];

/** Returns the value of field from the most reliable report or element that has it. */
export function getGroupField<Field extends keyof MediaDescription>(
  { reports, players }: MediaGroup,
  field: Field,
): MediaDescription[Field] | undefined {
  const descriptions: MediaDescription[] = [
    ...DESCRIPTION_PRIORITY.flatMap(origin =>
      reports.filter(report => report.origin === origin),
    ),
    ...players,
  ];
  return descriptions.find(description => description[field])?.[field];
}

export function hasOrigin(
  group: MediaGroup,
  ...origins: ReportOrigin[]
): boolean {
  return group.reports.some(({ origin }) => origins.includes(origin));
}

export function hasOnlyOrigin(
  group: MediaGroup,
  ...origins: ReportOrigin[]
): boolean {
  return group.reports.every(({ origin }) => origins.includes(origin));
}
