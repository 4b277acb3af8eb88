export { ClockControls } from './ClockControls';
export { ClockLengths } from './ClockLengths';
export { ClockPill } from './ClockPill';
export { ClockRing, FittedClockRing } from './ClockRing';
export { GreatClock, QuickClockControls } from './GreatClock';
export { PresetPicker } from './PresetPicker';
export { TableClock } from './TableClock';
