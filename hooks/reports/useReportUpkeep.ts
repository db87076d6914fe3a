export function useReportUpkeep() {}
