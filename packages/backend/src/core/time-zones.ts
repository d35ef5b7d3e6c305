export class TimeZones {
  // Making a formatter takes far longer than using one.
  private readonly formats = new Map<string, Intl.DateTimeFormat>();

  offsetMinutes(timeZone: string, at: number): number {
    const format =
      this.formats.get(timeZone) ?? new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longOffset' });
    this.formats.set(timeZone, format);
    const [, sign, hours = 0, minutes = 0] = /GMT([+-])(\d\d):(\d\d)/.exec(format.format(at)) ?? [];
    return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
  }
}
