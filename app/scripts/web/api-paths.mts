/** The server's own paths. Every other path on its origin belongs to the web app. */
export const API_PATHS = /^\/(health|openapi|search|streets|tables|tiles|world)\b/;
