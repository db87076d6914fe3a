export function useProUpkeep() {}
