// Crashlytics has no web version. React logs a screen's crash to the console.

export function nameCrashReports(_memberId: string | undefined): void {}

export function reportCrash(_error: Error): void {}
