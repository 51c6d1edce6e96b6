export const limits = {
  ocppFrameBytes: 1024 * 1024,
  requestBodyBytes: 64 * 1024,
  locationsPerOwner: 20,
  chargersPerLocation: 20,
  membersPerLocation: 20,
  connectorsPerCharger: 8,
  minPriceLimit: -1,
  maxPriceLimit: 10,
  priceQueryDays: 31,
  commandTimeoutMs: 30_000,
} as const;
