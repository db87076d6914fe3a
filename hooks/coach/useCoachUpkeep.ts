export function useCoachUpkeep() {}
