export function useStoreTransactions(): void {}
