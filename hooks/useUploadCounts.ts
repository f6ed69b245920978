export function useUploadCounts(): {
  pendingCount: number;
  attentionCount: number;
} {
  return { pendingCount: 0, attentionCount: 0 };
}
