import type { DamageMarkDetail } from '../../domain/damageMarks';
import { formatCount } from '../../domain/format';
import { type ZoneKey, ZONES } from '../../domain/zones';

/** What the diagram needs to know about a damage mark. */
export type DiagramMark = Pick<DamageMarkDetail, 'id' | 'number' | 'zone' | 'origin'>;

/** For example "2 marks", or undefined if `zone` has none. */
export function describeMarkCount(zone: ZoneKey, marks: DiagramMark[]): string | undefined {
  const markCount = marks.filter((mark) => mark.zone === zone).length;
  return markCount === 0 ? undefined : formatCount(markCount, 'mark');
}

/** For example "Bonnet" or "Bonnet, 2 marks". */
export function describeZone(zone: ZoneKey, marks: DiagramMark[]): string {
  const markCountLabel = describeMarkCount(zone, marks);
  return markCountLabel ? `${ZONES[zone].label}, ${markCountLabel}` : ZONES[zone].label;
}
