export const TEST_ENVIRONMENT = {
  DATABASE_POOL_SIZE: '5',
  // Every test request comes from one address.
  RATE_LIMIT_PER_MINUTE: '1000000000',
};
