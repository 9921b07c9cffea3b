// The web build's content security policy lets it call only its own server, so it carries no SDK.
export const canReportCrashes = () => false;

export const startCrashReports = () => () => {};
