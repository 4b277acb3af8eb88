export { ClockControls } from './ClockControls';
export { ClockLengths } from './ClockLengths';
export { ClockPill } from './ClockPill';
export { ClockRing, FittedClockRing } from './ClockRing';
export { PresetPicker } from './PresetPicker';
export { TableClock } from './TableClock';
export { TableClockButton } from './TableClockButton';
