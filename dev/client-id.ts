/** The OAuth application that is registered with the stand-in. */
export const CLIENT_ID = 'changing-table-map-dev';
