export function useHealthUpkeep() {}
