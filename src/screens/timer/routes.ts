import { TimerScreen } from './TimerScreen';

export type TimerRoutes = { Timer: undefined };

export const timerScreens = { Timer: TimerScreen };
