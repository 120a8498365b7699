/** The only two bodies that deny a recipient. Neither reveals which access check failed. */
export const GONE_DENIAL = { code: 'gone', message: 'Expired or already opened' } as const;
export const ACCESS_DENIAL = { code: 'access_denied', message: 'Access denied' } as const;
