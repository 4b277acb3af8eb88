import * as v from 'valibot';
import { SCAN_STEPS, type ScanProgress } from '../../engine/scan/progress';

const step = v.picklist(SCAN_STEPS);
const seat = v.pipe(v.number(), v.integer(), v.minValue(0));

export const scanProgressSchema: v.GenericSchema<ScanProgress> = v.object({
  turns: v.array(v.object({ seat, step, steps: v.array(step), formerName: v.string() })),
  substitutions: v.array(v.object({ stray: v.string(), displaced: v.string() })),
  returning: v.array(seat),
});
