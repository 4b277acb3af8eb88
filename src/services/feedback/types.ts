// Feedback is a courtesy: none of these calls throws, and play never waits for one.

export type SoundName = 'alarm' | 'blip' | 'fanfare' | 'howl' | 'morning' | 'toll';
export type Buzz = 'tap' | 'success' | 'warning' | 'alarm';

/** Ends what a call began. Made to be returned from an effect. */
export type Release = () => void;

export interface Sound {
  play(name: SoundName): void;
  loopAmbience(): Release;
}

export interface Haptics {
  buzz(kind: Buzz): void;
}

export interface AlarmRequest {
  endsAt: number;
  title: string;
  audible: boolean;
}

/** A local notification, for a clock that reaches zero while the phone is locked. */
export interface Alarm {
  /** Asks the user if it must. False when notifications are refused. */
  allow(): Promise<boolean>;
  /** Replaces the pending alarm; null only cancels it. */
  set(request: AlarmRequest | null): void;
  /** Whether the alarm for this moment has reached the user. */
  wasPresented(endsAt: number): Promise<boolean>;
  /** Opens the system's page where alarms are allowed to be on time. Null where they always are. */
  openExactAlarmSettings: (() => void) | null;
}

export interface Display {
  keepAwake(): Release;
  hideFromAppSwitcher(): Release;
}

export interface FeedbackServices {
  sound: Sound;
  haptics: Haptics;
  alarm: Alarm;
  display: Display;
}
