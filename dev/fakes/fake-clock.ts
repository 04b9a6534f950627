import type { Clock, Instant } from '@hongdee/contract/dates';
import type { Duration } from 'date-fns';
import { milliseconds } from 'date-fns/milliseconds';

/** A clock that moves only when a test moves it. */
export class FakeClock implements Clock {
  private currentTime: Date;

  constructor(startTime: Instant) {
    this.currentTime = new Date(startTime);
  }

  now(): Date {
    return this.currentTime;
  }

  setTime(instant: Instant): void {
    this.currentTime = new Date(instant);
  }

  advanceTime(duration: Duration): void {
    this.currentTime = new Date(this.currentTime.getTime() + milliseconds(duration));
  }
}
