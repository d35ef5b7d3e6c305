import { MINUTE_MS } from '@garson/domain';

interface Zone {
  format: Intl.DateTimeFormat;
  minute?: number;
  offsetMinutes: number;
}

/** Asking a formatter is slow and making one slower, and no zone's offset changes within a minute. */
export class TimeZones {
  private readonly zones = new Map<string, Zone>();

  offsetMinutes(timeZone: string, at: number): number {
    const zone = this.zones.get(timeZone) ?? {
      format: new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longOffset' }),
      offsetMinutes: 0,
    };
    const minute = Math.floor(at / MINUTE_MS);
    if (zone.minute !== minute) {
      const [, sign, hours = 0, minutes = 0] = /GMT([+-])(\d\d):(\d\d)/.exec(zone.format.format(at)) ?? [];
      zone.offsetMinutes = (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
      zone.minute = minute;
      this.zones.set(timeZone, zone);
    }
    return zone.offsetMinutes;
  }
}
